import { createAction } from '@reduxjs/toolkit';

import type { Entry } from '@/engine/journal';
import type { Status } from '@/engine/status';
import type { Instant } from '@/engine/time';

import type { Alarm, Morning, NfcTag, Settings, Stats } from './model';

/** Things that happen to more than one slice. */

/** How far the engine's journal has been folded in. */
export interface Folded {
  journalId: string;
  seq: number;
}

export interface Stored {
  alarms: Alarm[];
  tags: NfcTag[];
  settings: Settings;
  stats: Stats;
  folded: Folded;
}

export const loaded = createAction<Stored>('loaded');

/** `entries` are those of the journal that are new to the store. There are none until it has loaded. */
export const statusReceived = createAction<{ status: Status; entries: Entry[]; now: Instant }>('statusReceived');

export const tagDeleted = createAction<{ id: string; remaining: string[] }>('tagDeleted');

/** `alarms` and `tags` are additions; `settings` and `stats`, if present, take the place of the ones in force. */
export const imported = createAction<{
  alarms: Alarm[];
  tags: NfcTag[];
  mornings: Morning[];
  settings?: Settings;
  stats?: Stats;
}>('imported');
