import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE, weekdayOf } from './time';
import { formatSpan, formatTime, silenceLabel, spokenTime, titleOf } from './words';

const TIMES = [5 * MINUTE, 6 * HOUR + 42 * MINUTE, 10 * HOUR, 12 * HOUR, 23 * HOUR + 59 * MINUTE];

test('a time is written in the 24 or the 12 hour form', () => {
  expect(TIMES.map((time) => formatTime(time, true))).toEqual(['00:05', '06:42', '10:00', '12:00', '23:59']);
  expect(TIMES.map((time) => formatTime(time, false)).join()).toBe('12:05 AM,6:42 AM,10:00 AM,12:00 PM,11:59 PM');
});

test('a time is spoken with no leading zero', () => {
  const spoken = (hour24) => TIMES.map((time) => spokenTime(time, hour24).replace('It is ', '')).join();
  expect([spoken(true), spoken(false)]).toEqual(['0:05,6:42,10:00,12:00,23:59', '12:05,6:42,10:00,12:00,11:59']);
});

test('a span rounds up to the minute, drops its zero parts and counts days', () => {
  const spans = [0, 11 * MINUTE + 1, 7 * HOUR - 1, 7 * HOUR + 12 * MINUTE, 2 * DAY + 5 * MINUTE];
  expect(spans.map(formatSpan)).toEqual(['1 min', '12 min', '7 h', '7 h 12 min', '2 d 5 min']);
});

test('an alarm at volume 0 says what is left of it', () => {
  expect(silenceLabel({ volume: 1, vibrate: false })).toBeNull();
  expect(silenceLabel({ volume: 0, vibrate: true })).toBe('Vibrate only');
  expect(silenceLabel({ volume: 0, vibrate: false })).toBe('Silent');
});

test('an alarm with a blank name is called Alarm', () => {
  expect([' ', ' Gym '].map(titleOf)).toEqual(['Alarm', 'Gym']);
});

test('weekdays are right on a clock that has fallen back before 1970', () => {
  expect([-5, -4, 0].map(weekdayOf)).toEqual([6, 0, 4]);
});
