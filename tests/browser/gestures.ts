import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

const STEPS = 12;

/** Drags one finger by `dx` and `dy`. It starts at `x` and `y`, as shares of the target's size: its middle unless given. */
export async function swipe(target: Locator, { dx = 0, dy = 0, x = 0.5, y = 0.5 }) {
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  const page = target.page();
  // Playwright can only tap.
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEPS; step++) {
    const finger = { x: box.x + box.width * x + (dx * step) / STEPS, y: box.y + box.height * y + (dy * step) / STEPS };
    await session.send('Input.dispatchTouchEvent', { type: step ? 'touchMove' : 'touchStart', touchPoints: [finger] });
    await page.waitForTimeout(16);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Fails on anything that axe rates serious or critical. It looks again for a while, since text fades in. */
export async function expectAccessible(page: Page, only?: string) {
  const faults = async () => {
    // The page has no frames, so axe needs no second tab; and describing what passed is most of its work.
    const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
    const { violations } = await (only ? axe.withRules(only) : axe).analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
  };
  await expect.poll(faults, { intervals: [300] }).toEqual([]);
}
