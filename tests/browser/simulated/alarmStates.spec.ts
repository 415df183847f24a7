import { expectPresentable } from '../presentable';
import { alarmsOf, button, card, chip, choice, many, summary, top, WEEKDAYS } from './list';
import { expect, swipe, test } from './phone';

const GYM = { time: '06:30', name: 'Gym', days: WEEKDAYS };

test('Skip next takes two taps, shows on the card and can be undone', async ({ page, phone }) => {
  await phone.open({ alarms: [GYM] });
  await summary(page).tap();
  await expect(chip(page, 'Skip next')).toBeInViewport({ ratio: 1 });
  await chip(page, 'Skip next').tap();
  await expect(page.getByText('Skips today')).toBeVisible();
  await expect(page.getByText('Tomorrow · Gym')).toBeVisible();
  await chip(page, 'Skip next').tap();
  await expect(page.getByText('Today · Gym')).toBeVisible();

  await chip(page, 'Skip next').tap();
  await expect(page.getByText('Skips today')).toBeVisible();
  await phone.advanceTo('06:31');
  expect((await phone.output()).level).toBe(0);
  await expect(page.getByText('Skips today')).toBeHidden();
});

test('an alarm pauses until a date and resumes by itself, or rings on one date', async ({ page, phone }) => {
  await phone.open({ alarms: [{ ...GYM, name: 'Gym before work' }] });
  await summary(page).tap();
  const toggle = card(page, '06:30 Gym before work').getByRole('switch').first();
  const place = await top(toggle);
  await chip(page, 'Pause').tap();
  await expect(choice(page, 'Monday 11 January 2027')).toBeDisabled();
  await choice(page, 'Thursday 14 January 2027').tap();
  await expect(page.getByText('Paused until Thu 14 Jan')).toBeVisible();
  expect(await top(toggle)).toBe(place);
  await phone.advanceTo('2027-01-14T06:30:00+01:00');
  await button(page, 'Dismiss').tap();
  await expect(chip(page, 'Pause')).not.toBeChecked();

  await chip(page, 'On a date').tap();
  await expect(choice(page, 'Thursday 14 January 2027')).toBeDisabled();
  await choice(page, 'Saturday 23 January 2027').tap();
  await expect(page.getByText('Sat 23 Jan · Gym')).toBeVisible();
  await chip(page, 'On a date').tap();
  await expectPresentable(page);
  await button(page, 'Remove the date').tap();
  await expect(page.getByText('Tomorrow · Gym')).toBeVisible();
});

test('the board tells of a pause, of being away and of the hour for an early scan', async ({ page, phone }) => {
  const settings = { pausedUntil: '2027-01-12', awayUntil: '2027-01-13', noticeBefore: true };
  await phone.open({ tags: { A: 'Hall' }, alarms: [{ ...GYM, days: [3], nfcRequired: true }], settings });
  await expect(page.getByText('All alarms are paused until tomorrow')).toBeVisible();
  await expect(page.getByText('Away: no tag is needed until Wed 13 Jan')).toBeVisible();
  await phone.advanceTo('2027-01-13T05:29:00+01:00');
  await expect(page.getByText('in 1 h 1 min')).toBeVisible();
  await expect(page.getByText(/paused|Away|Up already/)).toHaveCount(0);
  await phone.advance(60_000);
  await expect(page.getByText('Up already?')).toBeVisible();
  await phone.emitTag('A');
  await expect(page.getByText('The 06:30 alarm is dismissed')).toBeVisible();
  await expect(page.getByText('Up already?')).toBeHidden();
});

test('a snooze ends on its card, but only the tag ends or changes a tag alarm', async ({ page, phone }) => {
  const guarded = { time: '06:35', nfcRequired: true, nfcTagId: 'A', stayUpMinutes: 5 };
  await phone.open({ tags: { A: 'Hall' }, alarms: [{ time: '06:30' }, guarded] });
  await phone.jump();
  await button(page, /^Snooze/).tap();
  await expect(page.getByRole('heading', { name: 'Next alarm' })).toBeVisible();
  await expect(card(page, '06:30')).toContainText('Snoozed until 06:39');
  await button(card(page, '06:30'), 'Dismiss').tap();
  await expect(card(page, '06:30').getByRole('switch')).not.toBeChecked();

  await phone.jump();
  await button(page, /^Snooze/).tap();
  await expect(page.getByRole('heading', { name: 'Snoozed' })).toBeVisible();
  await expect(card(page, '06:35')).toContainText('Scan your tag to dismiss: Hall');
  await expect(button(page, 'Dismiss')).toHaveCount(0);
  await card(page, '06:35').getByRole('switch').tap();
  await swipe(summary(card(page, '06:35')), { dx: -160, x: 0.8 });
  await expect(page.getByText('Scan your tag first')).toBeVisible();
  await expect(card(page, '06:35')).toBeInViewport({ ratio: 1 });
  await phone.emitTag('A');
  await expect(card(page, '06:35')).toContainText('Stay-up check at 06:40');
});

test('the readiness check is silent when all is well, and one tap fixes each problem', async ({ page, phone }) => {
  await phone.open({ conditions: { exactAlarms: false } });
  await button(page, 'Allow alarms').tap();
  const music = { soundType: 'track', soundRef: 'Music/a.mp3', soundLabel: 'a' };
  await phone.set({ files: { 'Music/a.mp3': 'ok' } });
  await phone.seed({ tags: { A: 'Hall' }, alarms: [{ ...GYM, ...music, nfcRequired: true }] });
  await expect(page.getByText('in 30 min')).toBeVisible();
  const warnings = page.getByRole('status').or(page.getByRole('alert'));
  await expect(warnings).toHaveCount(0);

  for (const [conditions, words] of [
    [{ exactAlarms: false }, 'Alarms are not allowed'],
    [{ alarmsAudible: false }, 'Do Not Disturb'],
    [{ backgroundAllowed: false }, 'Battery restrictions'],
    [{ notifications: false }, 'Notifications are off'],
    [{ fullScreen: false }, 'over the lock screen'],
    [{ nfc: 'off' }, 'NFC is off'],
    [{ musicAccess: 'refused' }, 'cannot be read'],
  ]) {
    await phone.set(conditions);
    await warnings.filter({ hasText: words }).getByRole('button').tap();
    await expect(warnings).toHaveCount(0);
  }

  await page.getByRole('slider').press('Home');
  await button(page, 'Set to 80').tap();
  expect(await alarmsOf(phone)).toMatchObject([{ volume: 80 }]);
  await phone.set({ files: {}, batteryPercent: 9 });
  await expect(page.getByText('The battery is low')).toBeVisible();
  await button(page, 'Choose again').tap();
  await expect(page.getByRole('tab', { name: 'Tones' })).toBeVisible();
  await page.goBack();
  await phone.jump();
  await phone.advance(3000);
  await phone.emitTag('A');
  await expect(page.getByText('Music would not play')).toBeVisible();
});

test('a warning that an edit brings into the header does not move the open card', async ({ page, phone }) => {
  await phone.open({ alarms: many(2) });
  await button(page, 'Add alarm').tap();
  await expect.poll(() => top(card(page, '07:00'))).toBe(8);
  await choice(page, 'Hour 06').tap();
  await choice(page, 'Minute 30').tap();
  await swipe(card(page, '06:30').getByRole('slider'), { dx: -170 });
  await expect(button(page, 'Set to 80')).toBeAttached();
  await expect.poll(() => top(card(page, '06:30'))).toBe(8);
});

test('a test counts down, can be cancelled, and rings without counting', async ({ page, phone }) => {
  await phone.open({ tags: { A: 'Hall' }, alarms: [{ ...GYM, nfcRequired: true }] });
  await summary(page).tap();
  await button(page, /^Test this alarm/).tap();
  await expect(page.getByText('Test rings in 10 s')).toBeVisible();
  await phone.advance(3000);
  await expect(page.getByText('Test rings in 7 s')).toBeVisible();
  await button(page, 'Cancel test').tap();
  await phone.advance(20_000);
  expect((await phone.output()).level).toBe(0);

  await button(page, /^Test this alarm/).tap();
  await phone.advance(10_000);
  expect((await phone.output()).level).toBeGreaterThan(0);
  await button(page, /^(Dismiss|Stop)/).tap();
  await expect(page.getByText('Today · Gym')).toBeVisible();
  expect((await phone.state()).stats.dismissed).toBe(0);
});

test('the list is accessible and unclipped, with long, emoji and right-to-left names', async ({ page, phone }) => {
  await phone.open({ conditions: { hour24: false, notifications: false } });
  await expectPresentable(page);
  await phone.seed({
    tags: { A: 'W'.repeat(40) },
    alarms: [
      { name: 'استيقظ 🙂 مبكرا', enabled: false, importNote: 'It repeated every 2 weeks.' },
      { ...GYM, time: '22:00', nfcRequired: true, nfcTagId: 'A', volume: 0 },
      { name: 'W'.repeat(40), enabled: false },
    ],
  });
  await expect(page.getByText('It repeated every 2 weeks.')).toBeVisible();
  await expectPresentable(page);
  await summary(card(page, '10:00 PM Gym')).tap();
  await expectPresentable(page);
});
