import { MINUTE, SECOND } from '@/engine/time';

import { expectPresentable } from '../presentable';
import { button, choice } from './list';
import { expect, test } from './phone';
import { expectCounters, openTab, ringOf, setOptions, snooze, tapTimes, toggle, words } from './ring';

const tags = { A: 'Bathroom', B: 'Kitchen' };
const DAILY = [0, 1, 2, 3, 4, 5, 6];

test('A snooze limit counts down on the button, and then takes the button away', async ({ phone, page }) => {
  await phone.open({ alarms: [{}] });
  await setOptions(page, async () => {
    await toggle(page, 'Snooze limit').tap();
    await tapTimes(page, 'Decrease Snoozes', 1);
  });
  for (const left of ['2 snoozes left', '1 snooze left']) {
    await phone.jump();
    await button(page, `Snooze 9 min, ${left}`).tap();
  }
  await phone.jump();
  await expect(words(page, 'No snoozes left')).toBeVisible();
  await expect(page.getByRole('button')).toHaveText(['Dismiss']);
});

test('An unanswered alarm rings again, and is missed only after its last ring', async ({ phone, page }) => {
  await phone.open({ alarms: [{}], settings: { missedTimeoutMinutes: 5 } });
  await setOptions(page, () => toggle(page, 'Ring again').tap());
  await phone.advanceTo('07:00');
  await expect(words(page, 'Stops at 07:05, then rings 2 more times')).toBeVisible();
  await phone.advanceTo('07:05');
  await expectCounters(page, 'Missed: 0');
  await phone.advanceTo('07:14');
  await expect(words(page, 'Stops at 07:19, then rings once more')).toBeVisible();
  await phone.advanceTo('07:28');
  expect((await phone.output()).level).toBe(80);
  await phone.advanceTo('07:33');
  await expectCounters(page, 'Missed: 1');
});

test('A stay-up check counts down quietly, rings if ignored, and leaves one dismissal', async ({ phone, page }) => {
  await phone.open({ alarms: [{ days: DAILY }] });
  await setOptions(page, () => toggle(page, 'Stay-up check').tap());
  await phone.advanceTo('07:00');
  await button(page, 'Dismiss').tap();
  await phone.advanceTo('07:05');
  await expect(page.getByRole('timer')).toHaveText('Rings in 60 s');
  await phone.advance(45 * SECOND);
  await expect(page.getByRole('timer')).toHaveText('Rings in 15 s');
  await expect(page.getByRole('button')).toHaveText(['I am up']);
  expect((await phone.output()).level).toBe(0);
  await expectPresentable(page);

  await phone.advance(15 * SECOND);
  expect((await phone.output()).level).toBe(80);
  await button(page, 'Dismiss').tap();
  await phone.advance(5 * MINUTE);
  await button(page, 'I am up').tap();
  await phone.advance(10 * MINUTE);
  await expectCounters(page, 'Dismissed: 1', 'Missed: 0');
});

test('A route shows its progress through a kill, and its check asks for the last tag', async ({ phone, page }) => {
  await phone.open({ tags, alarms: [{ stayUpMinutes: 1 }] });
  await setOptions(page, () => toggle(page, 'Tag route').tap());
  await phone.advanceTo('07:00');
  await expect(words(page, 'Scan tag 1 of 2')).toBeVisible();
  await phone.emitTag('B');
  await expect(words(page, 'Not the right tag')).toBeVisible();
  await phone.emitTag('A');
  await expect(words(page, 'Scan tag 2 of 2')).toBeVisible();

  await phone.reload();
  await expect(words(page, 'Kitchen')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuetext', '1 of 2');
  await phone.emitTag('B');
  await phone.advance(MINUTE);
  await expect(words(page, 'Scan your tag to show that you are up')).toBeVisible();
  await expect(words(page, 'Kitchen')).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(0);
  await phone.emitTag('B');
  await expectCounters(page, 'Dismissed: 1');
});

test('"Quiet while I walk" lowers the sound for 30 s, once, and moves no other button', async ({ phone, page }) => {
  await phone.open({ alarms: [{}] });
  await setOptions(page, () => toggle(page, 'Quiet while I walk').tap());
  await phone.advanceTo('07:00');
  const place = await button(page, 'Dismiss').boundingBox();
  await button(page, 'Quiet while I walk').tap();
  await phone.advance(29 * SECOND);
  await expect(words(page, 'Quiet for 1 s')).toBeVisible();
  expect((await phone.output()).level).toBe(8);
  expect(await button(page, 'Dismiss').boundingBox()).toEqual(place);

  await phone.advance(SECOND);
  expect((await phone.output()).level).toBe(80);
  await expect(page.getByRole('button')).toHaveText(['Dismiss', 'Snooze 9 min']);
});

test('Away frees later mornings until its date, but not one that is snoozed', async ({ phone, page }) => {
  await phone.open({ tags, alarms: [{ days: DAILY, nfcRequired: true }] });
  await phone.jump();
  await snooze(page).tap();
  await openTab(page, 'Settings');
  await button(page, /^Away from home, Off/).tap();
  await choice(page, 'Wednesday 13 January 2027').tap();
  await expect(button(page, /^Away from home, Until Wed 13 Jan/)).toBeVisible();
  await phone.jump();
  await expect(words(page, 'Any registered tag')).toBeVisible();
  await phone.emitTag('A');

  await phone.jump();
  await expect(words(page, 'Tuesday 12 January')).toBeVisible();
  await button(page, 'Dismiss').tap();
  await phone.jump();
  await expect(words(page, 'Scan your tag to dismiss')).toBeVisible();
  await phone.emitTag('B');
  await expect(button(page, /^Away from home, Off/)).toBeVisible();
});

test('Pausing all alarms can be ended early, and otherwise ends by itself on its date', async ({ phone, page }) => {
  await phone.open({ alarms: [{ days: DAILY }, { time: '08:00', days: DAILY }] });
  const armed = async () => (await phone.world()).armed.ring;
  const pause = async () => {
    await button(page, /^Pause all alarms, Off/).tap();
    await expect(choice(page, 'Monday 11 January 2027')).toBeDisabled();
    await choice(page, 'Thursday 14 January 2027').tap();
  };
  await openTab(page, 'Settings');
  await pause();
  await button(page, /^Pause all alarms, Until Thu 14 Jan/).tap();
  await button(page, 'Resume now').tap();
  expect(await armed()).toBe(Date.parse('2027-01-11T07:00+01:00'));

  await pause();
  expect(await armed()).toBe(Date.parse('2027-01-14T07:00+01:00'));
  await phone.do('kill');
  await phone.jump();
  await expect(ringOf(page)).toBeVisible();
  await button(page, 'Dismiss').tap();
  await expectCounters(page, 'Dismissed: 1', 'Missed: 0');
  await openTab(page, 'Settings');
  await expect(button(page, /^Pause all alarms, Off/)).toBeVisible();
});
