import { expect, it } from 'vitest';
import { clockFace, typedHour, typedMinute } from './clockFace';

it.each([
  [0, false, '12:05 AM'],
  [12, false, '12:05 PM'],
  [18, false, '6:05 PM'],
  [6, true, '06:05'],
])('shows five past hour %i, with 24 hours %s, as %s', (hour, hour24, text) => {
  expect(clockFace({ hour, minute: 5 }, hour24).text).toBe(text);
});

it('keeps a typed hour in the same half of the day on a 12-hour clock', () => {
  expect([typedHour('7', 18, false), typedHour('12', 6, false), typedHour('12', 18, false)]).toEqual([19, 0, 12]);
});

it('takes a typed hour as it stands when it names its half of the day', () => {
  expect([typedHour('18', 6, false), typedHour('0', 18, false), typedHour('7', 18, true)]).toEqual([18, 0, 7]);
});

it('refuses what is not an hour or a minute', () => {
  for (const text of ['', '24', '-1', '1.', ' 1']) expect(typedHour(text, 6, true)).toBeNull();
  expect([typedMinute('59'), typedMinute('60')]).toEqual([59, null]);
});
