import { MINUTE, SECOND } from '@/engine/time';

import { button, choice } from './list';
import { expect, test } from './phone';
import { expectCounters, openTab, ringOf, setOptions, snooze, tapTimes, toggle, words } from './ring';

// The clock starts at 06:00, so "+" makes an alarm for 07:00 at volume 80.
test.beforeEach(async ({ phone, page }) => {
  await phone.open();
  await button(page, 'Add alarm').tap();
});

test('Acceptance check 5: on a locked phone, the ringing screen appears with sound and stays on', async ({
  phone,
  page,
}) => {
  await phone.advanceTo('06:59');
  await phone.do('lock');
  await expect(page.getByRole('region', { name: 'Lock screen' })).toBeVisible();
  await phone.advance(MINUTE - 1);
  expect(await phone.output()).toMatchObject({ level: 0, awake: false });

  await phone.advance(1);
  await expect(ringOf(page)).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  expect(await page.getByRole('main').boundingBox()).toEqual({ x: 0, y: 0, ...page.viewportSize() });
  expect(await phone.output()).toMatchObject({ level: 80, awake: true });

  await phone.advance(2 * MINUTE);
  await expect(page.getByRole('img', { name: '07:02' })).toBeVisible();
  expect(await phone.output()).toMatchObject({ level: 80, awake: true });
  await button(page, 'Dismiss').tap();
  await expect(page.getByRole('region', { name: 'Lock screen' })).toBeVisible();
  expect(await phone.output()).toMatchObject({ level: 0, awake: false });
});

test('Acceptance check 6: a snooze of 5 rings again 5 min later, and is counted', async ({ phone, page }) => {
  await tapTimes(page, 'Decrease snooze length', 4);
  await phone.advanceTo('07:00');
  await button(page, 'Snooze 5 min').tap();
  await expectCounters(page, 'Snoozed: 1', 'Dismissed: 0');

  await phone.advance(5 * MINUTE - 1);
  expect((await phone.output()).level).toBe(0);
  await phone.advance(1);
  await expect(snooze(page)).toBeVisible();
  expect((await phone.output()).level).toBe(80);
});

test('Acceptance check 7: an unregistered tag is refused, and the registered one dismisses', async ({
  phone,
  page,
}) => {
  await setOptions(page, async () => {
    await toggle(page, 'Require NFC to dismiss').tap();
    await expect(words(page, 'Hold a tag near the phone')).toBeVisible();
    await phone.emitTag('A');
    await phone.emitTag('A');
    await page.getByRole('textbox', { name: 'Label' }).fill('Shower');
    await button(page, 'Save').tap();
    await expect(choice(page, 'Shower')).toBeChecked();
  });
  await phone.advanceTo('07:00');
  await expect(words(page, 'Scan your tag to dismiss')).toBeVisible();
  await expect(page.getByRole('button')).toHaveText(['Snooze 9 min']);

  await phone.emitTag('B');
  await expect(words(page, 'Not the right tag')).toBeVisible();
  expect((await phone.output()).level).toBe(80);

  await phone.emitTag('A');
  await expectCounters(page, 'Dismissed: 1');
  expect((await phone.output()).level).toBe(0);
});

test('Acceptance check 8: a ramp of 60 s to volume 80 is at 40 after 30 s, and 80 after 60 s', async ({
  phone,
  page,
}) => {
  await setOptions(page, () => toggle(page, 'Gradual volume').tap());
  await phone.advanceTo('07:00:30');
  await expect(ringOf(page)).toBeVisible();
  expect((await phone.output()).level).toBeCloseTo(40, 0);
  await phone.advanceTo('07:01');
  expect((await phone.output()).level).toBe(80);
});

test('Acceptance check 9: with the lock on, the volume returns within 500 ms of volume down', async ({
  phone,
  page,
}) => {
  await setOptions(page, () => toggle(page, 'Lock volume').tap());
  await phone.advanceTo('07:00:10');
  await expect(ringOf(page)).toBeVisible();
  await phone.do('setVolume', 'alarm', 20);
  expect((await phone.output()).level).toBe(20);
  await phone.advance(500);
  expect((await phone.output()).level).toBe(80);
});

test('Acceptance check 10: speaking every 30 s, a ring of 70 s says the time 3 times', async ({ phone, page }) => {
  await setOptions(page, () => toggle(page, 'Speak time').tap());
  await phone.advanceTo('07:00');
  await phone.advance(70 * SECOND);
  await button(page, 'Dismiss').tap();
  await phone.advance(MINUTE);
  expect((await phone.world()).spoken).toEqual(['It is 7:00', 'It is 7:00', 'It is 7:01']);
});

test('Acceptance check 11: with a timeout of 5 min, an untouched ring stops then and is missed', async ({
  phone,
  page,
}) => {
  await openTab(page, 'Settings');
  await button(page, 'Decrease missed timeout').tap();
  await phone.advanceTo('07:04:59');
  await expect(ringOf(page)).toBeVisible();
  expect((await phone.output()).level).toBe(80);

  await phone.advanceTo('07:05');
  expect((await phone.output()).level).toBe(0);
  await expectCounters(page, 'Missed: 1', 'Dismissed: 0');
  await expect(page.getByRole('article')).toContainText('Missed. It rang, and nobody answered');
});

test('Acceptance check 12: after a restart, the alarm still rings on time', async ({ phone, page }) => {
  await phone.do('powerOff');
  await phone.advanceTo('06:30');
  await button(page, 'Switch on').tap();
  await phone.advanceTo('06:59:59');
  expect((await phone.output()).level).toBe(0);

  await phone.advanceTo('07:00');
  expect((await phone.output()).level).toBe(80);
  await button(page, 'Unlock the phone').tap();
  await expect(ringOf(page)).toBeVisible();
  await button(page, 'Dismiss').tap();
  await expectCounters(page, 'Dismissed: 1', 'Missed: 0');
});
