import { expect, test } from 'vitest';
import { openSession } from './session';
import { armed, daily, Driver, DUE, only } from './testing/Driver';
import { DAY, HOUR, MINUTE, SECOND } from './time';

const phases = (driver) => driver.status.occurrences.map(({ name, phase }) => `${name} ${phase}`);

test('there is no status before the first event', () => {
  expect(openSession(null, null, () => 0).status()).toBeNull();
});

test('a repeated wake-up arms the slots again and writes nothing', () => {
  const driver = new Driver([daily('work')]);
  expect(armed(driver.send({ type: 'woke' }))).toEqual({ ring: 0, watchdog: 7 * SECOND, notice: null });
  expect(driver.reaction).toMatchObject({
    plan: undefined,
    state: undefined,
    lifeline: undefined,
    statusChanged: false,
  });
  driver.kill();
  driver.send({ type: 'woke' });
  expect(driver.reaction).toMatchObject({ state: undefined, lifeline: { ringing: false }, statusChanged: true });
});

test('the lifeline holds the next seven rings and any snooze, in order', () => {
  const driver = new Driver([daily('late', {}, { minute: 5 }), daily('work')]);
  driver.at(0);
  expect(driver.reaction.lifeline!.ringing).toBe(true);
  driver.tap('snooze');
  const days = [1, 2, 3].flatMap((day) => [day * DAY, day * DAY + 5 * MINUTE]);
  expect(driver.reaction.lifeline).toEqual({
    ringing: false,
    rings: [5 * MINUTE, 9 * MINUTE, ...days].map((ms) => DUE + ms),
  });
});

test('of many alarms the earliest seven are kept, and those of one minute stay in list order', () => {
  const minutes = [9, 8, 7, 6, 5, 4, 3, 2, 1, 1, 10];
  const driver = new Driver(minutes.map((minute, index) => daily(`${index}`, {}, { minute })));
  expect(driver.reaction.lifeline!.rings).toEqual([1, 1, 2, 3, 4, 5, 6].map((minute) => DUE + minute * MINUTE));
  expect(driver.status.upcoming).toMatchObject({ alarmId: '8', needsTag: false });
});

test('a lost or damaged state is rebuilt from the plan, in time for a ring that is due', () => {
  for (const state of [undefined, '{"format":1,', '{"format":99}', 'null']) {
    const driver = new Driver([daily('work'), daily('earlier', {}, { hour: 6 })]);
    const { id } = driver.status.journal;
    driver.disk.state = state;
    driver.kill();
    driver.at(SECOND);
    expect([phases(driver), driver.facts]).toEqual([['work ringing'], ['rang']]);
    expect(driver.status.journal.id).not.toBe(id);
  }
});

test('a rebuilt state does not ring an alarm that was set just after its time', () => {
  const driver = new Driver();
  driver.at(MINUTE);
  driver.push([daily('work')]);
  driver.disk.state = undefined;
  driver.kill();
  expect(armed(driver.at(2 * MINUTE)).ring).toBe(DAY);
});

test('with the plan lost, the remembered rings still sound, and the next plan does not repeat them', () => {
  const alarms = [
    daily('work', { volume: 30 }),
    daily('earlier', {}, { hour: 6, minute: 50 }),
    daily('later', {}, { hour: 8 }),
  ];
  const driver = new Driver(alarms);
  driver.disk.plan = 'damaged';
  driver.kill();
  const effects = driver.at(0);
  expect([phases(driver), only('setVolume', effects)[0].step, armed(effects).ring]).toEqual([
    ['work ringing'],
    80,
    HOUR,
  ]);
  driver.tap('dismiss');
  driver.at(HOUR);
  expect(phases(driver)).toEqual(['later ringing']);
  driver.tap('dismiss');
  expect(armed(driver.at(15 * HOUR, { type: 'woke' })).ring).toBe(DAY - 10 * MINUTE);
  driver.push(alarms);
  expect([phases(driver), driver.facts, driver.status.next.work]).toEqual([[], [], DUE + DAY]);
  expect(armed(driver.at(9 * DAY)).ring).toBe(9 * DAY + HOUR);
});

test('a plan is refused if it is of another format or journal, lacks an entry, or is in force already', () => {
  for (const header of [{ format: 2 }, { journalId: 'other' }, { folded: 0 }, { stamp: 'plan 1' }]) {
    const driver = new Driver([daily('work')]);
    driver.at(0);
    driver.push([], header as never);
    expect([driver.status.planStamp, phases(driver), driver.reaction.plan]).toEqual([
      'plan 1',
      ['work ringing'],
      undefined,
    ]);
  }
});

test('entries stay in the journal until they are acknowledged, and numbers that the store has seen are not reused', () => {
  const driver = new Driver([daily('work')]);
  driver.at(0);
  driver.tap('snooze');
  const acknowledge = (folded, journalId = driver.status.journal.id) => {
    driver.send({ type: 'acknowledge', journalId, folded });
    return [driver.facts, driver.status.journal.last, driver.reaction.state !== undefined];
  };
  expect(acknowledge(2, 'other')).toEqual([['rang', 'snoozed'], 2, false]);
  expect(acknowledge(1)).toEqual([['snoozed'], 2, true]);
  expect(acknowledge(2)).toEqual([[], 2, true]);
  expect(acknowledge(2)).toEqual([[], 2, false]);
  expect(acknowledge(5)).toEqual([[], 5, true]);
});

test('the watchdog stays 5 to 7 s ahead of a ring, and of a notification that is owed', () => {
  const driver = new Driver([daily('work')]);
  expect([0, 1999, 2000].map((ms) => armed(driver.at(ms)).watchdog)).toEqual([undefined, undefined, 9 * SECOND]);
  const effects = driver.at(10 * MINUTE);
  expect(armed(effects).watchdog).toBe(10 * MINUTE + 7 * SECOND);
  expect(only('alert', effects)).toMatchObject([{ id: 'missed:work', kind: 'missed' }]);
  driver.kill();
  expect(only('alert', driver.send({ type: 'woke' }))).toHaveLength(1);
  expect(armed(driver.send({ type: 'confirmed' })).watchdog).toBe(DAY + 7 * SECOND);
  expect(armed(driver.push([]))).toEqual({ ring: null, watchdog: null, notice: null });
});

test('a host that may not ring yet is woken at once, and the ring starts when it sounds', () => {
  const driver = new Driver([daily('work')]);
  driver.readings.mayRing = false;
  const effects = driver.at(SECOND);
  expect([armed(effects).ring, only('play', effects), driver.facts]).toEqual([SECOND, [], []]);
  driver.readings.mayRing = true;
  driver.at(5 * SECOND);
  expect([driver.facts, driver.status.occurrences[0].until]).toEqual([['rang'], DUE + 10 * MINUTE + 5 * SECOND]);
});

test('clocks that drift apart by less than 2 s have not been set', () => {
  const writes = (ms) => {
    const driver = new Driver([daily('work')]);
    driver.shiftClock(ms);
    return driver.reaction.state !== undefined;
  };
  expect([1999, -1999, 2000, -2000].map(writes)).toEqual([false, false, true, true]);
});
