import { expect, test } from 'vitest';

import { HOUR, MINUTE } from '@/engine/time';
import { toDay } from '@/store/dates';

import { averageMinutes, figuresByDay, minutesToDismiss, totalSnoozes } from './days';
import { outcomeText, weekText } from './words';

const tokyo = () => 9 * HOUR;
const today = toDay('2027-01-11');

function morning(due, minutes, fields = {}) {
  const dueAt = Date.parse(`${due}+09:00`);
  const ended = { outcome: 'dismissed', cause: 'button', endedAt: dueAt + minutes * MINUTE };
  return { dueAt, rangAt: dueAt, snoozes: 0, ...ended, ...fields };
}

test('A day shows its slowest dismissal and all of its snoozes, on the local date', () => {
  const mornings = [
    morning('2027-01-11T06:00', 18, { snoozes: 2 }),
    morning('2027-01-11T07:00', 9, { snoozes: 1 }),
    morning('2027-01-10T23:59', 10, { outcome: 'missed', cause: 'unanswered' }),
    morning('2027-01-09T00:00', 0),
    morning('2027-01-08T23:59', 50),
    morning('2027-01-12T00:00', 50),
  ];
  const days = figuresByDay(mornings, today, 3, tokyo);
  expect(days).toEqual([
    { day: today - 2, minutes: 0, snoozes: 0, missed: false },
    { day: today - 1, minutes: null, snoozes: 0, missed: true },
    { day: today, minutes: 18, snoozes: 3, missed: false },
  ]);
  expect([averageMinutes(days), totalSnoozes(days)]).toEqual([9, 3]);
  expect(weekText(days)).toBe('9 min to dismiss on average, 3 snoozes, 1 day with a miss');
});

test('A morning that never rang has no time to dismiss, and a clock set back gives none below zero', () => {
  expect(minutesToDismiss(morning('2027-01-11T06:00', -30, { rangAt: null, cause: 'early' }))).toBeNull();
  expect(minutesToDismiss(morning('2027-01-11T06:00', -60))).toBe(0);
});

test.each([
  [{ outcome: null, cause: null }, 'Under way'],
  [{ cause: 'tag' }, 'Dismissed with the tag after 4\u00A0min'],
  [{ outcome: 'missed', cause: 'blocked' }, 'Missed. The phone kept it from ringing'],
  [{ outcome: 'missed', cause: 'tag' }, 'Missed'],
  [{ outcome: 'skipped', cause: null }, 'Skipped'],
])('A morning with %o reads "%s"', (fields, text) => {
  expect(outcomeText(morning('2027-01-11T06:00', 4, fields))).toBe(text);
});
