import { expect, test } from 'vitest';

import { UIDS } from '../../tests/support/rig';
import { createAlarm } from './alarms/thunks';
import { install } from './backup/testing/install';
import { handleRequest } from './requests';
import { skipNext } from './ringing/thunks';
import { registerTag } from './tags/thunks';

function request(extras, action: 'SET_ALARM' | 'SHOW_ALARMS' = 'SET_ALARM') {
  const prefixed = Object.entries(extras).map(([key, value]) => [`android.intent.extra.alarm.${key}`, value]);
  return handleRequest({ action, extras: Object.fromEntries(prefixed) });
}

test.each([
  [{ HOUR: 0 }, { hour: 0, minute: 0, name: '', days: [], enabled: true, vibrate: true, volume: 80 }],
  [
    { HOUR: 7, MINUTES: 5, VIBRATE: false, SKIP_UI: true },
    { hour: 7, minute: 5, vibrate: false },
  ],
  [{ HOUR: 7, DAYS: [7, 1, 2, 2] }, { days: [0, 1, 6] }],
  [{ HOUR: 7, MESSAGE: `Catch\nthe ${'x'.repeat(50)}` }, { name: `Catch the ${'x'.repeat(30)}` }],
  [
    { HOUR: 7, MESSAGE: null, DAYS: null },
    { name: '', days: [] },
  ],
  [{ HOUR: 7, RINGTONE: 'silent' }, { volume: 0 }],
  [
    { HOUR: 7, RINGTONE: 'content://elsewhere/1' },
    { soundType: 'default', soundRef: null, volume: 80 },
  ],
])('%j sets one alarm, however often it is asked', async (extras, fields) => {
  const app = await install();
  const id = await app.run(request(extras));
  expect(await app.run(request(extras))).toBe(id);
  expect(app.alarms()).toMatchObject([{ id, ...fields }]);
  expect(app.rig.message).toMatch(/^Rings in/);
  expect(app.state().stats.created).toBe(1);
});

test.each([
  [{ HOUR: 24 }, 'hour must be a whole number from 0 to 23'],
  [{ HOUR: -1 }, 'hour must'],
  [{ HOUR: 6.5 }, 'hour must'],
  [{ HOUR: '7' }, 'hour must'],
  [{ MINUTES: 30 }, 'hour must'],
  [{ HOUR: 7, MINUTES: 60 }, 'minutes must be a whole number from 0 to 59'],
  [{ HOUR: 7, DAYS: [0] }, 'days must be from 1 for Sunday to 7 for Saturday'],
  [{ HOUR: 7, DAYS: 'Monday' }, 'days must'],
  [{ HOUR: 7, MESSAGE: 5 }, 'message must be text'],
  [{ HOUR: 7, VIBRATE: 'yes' }, 'vibrate must be true or false'],
])('%j is refused with its cause', async (extras, cause) => {
  const app = await install();
  expect(await app.run(request(extras))).toBeNull();
  expect(app.rig.message).toContain(`No alarm was set: ${cause}`);
  expect(app.alarms()).toEqual([]);
});

test('a request with no time, or to show the alarms, changes nothing and says nothing', async () => {
  const app = await install();
  expect([await app.run(request({})), await app.run(request({ HOUR: 7 }, 'SHOW_ALARMS'))]).toEqual([null, null]);
  expect([app.alarms(), app.rig.message]).toEqual([[], null]);
});

test('an identical alarm that is off is switched on, with its tag and all else as it was', async () => {
  const app = await install();
  await app.run(registerTag(UIDS.A, 'Sink'));
  const id = await app.run(createAlarm({ hour: 7, enabled: false, nfcRequired: true, volume: 100, vibrate: false }));
  expect(await app.run(request({ HOUR: 7 }))).toBe(id);
  expect(app.alarms()).toMatchObject([{ enabled: true, nfcRequired: true, volume: 100, vibrate: false }]);
});

test.each([
  ['silent', { volume: 0 }],
  ['paused', { pausedUntil: '2027-01-20' }],
  ['on a date', { date: '2027-01-20' }],
  ['called something else', { name: 'Gym' }],
])('an alarm that is %s does not stand in for the one asked for', async (_, fields) => {
  const app = await install();
  const other = await app.run(createAlarm({ hour: 7, ...fields }));
  expect(await app.run(request({ HOUR: 7 }))).not.toBe(other);
  expect(app.rig.message).toBe('Rings in 1 h');
});

test('nor does one whose next ring is skipped', async () => {
  const app = await install();
  await app.run(skipNext(await app.run(createAlarm({ hour: 7, days: [1] }))));
  await app.run(request({ HOUR: 7, DAYS: [2] }));
  expect(app.rig.message).toBe('Rings in 1 h');
});

test('no request weakens a tag alarm that is ringing', async () => {
  const app = await install();
  await app.run(registerTag(UIDS.A, 'Sink'));
  await app.run(createAlarm({ hour: 6, minute: 1, nfcRequired: true }));
  await app.rig.wait(70_000);
  const [before] = app.alarms();
  await app.run(request({ HOUR: 6, MINUTES: 1, VIBRATE: false, RINGTONE: 'silent' }));
  await app.run(request({ HOUR: 6, MINUTES: 1 }));
  expect(app.rig.message).toBe('Rings in 1 d');
  expect(app.alarms()[0]).toEqual(before);
  expect(app.rig.status().occurrences).toMatchObject([{ phase: 'ringing', guarded: true }]);
});
