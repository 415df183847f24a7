import { nextRing } from '@/engine/nextRing';
import type { Schedule } from '@/engine/plan';

import { toDay, type IsoDate } from '../dates';
import { LIMITS, type Alarm, type AlarmFields } from '../model';
import type { Clock } from '../ports';
import { fitLine } from '../text';

const COPY = ' (copy)';

export function makeAlarm(fields: AlarmFields, place: Pick<Alarm, 'id' | 'createdAt' | 'sortOrder'>): Alarm {
  return { ...fields, ...place, revision: 0, pendingDelete: false, soundFailed: false, importNote: null };
}

export function copyName(name: string): string {
  return (fitLine(name, LIMITS.name - COPY.length) + COPY).trim();
}

export function scheduleOf(alarm: AlarmFields, pausedUntil: IsoDate | null): Schedule {
  const { hour, minute, days, date } = alarm;
  return {
    hour,
    minute,
    days,
    date: date === null ? null : toDay(date),
    pausedUntil: pausedUntil ? toDay(pausedUntil) : null,
  };
}

/** The tags that an alarm names. None means any. */
export function tagsOf({ tagRoute, nfcTagId }: AlarmFields): string[] {
  if (tagRoute.length > 0) return tagRoute;
  return nfcTagId === null ? [] : [nfcTagId];
}

/** The fields that name these tags: any, one, or a route. */
export function withTags(ids: string[]): Pick<AlarmFields, 'nfcTagId' | 'tagRoute'> {
  return { nfcTagId: ids[0] ?? null, tagRoute: ids.length > 1 ? ids : [] };
}

/** How an alarm has to change when these are the only tags left, or null if it need not. */
export function changeForTags(alarm: AlarmFields, left: string[]): Partial<AlarmFields> | null {
  const named = tagsOf(alarm);
  const kept = named.filter((id) => left.includes(id));
  const nfcRequired = alarm.nfcRequired && left.length > 0;
  return kept.length === named.length && nfcRequired === alarm.nfcRequired ? null : { ...withTags(kept), nfcRequired };
}

/** An alarm after an edit, with all that the edit implies. */
export function applyEdit(alarm: Alarm, change: Partial<AlarmFields>, clock: Clock): Alarm {
  const next = { ...alarm, ...change };
  next.name = fitLine(next.name, LIMITS.name);
  next.days = change.date ? [] : [...new Set(next.days)].sort();
  if (next.days.length > 0) next.date = null;

  if (change.tagRoute?.length) Object.assign(next, withTags([...new Set(change.tagRoute)]));
  else if (change.nfcTagId !== undefined) next.tagRoute = [];
  if (next.soundType !== alarm.soundType || next.soundRef !== alarm.soundRef) next.soundFailed = false;

  const moved = next.hour !== alarm.hour || next.minute !== alarm.minute;
  const dated = next.date !== null && next.date !== alarm.date;
  if (moved || dated) next.enabled = change.enabled ?? true;

  const rescheduled = moved || next.date !== alarm.date || next.days.join() !== alarm.days.join();
  if (!rescheduled && next.enabled === alarm.enabled) return next;
  // On a date that has gone by it would be on and never ring, so it rings at the next such time instead.
  if (next.enabled && !nextRing(scheduleOf(next, null), clock.now(), clock.offsetAt)) next.date = null;
  return { ...next, revision: alarm.revision + 1, importNote: null };
}
