import type { Instant } from './time';

/** One occurrence of an alarm, as the record knows it. */
export interface MorningRef {
  id: string;
  alarmId: string;
  name: string;
  dueAt: Instant;
}

export const DISMISSALS = ['button', 'tag', 'edit', 'early'] as const;
/** `edit`: switched off or moved while it rang or snoozed. `early`: scanned in the hour before. */
export type Dismissal = (typeof DISMISSALS)[number];

export const MISS_REASONS = ['unanswered', 'off', 'blocked', 'clock'] as const;
/** `blocked`: the phone was on, but the app was kept from ringing. `clock`: a clock or zone change jumped over it. */
export type MissReason = (typeof MISS_REASONS)[number];

/** The tone played in place of the user's music, or Alarm was used in place of a muted channel. */
export type Fallback = 'tone' | 'channel';

/** Each morning gets exactly one of these. */
export type Outcome =
  | { kind: 'dismissed'; how: Dismissal }
  | { kind: 'missed'; reason: MissReason }
  | { kind: 'skipped' }
  | { kind: 'deleted' };

export type MorningFact =
  | Outcome
  | { kind: 'rang' }
  | { kind: 'snoozed' }
  | { kind: 'fellBack'; to: Fallback }
  /** The clock came back from a jump, so the morning is still to come and its outcome is void. */
  | { kind: 'retracted'; was: 'missed' | 'skipped' };

export type Fact =
  | (MorningFact & { morning: MorningRef })
  /** A one-time alarm has had its morning, or has it back after a clock jump. Void if the revision has moved on. */
  | { kind: 'finished' | 'rearmed'; alarmId: string; revision: number };

export type Entry = Fact & { seq: number; at: Instant };

export interface Journal {
  id: string;
  /** The number of the newest entry ever made. */
  last: number;
  /** Those that the store has not acknowledged. */
  entries: Entry[];
}
