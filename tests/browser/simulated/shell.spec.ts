import { alarmsOf, button, card, chip, choice, many, summary, top } from './list';
import { expect, swipe, test } from './phone';

test('a ring covers a sheet, which then comes back as it was', async ({ page, phone }) => {
  await phone.open({ alarms: [{ days: [1, 2] }] });
  await summary(page).tap();
  await chip(page, 'Wednesday').tap();
  await button(page, 'Alarm options').tap();
  expect(await top(page.getByText('Rings in 1 h'))).toBeGreaterThan(await top(button(page, /^Output channel/)));
  const lock = page.getByRole('switch', { name: /^Lock volume/ });
  await lock.tap();

  await phone.jump();
  await expect(page.getByRole('dialog').or(page.getByRole('tab'))).toHaveCount(0);
  await button(page, 'Dismiss').tap();
  await expect(lock).toBeChecked();
});

test('a change that cannot be written is flagged until it is, with no word of ringing', async ({ page, phone }) => {
  await phone.open();
  await phone.failWrites('the disk is full');
  await button(page, 'Add alarm').tap();
  await expect(page.getByRole('alert')).toContainText('the disk is full');
  await expect(page.getByText('Rings in 1 h')).toBeHidden();
  await button(page, /^Sound/).tap();
  await expect(page.getByRole('tab', { name: 'Tones' })).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('the disk is full');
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

test('neither the "+" nor the toast lies on an open card, and it closes in view', async ({ page, phone }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await phone.open({ alarms: many(8) });
  await summary(card(page, '07:00 No. 1')).tap();
  await choice(page, 'Minute 55').tap();
  const list = await page.getByRole('main').boundingBox();
  for (const above of [page.getByText('Rings in 1 h 55 min'), button(page, 'Add alarm')])
    expect(await top(above)).toBeGreaterThanOrEqual(list.y + list.height);

  await button(page, 'Duplicate').scrollIntoViewIfNeeded();
  await button(page, 'Finish editing').tap();
  await expect(summary(card(page, '07:55 No. 1'))).toHaveAttribute('aria-expanded', 'false');
  await expect(summary(card(page, '07:55 No. 1'))).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Finish editing')).toBeHidden();
});

test('a screen that throws says so and can be tried again, and takes no ring down with it', async ({ page, phone }) => {
  await phone.open({ alarms: [{ name: 'Gym' }] });
  await summary(page).tap();
  const { phone: whole } = await phone.state();
  const report = (payload) =>
    page.evaluate((action) => window.simulator.running.store.dispatch(action), { type: 'phone/phoneChanged', payload });
  await report({ ...whole, lacks: null });
  await expect(page.getByText('This screen stopped working')).toBeVisible();
  await phone.jump();
  await button(page, 'Dismiss').tap();
  await report(whole);
  await button(page, 'Try again').tap();
  await expect(card(page, '07:00 Gym').getByRole('switch')).not.toBeChecked();
});

test('Undo stays within reach on another tab', async ({ page, phone }) => {
  await phone.open({ alarms: many(1) });
  await swipe(summary(page), { dx: -160, x: 0.8 });
  await page.getByRole('tab', { name: 'Statistics' }).tap();
  await button(page, 'Undo').tap();
  expect(await alarmsOf(phone)).toMatchObject([{ pendingDelete: false }]);
});
