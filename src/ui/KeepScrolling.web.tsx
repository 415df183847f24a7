import { useRef, type MouseEvent, type ReactNode } from 'react';

// gesture-handler 3.3 forgets a detector's `touchAction` whenever it configures the gesture, and writes "none" inline.
const RULES = `.keep-scrolling { display: contents }
.keep-scrolling [style*="touch-action"] { touch-action: pan-y pinch-zoom !important }`;

/** A mouse that has moved this far sideways was dragging, though the browser still sends a click. */
const DRAG = 10;

/**
 * Chromium makes a fling of any fast drag, even one that scrolls nothing, and spends the next tap on stopping it: the
 * tap on Undo. A drag whose moves are cancelled makes none. React's own touch listeners are passive, and cannot cancel.
 */
function claimSidewaysDrags(element: HTMLDivElement): () => void {
  let start: Touch | undefined;
  let sideways: boolean | undefined;
  const begin = ({ touches }: TouchEvent): void => {
    start = touches.length === 1 ? touches[0] : undefined;
    sideways = undefined;
  };
  const move = (event: TouchEvent): void => {
    const touch = event.touches[0];
    if (!start || !touch) return;
    sideways ??= Math.abs(touch.clientX - start.clientX) > Math.abs(touch.clientY - start.clientY);
    if (sideways && event.cancelable) event.preventDefault();
  };
  const listening = new AbortController();
  element.addEventListener('touchstart', begin, { passive: true, signal: listening.signal });
  element.addEventListener('touchmove', move, { passive: false, signal: listening.signal });
  return () => listening.abort();
}

export function KeepScrolling({ children }: { children: ReactNode }): ReactNode {
  const downAt = useRef(0);
  const dropDrag = (event: MouseEvent): void => {
    // A click by keyboard or screen reader has no `detail`, and no place.
    if (event.detail > 0 && Math.abs(event.clientX - downAt.current) >= DRAG) event.stopPropagation();
  };
  return (
    <div
      ref={claimSidewaysDrags}
      className="keep-scrolling"
      onMouseDownCapture={({ clientX }) => (downAt.current = clientX)}
      onClickCapture={dropDrag}
    >
      {/* React hoists this into the head, once. */}
      <style href="keep-scrolling" precedence="default">
        {RULES}
      </style>
      {children}
    </div>
  );
}
