import type { Instant } from '@/engine/time';

import type { AlarmFields, Morning, Settings, Stats } from '../model';

/** Also the most that an archive may unpack to. */
export const MOST_BYTES = 20 * 1024 * 1024;

/** What a file holds, in this app's terms, whichever app wrote it. Only our own files bring ids and dates of creation. */
export interface Backup {
  /** The app that wrote it. */
  source: string;
  alarms: IncomingAlarm[];
  tags: IncomingTag[];
  /** What the file holds that has no place here. */
  dropped: string[];
  pastDateMeansOnce?: boolean;
  own?: { settings: Settings; stats: Stats; mornings: Morning[] };
}

export interface IncomingAlarm {
  id?: string;
  createdAt?: Instant;
  /** They name tags by the file's own keys. */
  fields: AlarmFields;
  importNote: string | null;
  /** How it differs from the alarm in the file. */
  changes: string[];
}

export interface IncomingTag {
  key: string;
  id?: string;
  createdAt?: Instant;
  tagUid: string;
  label: string;
}

/** A file that cannot be imported. Its message is for the user. */
export class Refusal extends Error {}

export const EMPTY = 'This file is empty';
export const TOO_LARGE = 'This file is too large: a backup holds 20 MB at most, also when unpacked';
export const CUT_OFF = 'This file is cut off or damaged. Export it again.';
export const FOREIGN = 'This is not a backup from NFC Alarm Clock, Fossify Clock or BlackyHawky Clock';

/** "1 alarm" or "1,000 alarms". */
export function counted(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

/** "a", "a and b" or "a, b and c". */
export function listed(parts: string[]): string {
  return parts.length < 2 ? parts.join('') : `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`;
}
