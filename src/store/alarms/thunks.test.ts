import { expect, test } from 'vitest';
import { SECOND } from '@/engine/time';
import { Rig } from '../../../tests/support/rig';
import { copyName } from './rules';
import { selectAlarms } from './selectors';
import { copyAlarm, createAlarm, deleteAlarm, editAlarm, undoDelete } from './thunks';

const names = (store) => selectAlarms(store.getState()).map(({ name }) => name);

test.each([
  ['2027-01-11T06:00:00+01:00', 'Europe/Berlin', 7],
  ['2027-01-11T23:59:59+01:00', 'Europe/Berlin', 0],
  ['2027-01-11T06:40:00+05:30', 'Asia/Kolkata', 7],
  ['2027-03-28T01:30:00+01:00', 'Europe/Berlin', 3],
])('at %s in %s a new alarm is on, at the next whole hour', async (now, zone, hour) => {
  const store = await new Rig({ time: Date.parse(now), conditions: { zone } }).open();
  store.dispatch(createAlarm());
  expect(selectAlarms(store.getState())).toMatchObject([{ hour, minute: 0, enabled: true }]);
});

test('a copy is off and directly below its original, also after a restart', async () => {
  const rig = new Rig();
  const store = await rig.open();
  const first = store.dispatch(createAlarm({ name: 'a' }));
  store.dispatch(createAlarm({ name: 'b' }));
  store.dispatch(copyAlarm(store.dispatch(copyAlarm(first))));
  await rig.wait(0);
  expect(rig.message).toBe('Alarm is off');
  rig.phone.kill();
  const reopened = await rig.open();
  expect(names(reopened)).toEqual(['a', 'a (copy)', 'a (copy) (copy)', 'b']);
  expect(reopened.getState().stats.created).toBe(4);
});

test("a copy's name fits 40 characters, and is never cut inside an emoji", () => {
  expect(copyName('')).toBe('(copy)');
  expect(copyName('x'.repeat(40))).toBe(`${'x'.repeat(33)} (copy)`);
  for (const emoji of ['👩‍👩‍👧', '🇩🇪', '👍🏽', '❤️']) {
    expect(copyName(`${'x'.repeat(32)}${emoji}`)).toBe(`${'x'.repeat(32)} (copy)`);
  }
});

test('each deletion has its own four seconds, and swiping again starts them afresh', async () => {
  const rig = new Rig();
  const store = await rig.open();
  const [a, b] = ['a', 'b'].map((name) => store.dispatch(createAlarm({ name })));
  store.dispatch(deleteAlarm(a));
  store.dispatch(deleteAlarm(b));
  await rig.wait(2 * SECOND);
  store.dispatch(undoDelete(b));
  await rig.wait(SECOND);
  store.dispatch(deleteAlarm(b));
  await rig.wait(3 * SECOND);
  store.dispatch(undoDelete(a));
  store.dispatch(undoDelete(b));
  expect([names(store), store.getState().stats.deleted]).toEqual([['b'], 1]);
});

test('a value out of range is refused by name, and nothing changes', async () => {
  const rig = new Rig();
  const store = await rig.open();
  const id = store.dispatch(createAlarm());
  expect(store.dispatch(editAlarm(id, { name: 'x', snoozeMinutes: 31 }))).toBe(false);
  expect(rig.message).toBe('Not saved: snoozeMinutes must be a whole number from 1 to 30');
  expect(names(store)).toEqual(['']);
});

test('the alarm after the thousandth is refused', async () => {
  const rig = new Rig();
  const store = await rig.open();
  const ids = Array.from({ length: 1000 }, () => store.dispatch(createAlarm()));
  expect([store.dispatch(createAlarm()), store.dispatch(copyAlarm(ids[0]))]).toEqual([null, null]);
  expect(rig.message).toContain('1,000 alarms at most');
});

test('the toast promises no ring while exact alarms are refused', async () => {
  const rig = new Rig({ conditions: { exactAlarms: false } });
  (await rig.open()).dispatch(createAlarm());
  await rig.wait(0);
  expect(rig.message).toContain('cannot ring');
});
