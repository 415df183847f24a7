import * as z from 'zod/mini';

import { counted, type Backup } from '../backup';
import { daysIn, optionalFlag, optionalText, readEntries, SOUNDS_DROPPED, Translation } from './translate';

const MONDAY = 1;

const entrySchema = z.object({
  label: optionalText,
  timeInMinutes: z.number(),
  days: z.int(),
  isEnabled: z.boolean(),
  vibrate: optionalFlag,
});

type File = { alarms: unknown[]; timers?: unknown };

export function isFossify(json: Record<string, unknown>): json is File {
  const { alarms, timers } = json;
  if (!Array.isArray(alarms)) return false;
  return alarms.length === 0 ? Array.isArray(timers) : alarms.some((alarm) => 'timeInMinutes' in Object(alarm));
}

export function readFossify({ alarms, timers }: File): Backup {
  const { sound, damaged } = readEntries(alarms, entrySchema);
  const dropped = [...damaged, SOUNDS_DROPPED];
  if (Array.isArray(timers) && timers.length > 0) dropped.push(`${counted(timers.length, 'timer')}.`);
  return { source: 'Fossify Clock', alarms: sound.map(translate), tags: [], dropped };
}

function translate({ label, timeInMinutes, days, isEnabled, vibrate }: z.infer<typeof entrySchema>): Translation {
  const time = { hour: Math.floor(timeInMinutes / 60), minute: timeInMinutes % 60 };
  const alarm = new Translation({ name: label, ...time, enabled: isEnabled, vibrate });
  alarm.set({ days: daysIn(days, MONDAY) });
  return alarm;
}
