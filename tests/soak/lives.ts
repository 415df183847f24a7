import fc from 'fast-check';
import { CHANNELS } from '@/engine/plan';
import { DAY, HOUR, MINUTE, SECOND } from '@/engine/time';

/** A life is one phone: its zone, its alarms, and what happens to it. Everything shrinks towards a quiet night. */

const int = (min: number, max: number) => fc.integer({ min, max });
const one = <Value>(...values: Value[]) => fc.constantFrom(...values);
const weighted = (...choices: [number, fc.Arbitrary<unknown>][]) =>
  fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));
const rarely = (usual: unknown, other: fc.Arbitrary<unknown>) => weighted([4, fc.constant(usual)], [1, other]);
const some = (fields: Record<string, fc.Arbitrary<unknown>>) =>
  fc.oneof(...Object.entries(fields).map(([name, value]) => value.map((chosen) => ({ [name]: chosen }))));

export const FILES = { 'Music/a.mp3': 'ok', 'Music/b.mp3': 'ok', 'Music/bad.mp3': 'corrupt' } as const;

const zone = one(
  'Europe/Berlin',
  'Europe/London',
  'America/New_York',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
  'Pacific/Honolulu',
);
/** A few days before the clocks change in one of those zones. */
const start = fc
  .tuple(
    one('2027-03-24', '2027-10-27', '2027-03-10', '2027-11-03', '2027-03-31', '2027-09-01', '2027-09-29'),
    int(0, 3 * 1440),
  )
  .map(([date, minutes]) => Date.parse(date) + minutes * MINUTE);
const tag = one('A', 'B', 'C');
const alarm = int(0, 7);
/** Days from today. */
const day = rarely(null, int(0, 4));
const span = fc.oneof(int(1, 20 * SECOND), int(MINUTE, 20 * MINUTE), int(HOUR, 30 * HOUR), int(DAY, 4 * DAY));

/** Few times, so that alarms collide with each other, with midnight and with the changing of the clocks. */
const FIELDS = {
  hour: one(7, 7, 7, 2, 1, 0, 23),
  minute: one(0, 0, 1, 5, 30, 59),
  days: weighted([5, one([0, 1, 2, 3, 4, 5, 6])], [2, fc.subarray([0, 1, 2, 3, 4, 5, 6])], [2, one([])]),
  date: rarely(null, day),
  pausedUntil: day,
  enabled: rarely(true, fc.boolean()),
  volume: one(80, 100, 0),
  vibrate: fc.boolean(),
  snoozeMinutes: one(1, 9, 30),
  sound: rarely(
    ['default', null],
    one(['default', 'dawn'], ['track', 'Music/a.mp3'], ['track', 'Music/bad.mp3'], ['folder', 'Music']),
  ),
  tags: weighted([3, one(null)], [2, fc.uniqueArray(tag, { maxLength: 3 })]),
  rampEnabled: fc.boolean(),
  volumeLocked: rarely(false, one(true)),
  speakEnabled: rarely(false, one(true)),
  outputChannel: one(...CHANNELS),
  snoozeLimit: rarely(null, int(0, 2)),
  ringAgain: rarely(0, int(1, 2)),
  stayUpMinutes: rarely(0, one(1, 5, 30)),
  quietWalk: fc.boolean(),
};
const SETTINGS = {
  missedTimeoutMinutes: one(5, 5, 5, 10),
  noticeBefore: fc.boolean(),
  pausedUntil: day,
  awayUntil: day,
};

/** How often each thing happens, and its arguments. happenings.ts says what each does. */
const HAPPENINGS: Record<string, [number, Record<string, fc.Arbitrary<unknown>>?]> = {
  mornings: [14, { count: int(1, 30), seconds: int(0, 2) }],
  approach: [16, { ms: one(0, 500, 2500, -1, -2000, -20 * MINUTE) }],
  wait: [6, { ms: int(1, 12 * SECOND) }],
  sleepOn: [1, { minutes: rarely(6, one(12, 45)) }],
  answer: [4],
  tap: [10, { type: one('snooze', 'snooze', 'dismiss', 'quiet'), which: int(0, 2) }],
  scan: [4, { tag }],
  edit: [6, { alarm, set: some(FIELDS) }],
  switch: [2, { alarm }],
  create: [1, { set: fc.record(FIELDS) }],
  copy: [1, { alarm }],
  swipe: [2, { alarm, undoAfter: weighted([3, int(0, 3999)], [1, one(null)]) }],
  skip: [2, { alarm }],
  unskip: [1, { alarm }],
  test: [1, { alarm }],
  toggleTag: [1, { tag }],
  settings: [2, { set: some(SETTINGS) }],
  open: [2],
  kill: [5],
  killMidway: [6, { after: int(0, 14) }],
  restart: [3, { ms: span }],
  forceStop: [2, { ms: span }],
  doze: [2, { ms: span }],
  wake: [2, { slot: one('ring', 'watchdog', 'notice') }],
  shiftClock: [3, { minutes: fc.oneof(int(-200, 200), int(-3000, 3000)), putRight: fc.boolean() }],
  setZone: [2, { zone }],
  call: [2],
  silentMode: [1],
  setVolume: [2, { channel: one(...CHANNELS), to: int(1, 40) }],
  failWrites: [2, { to: one('plan', 'state', 'database'), steps: int(1, 3) }],
};

const happening = weighted(
  ...Object.entries(HAPPENINGS).map(
    ([name, [weight, fields]]) => [weight, fc.record({ do: fc.constant(name), ...fields })] as never,
  ),
);

export const life = fc.record({
  happenings: fc.array(happening, { maxLength: 120, size: 'max' }),
  zone,
  start,
  settings: fc.record(SETTINGS),
  alarms: fc.array(fc.record(FIELDS), { minLength: 1, maxLength: 6, size: 'max' }),
});
