import { swipe } from '../gestures';
import { addAlarm, button, expect, START, test } from './bedside';

// The simulator's build is not tree shaken, so its tests cannot tell whether the gestures survive that.
test('the slider and both swipes work in the shipped bundle', async ({ page }) => {
  await page.clock.install({ time: START });
  await page.goto('./');
  await addAlarm(page);
  await page.reload();
  const slider = page.getByRole('slider', { name: 'Volume' });
  await swipe(slider, { dx: -100 });
  await expect(slider).not.toHaveAttribute('aria-valuenow', '80');

  const cards = button(page, /^Edit 07:00/);
  // Several times over: a swipe that leaves a fling behind swallows only some of the taps that follow it.
  for (let round = 0; round < 6; round++) {
    await swipe(cards, { x: 0.9, dx: -230 });
    await button(page, 'Undo').tap();
  }
  await swipe(cards, { x: 0.1, dx: 260 });
  await expect(slider).toHaveCount(2);
});
