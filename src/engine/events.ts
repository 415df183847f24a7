import type { Channel, Plan } from './plan';
import type { Health } from './readiness';
import type { Instant } from './time';

export interface SystemVolume {
  step: number;
  min: number;
  max: number;
}

/** What a host reads off its device for every event. */
export interface Readings {
  now: Instant;
  /** Milliseconds since boot, sleep included. Setting the clock does not move it. */
  uptime: number;
  /** Changes at each restart, and only then. */
  bootId: string;
  /** The time zone's name. The engine only looks at whether it changed. */
  zone: string;
  /** A random integer from 0 to 2³¹ − 1. */
  seed: number;
  hour24: boolean;
  /** False while the host cannot make sound, as in a boot receiver. The engine then arms a wake-up for now. */
  mayRing: boolean;
  inCall: boolean;
  volumes: Record<Channel, SystemVolume>;
  /** Channels that cannot be heard: silent mode, Do Not Disturb, audio focus refused. */
  blocked: Channel[];
}

/** What the user can ask of an occurrence. It is named, so that a double tap cannot end the next one. */
export type OccurrenceAction = { type: 'snooze' | 'dismiss' | 'quiet'; occurrenceId: string };

export type UserEvent =
  | OccurrenceAction
  /** `at` is the ring that the user saw, so that a stale tap cannot skip a later one. */
  | { type: 'skip'; alarmId: string; at: Instant }
  | { type: 'unskip'; alarmId: string }
  | { type: 'test'; alarmId: string };

export type HostEvent =
  /** An armed slot fired, or a boot, update, app start, or change of clock, zone or permission. The readings tell which. */
  | { type: 'woke' }
  | { type: 'tick' }
  /** Answers `confirm`, after the effects before it were carried out. */
  | { type: 'confirmed' }
  | { type: 'tag'; uid: string }
  | { type: 'soundStarted'; token: number }
  | { type: 'soundEnded'; token: number }
  | { type: 'soundFailed'; token: number }
  /** Empty when the folder is gone or out of reach. */
  | { type: 'folderListed'; token: number; tracks: string[] }
  /** The voice finished or failed. */
  | { type: 'speechEnded'; token: number }
  | { type: 'inspected'; health: Health };

export type StoreEvent = { type: 'plan'; plan: Plan } | { type: 'acknowledge'; journalId: string; folded: number };

export type EngineEvent = UserEvent | HostEvent | StoreEvent;
