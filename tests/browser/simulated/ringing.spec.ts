import { SECOND } from '@/engine/time';

import { expectPresentable } from '../presentable';
import { button } from './list';
import { expect, expectAccessible, swipe, test } from './phone';
import { expectCounters, ringOf, snooze, words } from './ring';

const tags = { A: 'Bathroom' };
const tagged = { nfcRequired: true, nfcTagId: 'A' };
const swiping = { altRingScreen: true };
const clock = (page) => page.getByRole('img', { name: /^07:/ });

test('A tag alarm says what is in the way of a scan, and forgets a wrong tag', async ({ phone, page }) => {
  const name = 'קום כבר 🐕 and take the dog out, right now';
  await phone.open({
    tags,
    alarms: [
      { ...tagged, name: name.slice(0, 40), quietWalk: true },
      { ...tagged, days: [1, 2] },
    ],
    conditions: { nfc: 'off' },
  });
  await phone.do('lock');
  await phone.jump();
  for (const text of ['Turn on NFC to dismiss', 'Bathroom', 'Stops by itself at 07:10', 'Another alarm is waiting']) {
    await expect(words(page, text)).toBeVisible();
  }
  await expectPresentable(page);
  await button(page, 'Unlock to scan').tap();
  await button(page, 'Open NFC settings').tap();
  await expect(words(page, 'Scan your tag to dismiss')).toBeVisible();

  await phone.emitTag('B');
  await expect(words(page, 'Not the right tag')).toBeVisible();
  await expect(words(page, 'Needed: Bathroom')).toBeVisible();
  await expectAccessible(page);
  await phone.advance(5 * SECOND);
  await expect(words(page, 'Scan your tag to dismiss')).toBeVisible();
  await phone.emitTag('B');
  await expect(words(page, 'Not the right tag')).toBeVisible();
  await snooze(page).tap();
  await expect(ringOf(page)).toBeVisible();
  await expect(words(page, 'Scan your tag to dismiss')).toBeVisible();

  await phone.set({ inCall: true });
  await phone.advance(SECOND);
  await expect(words(page, 'Rings in full when your call ends')).toBeVisible();
});

test('A double tap ends one ring, and neither the next one nor an alarm under it', async ({ phone, page }) => {
  await phone.open({ alarms: [{ name: 'First' }, { name: 'Second' }, { time: '09:00' }] });
  await phone.jump();
  await expectPresentable(page);
  // Within the page, the second tap follows at once however busy the machine is.
  async function doubleTapDismiss(name: string) {
    await button(page, 'Dismiss').tap({ trial: true });
    await button(page, 'Dismiss').evaluate(async (dismiss) => {
      const { x, y, width, height } = dismiss.getBoundingClientRect();
      const tap = () => document.elementFromPoint(x + width / 2, y + height / 2).click();
      tap();
      while (dismiss.isConnected) await new Promise(requestAnimationFrame);
      tap();
    });
    await expect(ringOf(page, name)).toBeHidden();
  }
  await doubleTapDismiss('First');
  expect((await phone.state()).stats.dismissed).toBe(1);
  await doubleTapDismiss('Second');
  await expect(page.getByRole('button', { name: /^Edit /, expanded: false })).toHaveCount(3);
  await expectCounters(page, 'Dismissed: 2');
});

test('The swipe layout acts on a long swipe or a key, and on nothing less', async ({ phone, page }) => {
  await phone.open({ settings: swiping, alarms: [{ name: 'Gym', days: [1, 2] }] });
  await phone.jump();
  await expectPresentable(page);
  const label = await words(page, 'Swipe up to dismiss').boundingBox();
  const place = await clock(page).boundingBox();
  await page.touchscreen.tap(label.x + label.width / 2, label.y + label.height / 2);
  await swipe(clock(page), { dy: -150 });
  await swipe(page.getByRole('main'), { y: 0.97, dy: -500 });
  await swipe(page.getByRole('main'), { y: 0.03, dy: 500 });
  await expect.poll(() => clock(page).boundingBox()).toEqual(place);
  expect((await phone.output()).level).toBe(80);

  await swipe(clock(page), { dy: 300 });
  await expect(ringOf(page, 'Gym')).toBeHidden();
  await phone.jump();
  await snooze(page).press('Enter');
  await phone.jump();
  await swipe(clock(page), { dy: -300 });
  // Chromium takes a tap straight after a swipe as stopping its fling, so the tab cannot be opened yet.
  await expect.poll(async () => (await phone.state()).stats).toMatchObject({ dismissed: 1, snoozed: 2 });
});

test('No swipe or key dismisses a tag alarm, and a cramped screen gets the buttons', async ({ phone, page }) => {
  await phone.open({ tags, settings: swiping, alarms: [{ ...tagged, quietWalk: true }] });
  await phone.jump();
  await expect(page.getByRole('button')).toHaveText(['Quiet while I walk', /^Swipe down to snooze/]);
  await swipe(clock(page), { dy: -350 });
  for (const key of ['Escape', 'Enter', 'Space', 'ArrowUp']) await page.keyboard.press(key);
  expect((await phone.output()).level).toBe(80);

  await phone.do('lock');
  await page.addStyleTag({ content: 'html { font-size: 200% }' });
  await page.setViewportSize({ width: 320, height: 640 });
  await expect(button(page, 'Snooze 9 min')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Unlock to scan')).toBeInViewport({ ratio: 1 });
});

test('A test ring fits a phone on its side, needs no tag, and counts for nothing', async ({ phone, page }) => {
  await phone.open({ tags, alarms: [tagged] });
  await phone.do('press', { type: 'test', alarmId: 'alarm-1' });
  await phone.advance(10 * SECOND);
  await page.setViewportSize({ width: 844, height: 390 });
  for (const text of ['Test ring', 'Scan your tag to dismiss', 'Dismiss', 'A test has no snooze'])
    await expect(words(page, text)).toBeInViewport({ ratio: 1 });
  await button(page, 'Dismiss').tap();
  await expectCounters(page, 'Dismissed: 0');
});

test('A ring can be answered although the database will not open', async ({ phone, page }) => {
  await phone.open({ tags, alarms: [{ ...tagged, name: 'Gym' }] });
  await phone.jump();
  await page.context().route('**/*.wasm', (route) => route.abort());
  await phone.reload();
  await expect(ringOf(page, 'Gym')).toBeVisible();
  await expect(words(page, 'Bathroom')).toBeVisible();
  await snooze(page).tap();
  await expect(words(page, 'Your alarms could not be loaded')).toBeVisible();
  expect((await phone.output()).level).toBe(0);
});
