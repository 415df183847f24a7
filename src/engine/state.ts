import type { Alert, Feedback, SetVolume, Slot } from './effects';
import type { Readings } from './events';
import type { Fallback, Journal, MorningRef } from './journal';
import type { Channel, RingSettings, Tone } from './plan';
import type { Day, Instant, LocalTime } from './time';

export const STATE_FORMAT = 1;

/** A moment at which an alarm is to ring. */
export interface RingTime {
  at: Instant;
  local: LocalTime;
}

/** Keeps an alarm from ringing for a local time that it has already dealt with. */
export interface Guard {
  local: LocalTime;
  until: Instant;
  /** Only the guard of a real ring outlasts an edit. */
  rang: boolean;
}

/** A morning that a clock jump passed, kept in case the clock comes back. */
export interface Jumped {
  local: LocalTime;
  morning: MorningRef;
  was: 'missed' | 'skipped' | 'rang';
}

/** Where one alarm stands in its schedule. */
export interface Cursor {
  revision: number;
  pausedUntil: Day | null;
  /** False once switched off or finished. A one-time alarm stays on, with no next ring, until its morning ends. */
  on: boolean;
  next: RingTime | null;
  skip?: LocalTime;
  guards: Guard[];
  jumped?: Jumped[];
  /** For each time that the clock was set back, oldest first: the ring that was next, and what the clock showed. */
  displaced?: { local: LocalTime; from: LocalTime }[];
}

export interface TagStep {
  /** Null when any registered tag will do. */
  label: string | null;
  uids: string[];
}

/**
 * `waiting` is the pause before a test or before ringing again; `resting` is the pause between a dismissal and its
 * stay-up check; `checking` is the minute that the check allows.
 */
export type Phase = 'queued' | 'ringing' | 'snoozed' | 'waiting' | 'resting' | 'checking';

/** A morning from the moment it falls due until it ends, with everything about it frozen at the start. */
export interface Occurrence {
  morning: MorningRef;
  settings: RingSettings;
  /** The tags to scan, in order. */
  route: TagStep[];
  timeoutMs: number;
  /** The alarm's minute of the day, and its place in the list. */
  minuteOfDay: number;
  order: number;
  test: boolean;

  phase: Phase;
  /** When the phase began, and when it runs out. */
  since: Instant;
  until: Instant;
  /** Out of the way while its alarm awaits Undo. */
  held: boolean;
  /** Whether the ring in hand has made a sound yet. */
  sounded: boolean;
  call: 'none' | 'hushed' | 'ignored';
  /** Null until this ring has used its quiet walk. */
  quietUntil: Instant | null;
  rings: number;
  snoozes: number;
  retries: number;
  scanned: number;
  /** Its outcome is in the journal already. */
  counted: boolean;
  fallbacks: Fallback[];
}

export interface UpcomingRing extends RingTime {
  alarmId: string;
  name: string;
  needsTag: boolean;
}

/** All that must survive the process. Plain JSON, never changed in place. */
export interface State {
  format: typeof STATE_FORMAT;
  planStamp: string | null;
  /** `bootAt` moves only when the clock is set. `seenAt` is the time of the last change to this state. */
  clock: { bootId: string; bootAt: Instant; zone: string; offset: number; seenAt: Instant };
  cursors: Record<string, Cursor>;
  /** The earliest of the cursors' next rings, so that a tick need not look at any of them. */
  dueAt: Instant | null;
  upcoming: UpcomingRing[];
  occurrences: Occurrence[];
  mornings: number;
  journal: Journal;
  /** The system volume to put back when the sound stops. */
  borrowed: { channel: Channel; step: number } | null;
  /** Effects that must happen even if the process dies just after this state is saved. */
  owed: (SetVolume | Alert)[];
  /** The ring for which the evening's readiness check has run. */
  inspectedFor: Instant | null;
}

export interface Playback {
  token: number;
  /** The shuffled tracks still believed good, with the one in hand first. */
  tracks: string[];
  /** Set once a tone, and not the user's music, is in hand. */
  tone: Tone | null;
  /** The uptime by which something must be playing. Null while it is. */
  deadline: number | null;
  startedAt: number;
}

export interface Sounding {
  /** Changes with each fresh ring. */
  key: string;
  channel: Channel;
  gain: number;
  playback: Playback;
  /** The number of the last announcement, and the one being spoken. */
  announced: number;
  speech: { token: number; deadline: number } | null;
}

/** What this process has told its host so far. It is never saved: a new process starts blank and tells it all again. */
export interface Live {
  slots: Partial<Record<Slot, Instant | null>>;
  sounding: Sounding | 'beeping' | null;
  awake: boolean;
  vibrating: boolean;
  notices: string | null;
  reader: boolean | null;
  tokens: number;
  feedback: (Feedback & { serial: number }) | null;
  /** The uptime of the last scan that was accepted. */
  scannedAt: number | null;
}

export const BLANK_LIVE: Live = {
  slots: {},
  sounding: null,
  awake: false,
  vibrating: false,
  notices: null,
  reader: null,
  tokens: 0,
  feedback: null,
  scannedAt: null,
};

export function newState({ now, uptime, bootId, zone, seed }: Readings, offset: number): State {
  return {
    format: STATE_FORMAT,
    planStamp: null,
    clock: { bootId, bootAt: now - uptime, zone, offset, seenAt: now },
    cursors: {},
    dueAt: null,
    upcoming: [],
    occurrences: [],
    mornings: 0,
    journal: { id: `${now.toString(36)}${seed.toString(36)}`, last: 0, entries: [] },
    borrowed: null,
    owed: [],
    inspectedFor: null,
  };
}
