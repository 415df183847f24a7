import { DAY, MINUTE } from '@/engine/time';

import { WEEKDAYS } from '../simulated/list';
import type { Opening } from '../simulated/phone';

const LAST_MONDAY = Date.parse('2027-01-11T06:30:00+01:00');

/** Snoozes on each of 29 mornings, oldest first: a sleeper who gets better once the tag is in the bathroom. */
const SNOOZES = [3, 4, 2, 3, 4, 1, 2, 3, 2, 4, 3, 2, 0, 1, 2, 1, 2, 1, 1, 1, 0, 1, 0, 1, 0, 0, 1, 0, 1];
const MISSED_ON = 3;

const mornings = SNOOZES.map((snoozes, day) => {
  const weekend = day % 7 >= 5;
  const dueAt = LAST_MONDAY - (SNOOZES.length - 1 - day) * DAY + (weekend ? 120 * MINUTE : 0);
  const ending =
    day === MISSED_ON
      ? ({ outcome: 'missed', cause: 'unanswered' } as const)
      : ({ outcome: 'dismissed', cause: weekend ? 'button' : 'tag' } as const);
  const endedAt = dueAt + (9 * snoozes + 2 + (day % 3)) * MINUTE;
  return { name: weekend ? 'Weekend' : 'Work', dueAt, endedAt, snoozes, ...ending };
});

/** A month of use, at bedtime on a Monday. */
export const SLEEPER: Opening = {
  start: '2027-01-11T23:18:00+01:00',
  tags: { A: 'Bathroom', B: 'Coffee machine' },
  alarms: [
    {
      time: '06:30',
      name: 'Work',
      days: WEEKDAYS,
      nfcRequired: true,
      nfcTagId: 'A',
      rampEnabled: true,
      volumeLocked: true,
      snoozeLimit: 2,
    },
    { time: '08:30', name: 'Weekend', days: [0, 6], volume: 55 },
    { time: '04:45', name: 'Flight to Lisbon', date: '2027-01-22', volume: 100 },
  ],
  mornings,
  stats: {
    dismissed: mornings.length - 1,
    snoozed: SNOOZES.reduce((sum, snoozes) => sum + snoozes),
    missed: 1,
    created: 5,
    deleted: 2,
    since: LAST_MONDAY - SNOOZES.length * DAY,
  },
};
