import { expectPresentable } from '../presentable';
import { button } from './list';
import { expect, test } from './phone';

const toggle = (page, label) => page.getByRole('switch', { name: new RegExp(`^${label},`) });
const radio = (page, label) => page.getByRole('radio', { name: new RegExp(`^${label}(,|$)`) });
const alarmOf = async (phone) => (await phone.state()).alarms.entities['alarm-1'];

async function readTwice(page, phone, tag) {
  await expect(page.getByText('Hold a tag near the phone')).toBeVisible();
  await phone.emitTag(tag);
  await phone.emitTag(tag);
}

test('registering a first tag and requiring it takes four taps', async ({ page, phone }) => {
  await phone.open({ alarms: [{ time: '07:00' }] });
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('touchend', () => window.taps++, { capture: true });
  });
  await button(page, 'Alarm options').tap();
  await toggle(page, 'Require NFC to dismiss').tap();
  await readTwice(page, phone, 'A');
  await expect(page.getByRole('textbox', { name: 'Label' })).toBeFocused();
  await page.keyboard.type('Hall');
  await button(page, 'Save').tap();
  await expect(radio(page, 'Hall')).toBeChecked();
  await button(page, 'Done').tap();

  await expect(page.getByText('Rings in 1 h', { exact: true })).toBeVisible();
  expect(await page.evaluate(() => window.taps)).toBe(4);
  await phone.jump();
  await expect(page.getByText('Scan your tag to dismiss')).toBeVisible();
  await phone.emitTag('A');
  expect((await phone.state()).stats.dismissed).toBe(1);
});

test('the five options are a draft, which outlives a detour and a ring, and which Done saves', async ({
  page,
  phone,
}) => {
  const alarms = [{ time: '07:00', name: 'Gym', rampSeconds: 240 }];
  await phone.open({ tags: { A: 'Bathroom' }, alarms, settings: { missedTimeoutMinutes: 5 } });
  await button(page, 'Alarm options').tap();

  await toggle(page, 'Require NFC to dismiss').tap();
  await expect(radio(page, 'Any registered tag')).toBeChecked();
  await expect(toggle(page, 'Lock volume')).not.toBeChecked();
  await button(page, 'Lock them').tap();
  await expect(toggle(page, 'Lock volume')).toBeChecked();

  const warning = page.getByText('It would stop before reaching full volume');
  await toggle(page, 'Gradual volume').tap();
  await expect(warning).toBeHidden();
  await button(page, 'Increase Ramp time').tap();
  await expect(warning).toBeVisible();
  await toggle(page, 'Speak time').tap();
  await button(page, 'Decrease Interval').tap();
  await button(page, 'Output channel, Alarm').tap();
  await expect(page.getByRole('radiogroup', { name: 'Output channel' }).getByRole('radio')).toHaveCount(5);
  await radio(page, 'Music').tap();

  await button(page, 'Register tag').tap();
  await button(page, 'Back').tap();
  await expect(radio(page, 'Any registered tag')).toBeChecked();
  await phone.jump();
  await button(page, /^Snooze/).tap();
  await button(page, 'Register tag').tap();
  await readTwice(page, phone, 'B');
  await button(page, 'Save').tap();
  await expect(radio(page, 'Tag 2')).toBeChecked();
  expect(await alarmOf(phone)).toMatchObject({ nfcRequired: false, rampEnabled: false, outputChannel: 'alarm' });

  await button(page, 'Done').tap();
  await phone.reload();
  expect(await alarmOf(phone)).toMatchObject({
    nfcRequired: true,
    nfcTagId: (await phone.state()).tags.ids[1],
    volumeLocked: true,
    rampEnabled: true,
    rampSeconds: 300,
    speakEnabled: true,
    speakIntervalSeconds: 15,
    outputChannel: 'music',
  });
});

test('closing asks before it loses a change, and a waiting alarm offers nothing to change', async ({ page, phone }) => {
  await phone.open({ tags: { A: 'Bathroom' }, alarms: [{ time: '07:00', nfcRequired: true }] });
  await button(page, 'Alarm options').tap();
  await toggle(page, 'Speak time').tap();
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').tap();
  await expect(toggle(page, 'Speak time')).toBeChecked();
  await button(page, 'Close').tap();
  await button(page, 'Discard').tap();
  await button(page, 'Alarm options').tap();
  await expect(toggle(page, 'Speak time')).not.toBeChecked();
  await button(page, 'Close').tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await button(page, 'Alarm options').tap();
  await toggle(page, 'Require NFC to dismiss').tap();
  await phone.jump();
  await button(page, /^Snooze/).tap();
  await expect(page.getByRole('dialog').getByText('Scan your tag first')).toBeVisible();
  await expect(button(page, 'Done')).toBeHidden();
  await expectPresentable(page);
  await phone.emitTag('A');
  await button(page, 'Done').tap();
  expect(await alarmOf(phone)).toMatchObject({ nfcRequired: false, speakEnabled: false });
});

test('the options for getting up are saved, and a route is walked in the order set', async ({ page, phone }) => {
  await phone.open({ tags: { A: 'Bathroom' }, alarms: [{ time: '07:00', snoozeMinutes: 7 }] });
  await button(page, 'Alarm options').tap();
  await toggle(page, 'Snooze limit').tap();
  await button(page, 'Decrease Snoozes').tap();
  await expect(toggle(page, 'Ring again')).toContainText('7 min');
  await toggle(page, 'Ring again').tap();
  await button(page, 'Increase Extra rings').tap();
  await toggle(page, 'Stay-up check').tap();
  await button(page, 'Decrease Check after').tap();
  await toggle(page, 'Quiet while I walk').tap();

  await toggle(page, 'Tag route').tap();
  await readTwice(page, phone, 'B');
  await button(page, 'Kitchen').tap();
  await button(page, 'Save').tap();
  await expect(toggle(page, 'Tag route')).toBeInViewport();
  await expect(toggle(page, 'Require NFC to dismiss')).not.toBeInViewport();
  await expect(button(page, 'Remove Kitchen from the route')).toBeDisabled();
  await phone.seed({ tags: { C: 'Garage' } });
  await button(page, 'Add Garage to the route').tap();
  await button(page, 'Move Garage earlier').tap();
  await button(page, 'Remove Bathroom from the route').tap();
  await expect(page.getByText(/^\d\. /)).toHaveText(['1. Garage', '2. Kitchen']);
  await button(page, 'Done').tap();
  expect(await alarmOf(phone)).toMatchObject({ snoozeLimit: 2, ringAgain: 3, stayUpMinutes: 4, quietWalk: true });

  await phone.jump();
  await phone.emitTag('B');
  await expect(page.getByText('Not the right tag')).toBeVisible();
  await phone.emitTag('C');
  await phone.emitTag('B');
  expect((await phone.state()).stats.dismissed).toBe(1);
});

test('with every option open, the sheet is accessible and nothing is clipped', async ({ page, phone }) => {
  const name = 'W'.repeat(40);
  const on = { rampEnabled: true, rampSeconds: 600, speakEnabled: true, speakIntervalSeconds: 90 };
  const gettingUp = { snoozeLimit: 0, ringAgain: 1, stayUpMinutes: 30, tagRoute: ['A', 'B'] };
  await phone.open({ tags: { A: name, B: 'حمام 🛁', C: name }, alarms: [{ name, ...on, ...gettingUp }] });
  await button(page, 'Alarm options').tap();
  await toggle(page, 'Require NFC to dismiss').tap();
  await button(page, /^Output channel/).tap();
  await expectPresentable(page);
});
