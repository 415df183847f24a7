import { dayOf, MINUTE, type Day, type OffsetAt } from '@/engine/time';
import type { Morning } from '@/store/model';

/** One column of the chart. */
export interface DayFigures {
  day: Day;
  /** From first ring to dismissal, for the alarm that took longest. Null if none rang and was dismissed. */
  minutes: number | null;
  snoozes: number;
  missed: boolean;
}

/** Null for a morning that did not ring, or was not dismissed. A clock set back meanwhile gives 0. */
export function minutesToDismiss({ outcome, rangAt, endedAt }: Morning): number | null {
  if (outcome !== 'dismissed' || rangAt === null || endedAt === null) return null;
  return Math.max(0, Math.round((endedAt - rangAt) / MINUTE));
}

/** The `count` local days up to `last`, oldest first. */
export function figuresByDay(mornings: Morning[], last: Day, count: number, offsetAt: OffsetAt): DayFigures[] {
  const first = last - count + 1;
  const days = Array.from({ length: count }, (_, index): DayFigures => {
    return { day: first + index, minutes: null, snoozes: 0, missed: false };
  });
  for (const morning of mornings) {
    const figures = days[dayOf(morning.dueAt + offsetAt(morning.dueAt)) - first];
    if (!figures) continue;
    const minutes = minutesToDismiss(morning);
    if (minutes !== null) figures.minutes = Math.max(minutes, figures.minutes ?? 0);
    figures.snoozes += morning.snoozes;
    figures.missed ||= morning.outcome === 'missed';
  }
  return days;
}

/** Over the days that have a figure, to the nearest minute. */
export function averageMinutes(days: DayFigures[]): number | null {
  const known = days.flatMap(({ minutes }) => minutes ?? []);
  return known.length === 0 ? null : Math.round(known.reduce((sum, minutes) => sum + minutes) / known.length);
}

export function totalSnoozes(days: DayFigures[]): number {
  return days.reduce((sum, { snoozes }) => sum + snoozes, 0);
}
