import { expect, test } from 'vitest';
import { findProblems, PROBLEMS, type Health } from './readiness';
import { armed, daily, Driver, only } from './testing/Driver';
import { DAY, HOUR, MINUTE } from './time';

const WELL: Health = {
  exactAlarms: true,
  notifications: true,
  fullScreen: true,
  backgroundAllowed: true,
  alarmsAudible: true,
  batteryPercent: 16,
  charging: false,
  nfc: 'on',
  soundReadable: true,
};

test('each fault of the phone is one problem, in words that name it', () => {
  const said = (health) =>
    findProblems({ ...WELL, ...health }, { volume: 1, needsTag: true }).map((key) => PROBLEMS[key]);
  expect(said({})).toEqual([]);
  for (const [health, words] of [
    [{ exactAlarms: false }, 'nothing will ring'],
    [{ alarmsAudible: false }, 'Do Not Disturb'],
    [{ backgroundAllowed: false }, 'Battery restrictions'],
    [{ batteryPercent: 15 }, 'battery is low'],
    [{ notifications: false }, 'Notifications are off'],
    [{ fullScreen: false }, 'lock screen'],
    [{ nfc: 'off' }, 'NFC is off'],
    [{ soundReadable: false }, 'cannot be read'],
  ] as const) {
    expect(said(health)).toEqual([expect.stringContaining(words)]);
  }
});

test('the check runs once, from 21:00 until 03:00, on the sound of the next alarm', () => {
  const sound = { soundType: 'track', soundRef: 'a.mp3' };
  const checksAt = (...times: number[]) => {
    const driver = new Driver([daily('work', sound, { days: [2] })]);
    return times.map((ms) => only('inspect', driver.at(ms, { type: 'woke' })));
  };
  expect(checksAt(14 * HOUR - 1, 14 * HOUR, 15 * HOUR)).toEqual([[], [{ type: 'inspect', sound }], []]);
  expect(checksAt(20 * HOUR - 1)[0]).toHaveLength(1);
  expect(checksAt(20 * HOUR)).toEqual([[]]);
});

test('an alarm at 21:00 is checked the evening before, and one at 21:01 a minute before', () => {
  const noticeFor = (minute) => armed(new Driver().push([daily('late', {}, { hour: 21, minute, days: [2] })])).notice;
  expect([noticeFor(0), noticeFor(1)]).toEqual([14 * HOUR, DAY + 14 * HOUR]);
});

test('a problem is posted for the next alarm, and not once there is none', () => {
  const driver = new Driver([daily('work')]);
  const inspected = { type: 'inspected', health: { ...WELL, fullScreen: false } } as const;
  expect(only('alert', driver.at(-90 * MINUTE, inspected))).toEqual([
    { type: 'alert', id: 'problem', kind: 'problem', title: 'Check your 07:00 alarm', text: `${PROBLEMS.fullScreen}.` },
  ]);
  driver.push([]);
  expect(driver.send(inspected)).toEqual([]);
});
