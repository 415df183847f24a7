import type { Day, Instant } from './time';

export const PLAN_FORMAT = 1;

export const CHANNELS = ['alarm', 'call', 'music', 'notification', 'ringtone'] as const;
export type Channel = (typeof CHANNELS)[number];

/** The bundled tones, gentle to harsh. */
export const TONES = ['dawn', 'chimes', 'pulse', 'bells', 'siren'] as const;
export type Tone = (typeof TONES)[number];
export const DEFAULT_TONE: Tone = 'pulse';

export const SOUND_TYPES = ['default', 'track', 'folder'] as const;

export interface Sound {
  soundType: (typeof SOUND_TYPES)[number];
  /** A tone's name (null for the default one), or the host's reference to a track or a folder. */
  soundRef: string | null;
}

export interface Schedule {
  hour: number;
  minute: number;
  /** 0 is Sunday. None means one-time. */
  days: number[];
  /** Set only on a one-time alarm. */
  date: Day | null;
  /** The first day on which it may ring again. */
  pausedUntil: Day | null;
}

/** How an alarm rings. An occurrence freezes a copy. For each number below but the volume, 0 means off. */
export interface RingSettings extends Sound {
  name: string;
  volume: number;
  vibrate: boolean;
  channel: Channel;
  volumeLocked: boolean;
  rampSeconds: number;
  speakSeconds: number;
  snoozeMinutes: number;
  /** Null is no limit; 0 is no snooze. */
  snoozeLimit: number | null;
  ringAgain: number;
  stayUpMinutes: number;
  quietWalk: boolean;
  /** Any registered tag, or the ids of the tags to scan in order (none when no tag is needed). */
  tags: 'any' | string[];
}

export interface PlannedAlarm extends Schedule {
  id: string;
  /** Goes up whenever the user switches the alarm or changes its time, days or date. */
  revision: number;
  enabled: boolean;
  /** Swiped away, with Undo still on offer. */
  held: boolean;
  settings: RingSettings;
}

export interface PlannedTag {
  id: string;
  uid: string;
  label: string;
}

/** What the user wants, derived by the store. */
export interface Plan {
  format: typeof PLAN_FORMAT;
  /** Differs for each plan. The status repeats it once the plan is accepted. */
  stamp: string;
  madeAt: Instant;
  /** The journal, and how much of it, the store had folded in when it made this plan. */
  journalId: string;
  folded: number;
  /** In list order. */
  alarms: PlannedAlarm[];
  tags: PlannedTag[];
  timeoutMinutes: number;
  /** The first day on which tags are needed again. */
  awayUntil: Day | null;
  noticeBefore: boolean;
}

export const DEFAULT_TIMEOUT_MINUTES = 10;

/** A new alarm's settings, and those of a ring whose plan is lost. */
export const DEFAULT_SETTINGS: RingSettings = {
  name: '',
  volume: 80,
  vibrate: true,
  soundType: 'default',
  soundRef: null,
  channel: 'alarm',
  volumeLocked: false,
  rampSeconds: 0,
  speakSeconds: 0,
  snoozeMinutes: 9,
  snoozeLimit: null,
  ringAgain: 0,
  stayUpMinutes: 0,
  quietWalk: false,
  tags: [],
};

export function toneOf(sound: Sound): Tone {
  return TONES.find((tone) => sound.soundType === 'default' && tone === sound.soundRef) ?? DEFAULT_TONE;
}
