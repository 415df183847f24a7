import type { Dismissal } from '@/engine/journal';
import type { Instant } from '@/engine/time';
import { MISS_TEXT } from '@/engine/words';
import type { Morning } from '@/store/model';

import { averageMinutes, minutesToDismiss, totalSnoozes, type DayFigures } from './days';

const OUTCOME_TEXT = { dismissed: 'Dismissed', missed: 'Missed', skipped: 'Skipped', deleted: 'Alarm deleted' };

const DISMISSAL_TEXT: Record<Dismissal, string> = {
  button: 'Dismissed',
  tag: 'Dismissed with the tag',
  edit: 'Switched off or moved',
  early: 'Dismissed early with the tag',
};

const snoozesText = (count: number): string => (count === 1 ? '1 snooze' : `${count} snoozes`);

/** How a morning ended, and for a miss, why. */
export function outcomeText(morning: Morning): string {
  const { outcome, cause } = morning;
  if (outcome === null) return 'Under way';
  if (outcome === 'missed' && cause !== null && cause in MISS_TEXT) {
    return `Missed. ${MISS_TEXT[cause as keyof typeof MISS_TEXT]}`;
  }
  const how = outcome === 'dismissed' && cause !== null && cause in DISMISSAL_TEXT;
  const text = how ? DISMISSAL_TEXT[cause as Dismissal] : OUTCOME_TEXT[outcome];
  const minutes = minutesToDismiss(morning);
  return minutes ? `${text} after ${minutes}\u00A0min` : text;
}

export function ringText({ rangAt, snoozes }: Morning, timeOf: (instant: Instant) => string): string {
  const rang = rangAt === null ? 'Did not ring' : `Rang at ${timeOf(rangAt)}`;
  return snoozes === 0 ? rang : `${rang} · ${snoozesText(snoozes)}`;
}

export function fallbackTexts({ fellBackToTone, fellBackToAlarmChannel }: Morning): string[] {
  return [
    ...(fellBackToTone ? ['The tone played in place of your music'] : []),
    ...(fellBackToAlarmChannel ? ['Its channel was muted, so it used Alarm'] : []),
  ];
}

/** What a week of the chart shows, for whoever cannot see it. */
export function weekText(days: DayFigures[]): string {
  const average = averageMinutes(days);
  const missed = days.filter((day) => day.missed).length;
  return [
    average === null ? 'no ring dismissed' : `${average} min to dismiss on average`,
    snoozesText(totalSnoozes(days)),
    ...(missed === 0 ? [] : [missed === 1 ? '1 day with a miss' : `${missed} days with a miss`]),
  ].join(', ');
}
