import { expect, test } from 'vitest';
import { armed, daily, Driver, DUE, only, UID } from './testing/Driver';
import { DAY, HOUR, MINUTE, SECOND } from './time';

const notices = (effects) => only('notices', effects)[0]?.notices;
const reader = (effects) => only('reader', effects)[0]?.on;

test('a screen is told all that it shows of a ring', () => {
  const driver = new Driver([daily('work', { tags: ['door'], snoozeLimit: 3, ringAgain: 2, snoozeMinutes: 1 })]);
  driver.at(0);
  driver.at(10 * MINUTE);
  expect(driver.reaction.lifeline!.rings[0]).toBe(DUE + 11 * MINUTE);
  driver.at(11 * MINUTE);
  expect(driver.status.occurrences).toMatchObject([
    {
      phase: 'ringing',
      guarded: true,
      route: ['Door'],
      actions: ['snooze'],
      snoozesLeft: 3,
      retriesLeft: 1,
      test: false,
    },
  ]);
});

test('a snooze is the next ring unless a scheduled one comes first, and a test never is', () => {
  const alarms = [daily('work'), daily('once', {}, { days: [] }), daily('off', {}, { enabled: false })];
  const driver = new Driver(alarms);
  driver.at(0);
  driver.tap('snooze');
  driver.tap('snooze');
  driver.send({ type: 'test', alarmId: 'off' });
  expect(driver.status.next).toStrictEqual({ work: DUE + 9 * MINUTE, once: DUE + 9 * MINUTE });
  expect(driver.status.afterSnooze).toStrictEqual({ work: DUE + DAY });
  driver.shiftClock(DAY - 5 * MINUTE);
  expect([driver.status.next.work, driver.status.afterSnooze]).toEqual([DUE + DAY, {}]);
});

test('a skip names its ring, and is shown until it is undone', () => {
  const driver = new Driver([daily('work'), daily('off', {}, { enabled: false })]);
  const changes = (event) => (driver.send(event), driver.reaction.statusChanged);
  for (const alarmId of ['work', 'off', 'gone']) {
    expect([changes({ type: 'skip', alarmId, at: DUE - DAY }), changes({ type: 'unskip', alarmId })]).toEqual([
      false,
      false,
    ]);
  }
  expect([1, 2].map(() => changes({ type: 'skip', alarmId: 'work', at: DUE }))).toEqual([true, false]);
  expect([driver.status.skipped, driver.status.next]).toEqual([{ work: DUE }, { work: DUE + DAY }]);
  driver.send({ type: 'unskip', alarmId: 'work' });
  expect([driver.status.skipped, driver.status.next]).toEqual([{}, { work: DUE }]);
});

test('the notice before an alarm is armed an hour ahead, and shows the first alarm alone', () => {
  const driver = new Driver();
  expect(armed(driver.push([daily('work', { tags: 'any' }), daily('other')], { noticeBefore: true })).notice).toBe(
    -HOUR,
  );
  expect(driver.at(-HOUR - 1, { type: 'woke' })).toHaveLength(3);
  const effects = driver.at(-HOUR, { type: 'woke' });
  const actions = [{ label: 'Skip', event: { type: 'skip', alarmId: 'work', at: DUE } }];
  expect(notices(effects)).toEqual([
    { id: 'upcoming:work', kind: 'upcoming', title: 'work', text: 'Rings at 07:00', needsTag: true, actions },
  ]);
  expect([reader(effects), armed(effects).notice]).toEqual([true, null]);
});

test('a notice says what a morning waits for, and tags are read only while one can take them', () => {
  const driver = new Driver([daily('work', { tags: ['door'], stayUpMinutes: 5 })]);
  const shown = (effects) => [
    notices(effects).map(({ kind, text, needsTag }) => [kind, text, needsTag]),
    reader(effects),
  ];
  expect(shown(driver.at(0))).toEqual([[['ringing', 'Scan your tag to dismiss: Door', true]], true]);
  expect(shown(driver.tap('snooze'))).toEqual([
    [['snoozed', 'Snoozed until 07:09. Scan your tag to dismiss: Door', true]],
    undefined,
  ]);
  expect(shown(driver.send({ type: 'tag', uid: UID }))).toEqual([[], false]);
  expect(shown(driver.at(5 * MINUTE))).toEqual([
    [['check', 'Scan your tag to show that you are up: Door', true]],
    true,
  ]);
});

test('a test says when it rings, replaces the test before it, and is refused for an alarm that is gone', () => {
  const driver = new Driver([daily('a'), daily('b', { ringAgain: 2 }), daily('swiped', {}, { held: true })]);
  driver.send({ type: 'test', alarmId: 'a' });
  const effects = driver.send({ type: 'test', alarmId: 'b' });
  expect(notices(effects)).toMatchObject([{ title: 'Test: b', text: 'Rings at 05:00', needsTag: false }]);
  for (const alarmId of ['swiped', 'gone']) driver.send({ type: 'test', alarmId });
  expect(driver.status.occurrences).toMatchObject([{ name: 'b', retriesLeft: 0, until: driver.now + 10 * SECOND }]);
});

test('there are ten notices at most, with the ring first', () => {
  const driver = new Driver(Array.from({ length: 12 }, (_, index) => daily(`${index}`)));
  driver.at(0);
  for (let count = 0; count < 10; count++) driver.tap('snooze');
  expect(
    notices(driver.tap('snooze'))
      .map(({ title }) => title)
      .join(),
  ).toBe('11,0,1,2,3,4,5,6,7,8');
});

test('each scan is answered, and a repeat can be told from the one before', () => {
  const tags = ['1A', '2B'].map((uid) => ({ id: uid, uid, label: uid }));
  const driver = new Driver([daily('work', { tags: ['1A', 'deleted', '2B'] })], { tags });
  expect(driver.send({ type: 'tag', uid: '1A' })).toEqual([]);
  driver.at(0);
  const answers = ['2B', '2B', '1A', '1A', 'FF', '2B'].map((uid) => {
    const [{ kind }] = only('feedback', driver.send({ type: 'tag', uid }));
    expect(driver.reaction.statusChanged).toBe(true);
    return `${driver.status.feedback!.serial} ${kind}`;
  });
  expect(answers).toEqual(['1 wrongTag', '2 wrongTag', '3 nextTag', '4 nextTag', '5 wrongTag', '6 accepted']);
  expect(driver.status.feedback!.text).toBe('Alarm dismissed');
});

test('an early scan ends the first alarm that takes the tag, and the next only a minute later', () => {
  const tags = ['1A', '2B'].map((uid) => ({ id: uid, uid, label: uid }));
  const alarms = [daily('first', { tags: ['1A'] }), daily('route', { tags: ['1A', '2B'] }, { minute: 5, days: [] })];
  const driver = new Driver(alarms, { tags, noticeBefore: true });
  const scanAt = (ms, uid) =>
    only('feedback', driver.at(ms, { type: 'tag', uid })).map(({ kind, text }) => `${kind}: ${text}`);
  expect(scanAt(-30 * MINUTE, 'FF')).toEqual(['wrongTag: Not the right tag']);
  expect(scanAt(-30 * MINUTE, '2B')).toEqual(['accepted: The 07:05 alarm is dismissed']);
  expect(driver.facts).toEqual(['dismissed', 'finished']);
  expect(scanAt(-29 * MINUTE - 1, '1A')).toEqual([]);
  expect(scanAt(-29 * MINUTE, '1A')).toEqual(['accepted: The 07:00 alarm is dismissed']);
});

test('tags are not read in the hour before an alarm that needs none, or while another morning is under way', () => {
  const plain = new Driver([daily('work')], { noticeBefore: true });
  expect(reader(plain.at(-HOUR, { type: 'woke' }))).toBeUndefined();
  const driver = new Driver([daily('work'), daily('tag', { tags: 'any' }, { minute: 30 })], { noticeBefore: true });
  driver.at(0);
  expect(only('feedback', driver.send({ type: 'tag', uid: UID }))).toEqual([]);
});
