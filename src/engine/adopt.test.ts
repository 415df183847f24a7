import { expect, test } from 'vitest';
import { daily, Driver, DUE, only } from './testing/Driver';
import { DAY, HOUR, MINUTE } from './time';

const phases = (driver) => driver.status.occurrences.map(({ name, phase }) => `${name} ${phase}`);

test('no plan frees a morning that needs a tag', () => {
  const changed = (rest) => [daily('work', {}, rest)];
  for (const alarms of [
    [],
    changed({ revision: 1, enabled: false }),
    changed({ revision: 1, hour: 8 }),
    changed({ held: true }),
  ]) {
    const driver = new Driver([daily('work', { tags: 'any' })]);
    driver.at(0);
    driver.push(alarms);
    expect([phases(driver), driver.facts]).toEqual([['work ringing'], []]);
  }
});

test('a date that has gone by is finished at once, and one that is to come waits', () => {
  const today = Math.floor(DUE / DAY);
  const driver = new Driver([today - 1, today].map((date) => daily(`${date - today}`, {}, { days: [], date })));
  expect(driver.status.journal.entries).toMatchObject([{ kind: 'finished', alarmId: '-1' }]);
});

test('a one-time alarm finishes while another is still under way', () => {
  const driver = new Driver([daily('once', {}, { days: [] }), daily('work')]);
  driver.at(0);
  driver.tap('dismiss');
  expect(driver.facts).toEqual(['rang', 'dismissed', 'finished', 'rang']);
});

test('an edit brings back a morning that was skipped or ended early, once the clock is before it', () => {
  const driver = new Driver([daily('work', { tags: 'any' })], { noticeBefore: true });
  driver.at(-MINUTE, { type: 'tag', uid: '04A1B2C3D4E5F6' });
  driver.shiftClock(-MINUTE);
  expect(driver.status.next.work).toBe(DUE + DAY);
  driver.push([daily('work', {}, { revision: 2 })]);
  expect(driver.status.next.work).toBe(DUE);

  driver.send({ type: 'skip', alarmId: 'work', at: DUE });
  driver.at(MINUTE);
  driver.shiftClock(-HOUR);
  expect(driver.status.next.work).toBe(DUE + DAY);
  driver.push([daily('work', {}, { revision: 4 })]);
  expect(driver.status.next.work).toBe(DUE);
});

test('a swiped alarm has no next ring', () => {
  expect(new Driver([daily('work', {}, { held: true })]).status.next).toEqual({});
});

test('mornings of one minute keep the order of the list, whichever fell due in the engine first', () => {
  const alarms = (held) => [daily('loud'), daily('second', {}, { held }), daily('third')];
  const driver = new Driver(alarms(true));
  driver.at(0);
  driver.push(alarms(false));
  expect(phases(driver)).toEqual(['loud ringing', 'second queued', 'third queued']);
});

test('a snooze keeps the progress along a route, and offers no quiet walk; nothing ends the rest before a check', () => {
  const tags = ['1A', '2B'].map((uid) => ({ id: uid, uid, label: uid }));
  const driver = new Driver([daily('work', { tags: ['1A', '2B'], quietWalk: true })], { tags });
  expect(only('notices', driver.at(0))[0].notices[0].actions[0].label).toBe('Snooze 9 min');
  driver.send({ type: 'tag', uid: '1A' });
  driver.tap('snooze');
  expect(driver.status.occurrences[0].actions).toEqual([]);
  driver.at(9 * MINUTE);
  expect(driver.status.occurrences).toMatchObject([{ phase: 'ringing', scanned: 1 }]);

  const plain = new Driver([daily('work', { stayUpMinutes: 5 })]);
  plain.at(0);
  plain.tap('dismiss');
  expect(plain.status.occurrences).toMatchObject([{ phase: 'resting', actions: [] }]);
});

test('a jump to the very minute rings, and taking it back withdraws no outcome', () => {
  const driver = new Driver([daily('work')]);
  driver.shiftClock(2 * HOUR);
  driver.tap('dismiss');
  driver.shiftClock(-HOUR);
  expect([driver.facts, driver.status.next.work]).toEqual([['rang', 'dismissed'], DUE]);
});

test('a miss is taken back once, however often the clock moves afterwards', () => {
  const driver = new Driver([daily('work')]);
  for (const hours of [8, -8, -1]) driver.shiftClock(hours * HOUR);
  expect(driver.facts).toEqual(['missed', 'retracted']);
});

test('an alarm that was already overdue is as late after a change of the clock as before it', () => {
  const driver = new Driver([daily('work')]);
  driver.now = DUE + 5 * MINUTE;
  driver.shiftClock(5 * HOUR);
  expect([phases(driver), driver.facts]).toEqual([['work ringing'], ['rang']]);
});
