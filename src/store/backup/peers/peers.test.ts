import { describe, expect, test } from 'vitest';

import { UIDS } from '../../../../tests/support/rig';
import { tagsOf } from '../../alarms/rules';
import { blackyHawky, fossify, nfcAlarmClock } from '../testing/files';
import { install } from '../testing/install';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const OFF = { enabled: false, importNote: expect.any(String) };

/** Checks the one alarm of a file as it is after a restart. With no `change`, the preview must report none. */
async function expectArrival(file, fields, change) {
  const app = await install();
  const preview = await app.import(file);
  await app.restart();
  const [alarm] = app.alarms();
  const uids = tagsOf(alarm).map((id) => app.state().tags.entities[id].tagUid);
  expect({ ...alarm, uids }).toMatchObject({ enabled: true, importNote: null, ...fields });
  expect(preview.arrivals[0].changes.join(' ')).toEqual(change ? expect.stringContaining(change) : '');
}

describe('NFC Alarm Clock', () => {
  const once = { should_repeat: 0, days: 0 };
  const two = { should_use_nfc: 1, nfc_tag_id: `${UIDS.C} || ${UIDS.A}`.toLowerCase() };
  const inOrder = (order) => ({ ...two, should_use_nfc_tag_dismiss_order: 1, nfc_tag_dismiss_order: order });
  const six = [1, 2, 3, 4, 5, 6].map((last) => `04AABB0${last}`);

  test.each([
    ['a name on two lines', { name: 'Take\nthe pills' }, { name: 'Take the pills' }, null],
    ['a long name', { name: 'x'.repeat(41) }, { name: 'x'.repeat(40) }, 'cut to 40'],
    ['a one-time alarm', once, { days: [], date: null }, null],
    ['a date', { ...once, date: '2027-3-7' }, { days: [], date: '2027-03-07' }, null],
    ['a date that has passed', { ...once, date: '2026-3-7' }, OFF, 'has passed'],
    ['a date that does not exist', { ...once, date: '2027-2-30' }, OFF, 'not a real date'],
    [
      'daily from a date',
      { repeat_frequency_units: 3, date: '2027-3-7' },
      { days: EVERY_DAY, pausedUntil: '2027-03-07' },
      null,
    ],
    ['weekly from a date', { date: '2027-3-7' }, OFF, 'both a date and'],
    ['days that ring once each', { should_repeat: 0 }, { ...OFF, days: [1, 2, 3, 4, 5] }, 'just once'],
    ['every other week', { repeat_frequency: 2 }, OFF, 'every 2 weeks'],
    ['every month', { repeat_frequency_units: 5 }, OFF, 'every month'],
    ['a snooze of 90 s', { snooze_duration: 90 }, { snoozeMinutes: 2 }, 'becomes 2 min, from 1.5 min'],
    ['no snoozing', { max_snooze: 0 }, { snoozeLimit: 0 }, null],
    ['a high snooze limit', { max_snooze: 12 }, { snoozeLimit: 10 }, 'becomes 10, from 12'],
    ['a ramp at volume 40', { should_gradually_increase_volume: 1, volume: 40 }, { rampSeconds: 30 }, null],
    ['speaking once', { should_say_current_time: 1 }, { speakIntervalSeconds: 600 }, 'in place of once'],
    ['a German channel', { audio_source: 'Klingelton' }, { outputChannel: 'ringtone' }, null],
    ['a channel in another language', { audio_source: 'Sonnerie' }, { outputChannel: 'alarm' }, null],
    [
      'the flashlight and a skip',
      { should_use_flashlight: 1, should_skip_next_alarm: 1 },
      {},
      'skip of its next ring and the flash',
    ],
    ['an ID in brackets', { ...two, nfc_tag_id: '[0, 4][a, 1][b, 2][c, 3]' }, { uids: ['04A1B2C3'] }, null],
    ['any tag', { should_use_nfc: 1 }, { nfcRequired: true, uids: [] }, 'any registered tag'],
    ['either of two tags', { ...inOrder(2), should_use_nfc_tag_dismiss_order: 0 }, { uids: [] }, 'one of its 2'],
    ['two tags before there were orders', two, { nfcRequired: true, uids: [] }, 'one of its 2'],
    ['tags in sequence', inOrder(2), { nfcRequired: true, uids: [UIDS.C, UIDS.A] }, null],
    ['tags at random', inOrder(1), { uids: [UIDS.C, UIDS.A] }, 'fixed order'],
    ['six tags in sequence', { ...inOrder(2), nfc_tag_id: six.join(' || ') }, { uids: six.slice(0, 5) }, 'first 5'],
    ['a bank card', { ...two, nfc_tag_id: '08a1b2c3' }, { nfcRequired: true, uids: [] }, 'Its tag is left out'],
  ])('translates %s', (_, columns, fields, change) => expectArrival(nfcAlarmClock(columns), fields, change));

  test('an alarm for any tag needs none while none is registered', () =>
    expectArrival(nfcAlarmClock({ should_use_nfc: 1 }, 'DELETE FROM nfc_tag'), { nfcRequired: false }, 'needs no tag'));

  test.each([
    [28, 20],
    [29, 1200],
  ])('in version %i a snooze of 20 min is stored as %i', (version, snooze_duration) =>
    expectArrival(nfcAlarmClock({ snooze_duration }, `PRAGMA user_version = ${version}`), { snoozeMinutes: 20 }, null),
  );
});

describe('BlackyHawky Clock', () => {
  const pause = (first, last) => ({ pauseStartDate: Date.UTC(2027, 0, first), pauseEndDate: Date.UTC(2027, 0, last) });

  test.each([
    ['a date, whose months count from 0', { year: 2027, month: 2, day: 7 }, { date: '2027-03-07' }, null],
    ['a date that has passed', { year: 2026, month: 0, day: 5 }, { date: null, days: [] }, 'rings once'],
    ['no snoozing', { snoozeDuration: -1 }, { snoozeLimit: 0, snoozeMinutes: 9 }, null],
    ['a short crescendo', { crescendoDuration: 5 }, { rampEnabled: true, rampSeconds: 15 }, 'becomes 15 s, from 5 s'],
    ['a pause under way', pause(11, 15), { pausedUntil: '2027-01-16' }, null],
    ['a pause that is over', pause(4, 10), { pausedUntil: null }, null],
    ['a pause to come', pause(12, 15), { pausedUntil: null }, 'rings through'],
  ])('translates %s', (_, entry, fields, change) => expectArrival(blackyHawky(entry), fields, change));
});

describe('Fossify Clock', () => {
  test('a time past midnight arrives switched off', () =>
    expectArrival(fossify({ timeInMinutes: 1500 }), { ...OFF, hour: 23 }, 'not a time of day'));

  test('a damaged alarm and the timers are named, and the other alarms arrive', async () => {
    const app = await install();
    const preview = await app.import({ ...fossify({ days: 'Monday' }, { label: 'Gym' }), timers: [{}, {}] });
    expect(app.alarms()).toMatchObject([{ name: 'Gym' }]);
    expect(preview.dropped).toContain('Alarm 1 of the file, which is damaged: days is missing or not valid.');
    expect(preview.dropped).toContain('2 timers.');
  });
});
