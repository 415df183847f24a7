import * as z from 'zod/mini';

import { formatSpan } from '@/engine/words';

import type { IsoDate } from '../../dates';
import { faultIn, LIMITS, NEW_ALARM, RANGES, type AlarmFields } from '../../model';
import { fitLine, lengthOf } from '../../text';
import { counted, Refusal, type IncomingAlarm } from '../backup';

/** What the readers of other apps' backups share. */

export const optionalNumber = z.nullish(z.number());
export const optionalText = z.nullish(z.string());
export const optionalFlag = z.nullish(z.boolean());

export const SOUNDS_DROPPED = 'Sounds. Imported alarms play the default tone.';

const seconds = (value: number): string => (value % 60 === 0 ? formatSpan(value * 1000) : `${value} s`);

/** How the preview speaks of each number that may have to be brought into range. */
const WORDS = {
  volume: ['The volume', String],
  snoozeMinutes: ['The snooze', (minutes: number) => `${minutes} min`],
  snoozeLimit: ['The snooze limit', String],
  rampSeconds: ['The time to full volume', seconds],
  speakIntervalSeconds: ['The interval of the spoken time', seconds],
} as const;

const clamp = (value: number, [least, most]: readonly [number, number]): number =>
  Math.min(most, Math.max(least, Math.round(value)));

/** One alarm on its way in. It starts as a new alarm, and keeps a note of each value that could not be taken as it was. */
export class Translation implements IncomingAlarm {
  readonly fields: AlarmFields;
  readonly changes: string[] = [];
  importNote: string | null = null;

  constructor(from: {
    name?: string | null;
    hour: number;
    minute: number;
    enabled: boolean;
    vibrate?: boolean | null;
  }) {
    const line = (from.name ?? '').normalize().replace(/\s+/g, ' ').trim();
    const hour = clamp(from.hour, RANGES.hour);
    const minute = clamp(from.minute, RANGES.minute);
    const vibrate = from.vibrate ?? NEW_ALARM.vibrate;
    this.fields = { ...NEW_ALARM, name: fitLine(line, LIMITS.name), hour, minute, enabled: from.enabled, vibrate };
    if (lengthOf(line) > LIMITS.name) this.changes.push(`The name is cut to ${LIMITS.name} characters.`);
    if (hour !== from.hour || minute !== from.minute) this.switchOff('Its time was not a time of day.');
  }

  set(fields: Partial<AlarmFields>): void {
    Object.assign(this.fields, fields);
  }

  setNumber(field: keyof typeof WORDS, value: number | null | undefined): void {
    if (value === null || value === undefined) return;
    const fitted = clamp(value, RANGES[field]);
    const [subject, format] = WORDS[field];
    this.fields[field] = fitted;
    if (fitted === value) return;
    this.changes.push(`${subject} becomes ${format(fitted)}, from ${format(Math.round(value * 100) / 100)}.`);
  }

  ringOn(year: number, month: number, day: number): void {
    const date: IsoDate = `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
    if (z.iso.date().safeParse(date).success) this.set({ date, days: [] });
    else this.switchOff('Its date was not a real date.');
  }

  /** For a schedule that cannot be expressed here: ringing at other times than it used to would be worse. */
  switchOff(reason: string): void {
    this.fields.enabled = false;
    this.importNote = reason;
    this.changes.push(`${reason} It arrives switched off.`);
  }
}

/** The days in a mask whose lowest bit is `firstDay`. 0 is Sunday. */
export function daysIn(mask: number, firstDay: number): number[] {
  return mask <= 0 ? [] : [0, 1, 2, 3, 4, 5, 6].filter((day) => mask & (1 << ((day - firstDay + 7) % 7)));
}

/** One damaged entry is named and passed over, and does not block the others. */
export function readEntries<Entry>(
  entries: unknown[],
  schema: z.ZodMiniType<Entry>,
): { sound: Entry[]; damaged: string[] } {
  if (entries.length > LIMITS.alarms) {
    throw new Refusal(`This backup is too large: the list holds ${counted(LIMITS.alarms, 'alarm')} at most`);
  }
  const sound: Entry[] = [];
  const damaged: string[] = [];
  entries.forEach((entry, index) => {
    const { data } = schema.safeParse(entry);
    if (data) sound.push(data);
    else damaged.push(`Alarm ${index + 1} of the file, which is damaged: ${faultIn(schema, entry)}.`);
  });
  if (sound.length === 0 && entries.length > 0) {
    throw new Refusal(`No alarm in this backup can be read: ${faultIn(schema, entries[0])}`);
  }
  return { sound, damaged };
}
