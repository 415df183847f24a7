import { alarmsOf, button, card, chip, many, summary, top } from './list';
import { expect, swipe, test } from './phone';

test('a ring covers a sheet, which then comes back as it was', async ({ page, phone }) => {
  await phone.open({ alarms: [{ days: [1, 2] }] });
  await summary(page).tap();
  await chip(page, 'Skip next').tap();
  await chip(page, 'Skip next').tap();
  await button(page, 'Alarm options').tap();
  await expect(page.getByRole('dialog').getByText('Rings in 1 h')).toBeVisible();
  await expect(page.getByText('Rings in 1 h')).toHaveCount(1);
  const lock = page.getByRole('switch', { name: /^Lock volume/ });
  await lock.tap();

  await phone.jump();
  await expect(page.getByRole('dialog').or(page.getByRole('tab'))).toHaveCount(0);
  await button(page, 'Dismiss').tap();
  await expect(lock).toBeChecked();
});

test('a ring takes the tag reader back from Register tag', async ({ page, phone }) => {
  await phone.open({ tags: { A: 'Hall' }, alarms: [{ nfcRequired: true }] });
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await button(page, /^Register tag/).tap();
  await expect(page.getByText('Hold a tag near the phone')).toBeVisible();
  await phone.jump();
  await phone.emitTag('B');
  await expect(page.getByText('Not the right tag')).toHaveCount(1);
  await phone.emitTag('A');
  expect((await phone.state()).stats.dismissed).toBe(1);
  await expect(page.getByText('Hold a tag near the phone')).toBeVisible();
});

test('a change that cannot be written is flagged until it is, with no word of ringing', async ({ page, phone }) => {
  await phone.open();
  await phone.failWrites('the disk is full');
  await button(page, 'Add alarm').tap();
  await expect(page.getByRole('alert')).toContainText('the disk is full');
  await expect(page.getByText('Rings in 1 h')).toBeHidden();
  await phone.failWrites(null);
  await phone.advance(5000);
  await expect(page.getByRole('alert')).toBeHidden();
  await phone.reload();
  await expect(card(page, '07:00')).toBeVisible();
});

test('when the data will not load, an alarm still rings and the user can try again', async ({ page, phone }) => {
  await phone.open({ alarms: [{ name: 'Gym' }] });
  await page.evaluate(() => window.simulator.running.store.dispatch({ type: 'session/loadFailed', payload: 'busy' }));
  await expect(page.getByText('The cause: busy')).toBeVisible();
  await phone.jump();
  await button(page, 'Dismiss').tap();
  await button(page, 'Try again').tap();
  await expect(card(page, '07:00 Gym').getByRole('switch')).not.toBeChecked();
});

test('an alarm that another app sets opens in the list, from whichever screen', async ({ page, phone }) => {
  await phone.open({ alarms: many(8) });
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await button(page, /^Register tag/).tap();
  const extras = { 'android.intent.extra.alarm.HOUR': 9, 'android.intent.extra.alarm.MINUTES': 15 };
  await page.evaluate((json) => window.simulator.running.app.request({ action: 'SET_ALARM', extras: json }), extras);
  await expect(summary(card(page, '09:15'))).toBeInViewport();
  await expect(summary(card(page, '09:15'))).toHaveAttribute('aria-expanded', 'true');
});

test('on a short screen the toast keeps clear of the time picker', async ({ page, phone }) => {
  await page.setViewportSize({ width: 360, height: 720 });
  await phone.open();
  await button(page, 'Add alarm').tap();
  const toast = await page.getByText('Rings in 1 h').boundingBox();
  expect(toast.y + toast.height).toBeLessThan(await top(chip(page, 'Weekdays')));
  expect(toast.x).toBeGreaterThan(180);
});

test('Undo stays within reach on another tab', async ({ page, phone }) => {
  await phone.open({ alarms: many(1) });
  await swipe(summary(page), { dx: -160, x: 0.8 });
  await page.getByRole('tab', { name: 'Statistics' }).tap();
  await button(page, 'Undo').tap();
  expect(await alarmsOf(phone)).toMatchObject([{ pendingDelete: false }]);
});
