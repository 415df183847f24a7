import { expect, test } from 'vitest';
import { daily, Driver, only, typesOf, volumesAt } from './testing/Driver';
import { MINUTE, SECOND } from './time';

function ring(settings = {}, readings = {}) {
  const driver = new Driver([daily('work', settings)]);
  driver.readings = readings;
  const effects = driver.at(0);
  if (only('play', effects).length > 0) driver.answer('soundStarted', effects);
  return { driver, effects };
}

const gains = (effects) => only('setGain', effects).map(({ gain }) => gain);
const steps = (effects) => only('setVolume', effects).map(({ channel, step }) => `${channel} ${step}`);

test('a ring takes the wake lock first and gives it up last, and asks for nothing twice', () => {
  const { driver, effects } = ring();
  expect(typesOf(effects)).toEqual(['stayAwake', 'setVolume', 'play', 'vibrate', 'tick', 'notices']);
  expect(driver.at(SECOND)).toEqual([{ type: 'tick', afterMs: SECOND }]);
  expect(driver.reaction).toMatchObject({ state: undefined, lifeline: undefined, statusChanged: false });
  expect(typesOf(driver.tap('dismiss'))).toEqual([
    'silence',
    'vibrate',
    'notices',
    'setVolume',
    'confirm',
    'stayAwake',
  ]);
  expect(typesOf(driver.send({ type: 'confirmed' }))).toEqual([]);
});

test('ticks fall on the seconds of the ring, four times a second under the lock, and on each deadline', () => {
  const wait = (effects) => only('tick', effects)[0].afterMs;
  expect(wait(ring().driver.at(1300))).toBe(700);
  expect(wait(ring({ volumeLocked: true }).driver.at(1300))).toBe(200);
  expect(wait(ring({ volumeLocked: true }, { inCall: true }).driver.at(1300))).toBe(700);

  const { driver } = ring({ speakSeconds: 15 });
  driver.at(15_400);
  expect(wait(driver.at(20 * SECOND))).toBe(400);
  driver.restart(30_600);
  driver.at(33 * SECOND);
  expect(wait(driver.at(10 * MINUTE + 30 * SECOND))).toBe(600);
});

test('any volume above 0 is audible on a phone with seven steps, and none goes under its least', () => {
  const stepFor = (volume, min) => steps(ring({ volume }, { volumes: volumesAt(3, min, 7) }).effects).join();
  expect([stepFor(1, 0), stepFor(0, 0), stepFor(0, 1), stepFor(80, 1)]).toEqual([
    'alarm 1',
    'alarm 0',
    'alarm 1',
    'alarm 6',
  ]);
});

test('an alarm at volume 0 has no gain and does not speak', () => {
  const { effects } = ring({ volume: 0, speakSeconds: 15 });
  expect([only('play', effects)[0].gain, only('speak', effects)]).toEqual([0, []]);
});

test('the lock sets the volume only when it has moved', () => {
  const { driver } = ring({ volumeLocked: true });
  expect(steps(driver.at(250))).toEqual(['alarm 80']);
  driver.readings.volumes = volumesAt(80);
  expect(steps(driver.at(500))).toEqual([]);
});

test('the sound ducks under the voice until that voice ends, or for 5 s', () => {
  const { driver, effects } = ring({ speakSeconds: 15, channel: 'music' });
  const [speech] = only('speak', effects);
  expect(speech).toMatchObject({ text: 'It is 7:00', channel: 'music', gain: 1 });
  expect([only('play', effects)[0].gain, gains(effects)]).toEqual([1, [0.25]]);
  expect(gains(driver.at(SECOND, { type: 'soundEnded', token: speech.token }))).toEqual([]);
  expect(gains(driver.at(2 * SECOND, { type: 'speechEnded', token: speech.token }))).toEqual([1]);

  expect(gains(driver.at(15 * SECOND))).toEqual([0.25]);
  expect(gains(driver.at(19_999, { type: 'speechEnded', token: speech.token }))).toEqual([]);
  expect(gains(driver.at(20 * SECOND))).toEqual([1]);
});

test('a ring that comes back after a kill speaks at its next interval', () => {
  const { driver } = ring({ speakSeconds: 15 });
  driver.kill();
  expect([7, 14, 15].map((seconds) => only('speak', driver.at(seconds * SECOND)).length)).toEqual([0, 0, 1]);
});

test('a channel that is blocked in mid-ring gets its volume back, and the ring stays on Alarm', () => {
  const { driver } = ring({ channel: 'ringtone', speakSeconds: 15 });
  driver.readings.blocked = ['ringtone'];
  const effects = driver.at(SECOND);
  expect(typesOf(effects)).toEqual(['silence', 'setVolume', 'play', 'tick', 'setVolume', 'confirm']);
  expect([steps(effects), driver.facts]).toEqual([
    ['alarm 80', 'ringtone 50'],
    ['rang', 'fellBack'],
  ]);
  driver.readings.blocked = [];
  expect(only('play', driver.at(2 * SECOND))).toEqual([]);
});

test('a volume that a dead process never put back is still the one that the next ring puts back', () => {
  for (const [channel, expected] of [
    ['alarm', ['alarm 80']],
    ['music', ['music 80', 'alarm 50']],
  ] as const) {
    const driver = new Driver([daily('first'), daily('second', { channel }, { minute: 11 })]);
    driver.at(0);
    driver.at(10 * MINUTE);
    driver.kill();
    driver.readings.volumes = volumesAt(80);
    const effects = driver.at(11 * MINUTE);
    expect([steps(effects), only('alert', effects).length]).toEqual([expected, 1]);
    driver.send({ type: 'confirmed' });
    expect(steps(driver.tap('dismiss'))).toEqual([channel === 'alarm' ? 'alarm 50' : 'music 80']);
  }
});

test('a call turns a ring into beeps and vibration, and gives the volume back', () => {
  const { driver } = ring({ vibrate: false, quietWalk: true });
  expect(driver.status.occurrences[0].hushed).toBe(false);
  driver.readings.inCall = true;
  expect(typesOf(driver.at(SECOND))).toEqual(['silence', 'beep', 'vibrate', 'tick', 'notices', 'setVolume', 'confirm']);
  expect(driver.status.occurrences[0]).toMatchObject({ hushed: true, actions: ['snooze', 'dismiss'] });
  expect(typesOf(driver.at(2 * SECOND, { type: 'confirmed' }))).toEqual(['tick']);
});

test('a call is ignored after 30 minutes, and the next call is not', () => {
  const { driver } = ring({}, { inCall: true });
  const hushedAt = (ms, inCall) => {
    driver.readings.inCall = inCall;
    driver.at(ms);
    return driver.status.occurrences[0].hushed;
  };
  expect([hushedAt(30 * MINUTE - 1, true), hushedAt(30 * MINUTE, true), hushedAt(31 * MINUTE, true)]).toEqual([
    true,
    false,
    false,
  ]);
  expect([hushedAt(32 * MINUTE, false), hushedAt(33 * MINUTE, true)]).toEqual([false, true]);
  expect([hushedAt(34 * MINUTE, false), hushedAt(35 * MINUTE, true)]).toEqual([false, true]);
});

test('a quiet walk keeps its 30 s through a change of the clock', () => {
  const { driver } = ring({ quietWalk: true });
  expect(gains(driver.tap('quiet'))).toEqual([0.1]);
  driver.shiftClock(MINUTE);
  expect([gains(driver.at(90 * SECOND - 1)), gains(driver.at(90 * SECOND))]).toEqual([[], [1]]);
});
