import { expect, type Page } from '@playwright/test';

import { expectAccessible } from './gestures';

/** The words, in the topmost dialog or else the page, that run past the side of the window or of a box that hides them. */
function clippedWords() {
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const clipped = [];
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    if (!text.parentElement.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue;
    const range = new Range();
    range.selectNode(text);
    const words = range.getBoundingClientRect();
    for (let box = text.parentElement; box; box = box.parentElement) {
      const { left, right } = box.getBoundingClientRect();
      const hides = getComputedStyle(box).overflowX !== 'visible' || box === document.documentElement;
      // A space at the end of a line hangs past it.
      if (hides && (words.left < left - 8 || words.right > right + 8)) clipped.push(text.textContent);
    }
  }
  return clipped;
}

/** Holds what is on screen to axe in both themes, and to 320 wide with text at 200%. It leaves the page as it was. */
export async function expectPresentable(page: Page) {
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectAccessible(page, 'color-contrast');
  await page.emulateMedia({ colorScheme: 'light' });
  await expectAccessible(page);
  const size = page.viewportSize();
  const largeText = await page.addStyleTag({ content: 'html { font-size: 200% }' });
  await page.setViewportSize({ width: 320, height: 640 });
  await expect.poll(() => page.evaluate(clippedWords)).toEqual([]);
  await largeText.evaluate((style) => style.remove());
  await page.setViewportSize(size);
}
