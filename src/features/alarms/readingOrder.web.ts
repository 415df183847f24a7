/** Long enough for scrolling to have stopped: a touch ends if its element is moved. */
const STILL_MS = 150;

let timer: ReturnType<typeof setTimeout> | undefined;

/**
 * A browser's keyboard and screen reader follow the order of the elements, and the list reuses its elements in any
 * order. They are placed absolutely, so sorting them changes nothing on screen.
 */
export function keepReadingOrder(scroller: HTMLElement | undefined): void {
  clearTimeout(timer);
  timer = setTimeout(() => {
    const cells = [...(scroller?.querySelectorAll('[data-testid="alarm-card"]') ?? [])]
      .flatMap((card) => card.parentElement ?? [])
      .sort((a, b) => a.offsetTop - b.offsetTop);
    // Moving an element takes its focus away, so the others are arranged around the one that has it.
    const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
    const fixed = cells[Math.max(0, focused)];
    if (!fixed || cells.every((cell, index) => cell === fixed.parentElement?.children[index])) return;
    fixed.before(...cells.slice(0, cells.indexOf(fixed)));
    fixed.after(...cells.slice(cells.indexOf(fixed) + 1));
  }, STILL_MS);
}
