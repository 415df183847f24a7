import * as z from 'zod/mini';

import { dayOf } from '@/engine/time';

import { toDay, toIsoDate, type IsoDate } from '../../dates';
import { NEW_ALARM } from '../../model';
import type { Backup } from '../backup';
import {
  daysIn,
  optionalFlag,
  optionalNumber,
  optionalText,
  readEntries,
  SOUNDS_DROPPED,
  Translation,
} from './translate';

const MONDAY = 1;
const LISTS = ['Alarms', 'Alarms with specified date'];

/** UTC midnight of a day, or 0 for none. */
const pauseDay = z.nullish(z.number().check(z.lte(Date.UTC(9999, 0))));

const entrySchema = z.object({
  label: optionalText,
  hour: z.number(),
  minutes: z.number(),
  daysOfWeek: z.int(),
  enabled: z.boolean(),
  vibrate: optionalFlag,
  snoozeDuration: optionalNumber,
  crescendoDuration: optionalNumber,
  year: optionalNumber,
  month: optionalNumber,
  day: optionalNumber,
  pauseStartDate: pauseDay,
  pauseEndDate: pauseDay,
  flash: optionalFlag,
  deleteAfterUse: optionalFlag,
});
type Entry = z.infer<typeof entrySchema>;

const entriesIn = (json: Record<string, unknown>): unknown[] =>
  LISTS.flatMap((list) => (Array.isArray(json[list]) ? json[list] : []));

export function isBlackyHawky(json: Record<string, unknown>): boolean {
  if (LISTS.every((list) => Array.isArray(json[list]))) return true;
  return entriesIn(json).some((entry) => 'daysOfWeek' in Object(entry));
}

export function readBlackyHawky(json: Record<string, unknown>, today: IsoDate): Backup {
  const { sound, damaged } = readEntries(entriesIn(json), entrySchema);
  return {
    source: 'BlackyHawky Clock',
    alarms: sound.map((entry) => translate(entry, today)),
    tags: [],
    dropped: [
      ...damaged,
      SOUNDS_DROPPED,
      `Volumes, which are on another scale. Imported alarms ring at ${NEW_ALARM.volume}.`,
      'That app’s own settings, and its rules for an alarm that nobody answers.',
    ],
    pastDateMeansOnce: true,
  };
}

function translate(entry: Entry, today: IsoDate): Translation {
  const { label, hour, minutes, enabled, vibrate, snoozeDuration, crescendoDuration, year } = entry;
  const alarm = new Translation({ name: label, hour, minute: minutes, enabled, vibrate });
  alarm.set({ days: daysIn(entry.daysOfWeek, MONDAY) });
  if (year && alarm.fields.days.length === 0) alarm.ringOn(year, (entry.month ?? NaN) + 1, entry.day ?? NaN);

  if (snoozeDuration && snoozeDuration < 0) alarm.set({ snoozeLimit: 0 });
  else alarm.setNumber('snoozeMinutes', snoozeDuration);
  if (crescendoDuration && crescendoDuration > 0) {
    alarm.set({ rampEnabled: true });
    alarm.setNumber('rampSeconds', crescendoDuration);
  }

  translatePause(entry, today, alarm);
  if (entry.flash) alarm.changes.push('It does not use the flashlight.');
  if (entry.deleteAfterUse) alarm.changes.push('It stays in the list after it has rung.');
  return alarm;
}

/** Theirs has a first and a last day. Ours starts at once, and names the first day after it. */
function translatePause({ pauseStartDate, pauseEndDate }: Entry, today: IsoDate, alarm: Translation): void {
  if (!pauseStartDate || !pauseEndDate || dayOf(pauseEndDate) < toDay(today)) return;
  if (dayOf(pauseStartDate) <= toDay(today)) alarm.set({ pausedUntil: toIsoDate(dayOf(pauseEndDate) + 1) });
  else alarm.changes.push('It rings through the pause that was planned for it.');
}
