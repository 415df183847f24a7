import * as z from 'zod/mini';

import { DISMISSALS, MISS_REASONS } from '@/engine/journal';
import { CHANNELS, DEFAULT_SETTINGS, DEFAULT_TIMEOUT_MINUTES, SOUND_TYPES } from '@/engine/plan';

import { lengthOf } from './text';

export const LIMITS = { alarms: 1000, tags: 100, name: 40, route: 5 } as const;

/** The least and the most of each number that a user sets. Controls, checks and imports all read these. */
export const RANGES = {
  hour: [0, 23],
  minute: [0, 59],
  volume: [0, 100],
  snoozeMinutes: [1, 30],
  rampSeconds: [15, 600],
  speakIntervalSeconds: [15, 600],
  snoozeLimit: [0, 10],
  ringAgain: [0, 5],
  stayUpMinutes: [0, 30],
  missedTimeoutMinutes: [5, 60],
} as const;

function whole([least, most]: readonly [number, number]): z.ZodMiniNumberFormat {
  const error = `must be a whole number from ${least} to ${most}`;
  return z.int(error).check(z.gte(least, error), z.lte(most, error));
}

const id = z.string().check(z.minLength(1));
const count = z.int().check(z.gte(0));
const name = z.string().check(z.refine((text) => lengthOf(text) <= LIMITS.name, `is over ${LIMITS.name} characters`));
const date = z.nullable(z.iso.date('must be a date such as 2027-03-07'));
const INSTANT = 'must be milliseconds since 1970, before the year 9999';
const instant = z.number().check(z.gte(0, INSTANT), z.lt(Date.UTC(9999, 0), INSTANT));
const color = z.string().check(z.regex(/^#[0-9a-f]{6}$/i, 'must be a colour such as #FF6B1A'));

/** What the user sets on an alarm. */
export const alarmFieldsSchema = z.object({
  name,
  hour: whole(RANGES.hour),
  minute: whole(RANGES.minute),
  days: z.array(whole([0, 6])),
  date,
  pausedUntil: date,
  enabled: z.boolean(),
  volume: whole(RANGES.volume),
  vibrate: z.boolean(),
  snoozeMinutes: whole(RANGES.snoozeMinutes),
  soundType: z.enum(SOUND_TYPES),
  soundRef: z.nullable(z.string()),
  /** The title of the track or folder, for the card. */
  soundLabel: z.nullable(z.string()),
  nfcRequired: z.boolean(),
  /** Null is any registered tag. */
  nfcTagId: z.nullable(id),
  /** Two or more tags to scan in order, in place of `nfcTagId`; or none. */
  tagRoute: z.array(id).check(z.maxLength(LIMITS.route, `can hold ${LIMITS.route} tags at most`)),
  rampEnabled: z.boolean(),
  rampSeconds: whole(RANGES.rampSeconds),
  volumeLocked: z.boolean(),
  speakEnabled: z.boolean(),
  speakIntervalSeconds: whole(RANGES.speakIntervalSeconds),
  outputChannel: z.enum(CHANNELS),
  /** Null is no limit. */
  snoozeLimit: z.nullable(whole(RANGES.snoozeLimit)),
  ringAgain: whole(RANGES.ringAgain),
  /** 0 is no stay-up check. */
  stayUpMinutes: whole(RANGES.stayUpMinutes),
  quietWalk: z.boolean(),
});
export type AlarmFields = z.infer<typeof alarmFieldsSchema>;

/** The next ring and the end of a snooze are not stored here: the engine owns them, and reports them in its status. */
export const alarmSchema = z.extend(alarmFieldsSchema, {
  id,
  createdAt: z.number(),
  sortOrder: z.int(),
  revision: count,
  /** Swiped away, with Undo still on offer. */
  pendingDelete: z.boolean(),
  /** The tone had to play in place of its music last time. */
  soundFailed: z.boolean(),
  /** Why an import left it switched off, until the user changes its schedule or switches it on. */
  importNote: z.nullable(z.string()),
});
export type Alarm = z.infer<typeof alarmSchema>;

export const tagSchema = z.object({
  id,
  tagUid: z.string().check(z.regex(/^[0-9A-F]+$/, 'must be upper-case hex')),
  label: name,
  createdAt: z.number(),
});
export type NfcTag = z.infer<typeof tagSchema>;

export const settingsSchema = z.object({
  themeColor: color,
  nameColor: color,
  daysColor: color,
  timeColor: color,
  ampmColor: color,
  altRingScreen: z.boolean(),
  missedTimeoutMinutes: whole(RANGES.missedTimeoutMinutes),
  /** The first day on which alarms ring again. */
  pausedUntil: date,
  /** The first day on which tags are needed again. */
  awayUntil: date,
  /** In the hour before each alarm, a quiet notice offers Skip, and the alarm's tag ends that morning. */
  noticeBefore: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const statsSchema = z.object({
  dismissed: count,
  snoozed: count,
  missed: count,
  created: count,
  deleted: count,
  since: instant,
});
export type Stats = z.infer<typeof statsSchema>;

export const morningSchema = z.object({
  id,
  alarmId: z.string(),
  name: z.string(),
  dueAt: instant,
  rangAt: z.nullable(instant),
  snoozes: count,
  /** Null while the morning is under way. */
  outcome: z.nullable(z.enum(['dismissed', 'missed', 'skipped', 'deleted'])),
  /** How it was dismissed, or why it was missed. */
  cause: z.nullable(z.enum([...DISMISSALS, ...MISS_REASONS])),
  endedAt: z.nullable(instant),
  fellBackToTone: z.boolean(),
  fellBackToAlarmChannel: z.boolean(),
});
export type Morning = z.infer<typeof morningSchema>;

/** A new alarm, but for its time. */
export const NEW_ALARM: Omit<AlarmFields, 'hour' | 'minute'> = {
  name: '',
  days: [],
  date: null,
  pausedUntil: null,
  enabled: true,
  volume: DEFAULT_SETTINGS.volume,
  vibrate: DEFAULT_SETTINGS.vibrate,
  snoozeMinutes: DEFAULT_SETTINGS.snoozeMinutes,
  soundType: 'default',
  soundRef: null,
  soundLabel: null,
  nfcRequired: false,
  nfcTagId: null,
  tagRoute: [],
  rampEnabled: false,
  rampSeconds: 60,
  volumeLocked: false,
  speakEnabled: false,
  speakIntervalSeconds: 30,
  outputChannel: 'alarm',
  snoozeLimit: null,
  ringAgain: 0,
  stayUpMinutes: 0,
  quietWalk: false,
};

export const DEFAULT_APPEARANCE = {
  themeColor: '#FF6B1A',
  nameColor: '#F4F2EC',
  daysColor: '#F4F2EC',
  timeColor: '#F4F2EC',
  ampmColor: '#ABAEB4',
} as const;

export const NEW_SETTINGS: Settings = {
  ...DEFAULT_APPEARANCE,
  altRingScreen: false,
  missedTimeoutMinutes: DEFAULT_TIMEOUT_MINUTES,
  pausedUntil: null,
  awayUntil: null,
  noticeBefore: false,
};

export function zeroStats(since: number): Stats {
  return { dismissed: 0, snoozed: 0, missed: 0, created: 0, deleted: 0, since };
}

/** What is wrong with a value, as "volume must be a whole number from 0 to 100", or null if nothing is. */
export function faultIn(schema: z.ZodMiniType, value: unknown): string | null {
  const issue = schema.safeParse(value).error?.issues[0];
  if (!issue) return null;
  return `${issue.path.join('.')} ${issue.message === 'Invalid input' ? 'is missing or not valid' : issue.message}`.trim();
}
