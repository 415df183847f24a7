import { addAlarm, at, button, expect, expectCounter, START, test } from './bedside';

test('a ring vibrates and holds the screen on; a snooze stops all that, and survives a reload', async ({
  page,
  ears,
}) => {
  await page.addInitScript(() => {
    window.device = { locks: 0, vibration: 0 };
    navigator.vibrate = (pattern) => void (window.device.vibration = pattern);
    navigator.wakeLock.request = async () => {
      window.device.locks++;
      return { release: () => window.device.locks-- };
    };
  });
  const device = () => page.evaluate(() => window.device);
  await page.clock.install({ time: START });
  await page.goto('./');
  await addAlarm(page);

  await page.clock.fastForward('40:00');
  await ears.expectSound();
  expect(await device()).toEqual({ locks: 1, vibration: 1000 });

  await button(page, /^Snooze/).tap();
  await ears.expectSilence();
  expect(await device()).toEqual({ locks: 0, vibration: 0 });

  await page.reload();
  await expectCounter(page, 'Snoozed: 1');
  await page.clock.fastForward('09:00');
  await ears.expectSound();
});

test('an alarm rings though the page’s own timers have stopped, as in a background tab', async ({ page, ears }) => {
  await page.clock.install({ time: START });
  await page.goto('./');
  await addAlarm(page);
  await page.clock.pauseAt(at('06:59'));
  await page.clock.setSystemTime(at('07:00'));
  await ears.expectSound();
});

test('a laptop that sleeps far past an alarm counts it as missed', async ({ page, ears }) => {
  await page.clock.setFixedTime(START);
  await page.goto('./');
  await addAlarm(page);
  await page.clock.setFixedTime(at('07:30'));
  await expectCounter(page, 'Missed: 1');
  await ears.expectSilence();
});

test('with no tap yet, a ring says that sound needs one, and a key brings the sound', async ({ page, ears }) => {
  // Playwright's own calls count as taps, so the browser's rule is imitated here.
  await page.addInitScript(() => {
    window.AudioContext = class extends AudioContext {
      constructor(options) {
        super(options);
        void this.suspend();
      }
    };
  });
  await page.clock.install({ time: START });
  await page.goto('./');
  await addAlarm(page);
  await page.reload();
  await expect(page.getByText(/tap.*sound|sound.*tap/i).first()).toBeVisible();

  await page.clock.fastForward('40:00');
  await expect(button(page, 'Dismiss')).toBeVisible();
  await expect(page.getByText(/tap.*sound|sound.*tap/i).last()).toBeVisible();
  expect(await ears.peak()).toBe(0);
  await page.keyboard.press('a');
  await ears.expectSound();
});
