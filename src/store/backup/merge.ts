import type { imported } from '../actions';
import { dateAt } from '../dates';
import type { NfcTag } from '../model';
import type { Platform } from '../ports';
import type { RootState } from '../state';
import { selectTags } from '../tags/slice';
import { counted, type Backup } from './backup';
import { mergeAlarms, type Arrival } from './mergeAlarms';
import { mergeSettings, mergeStats } from './mergeRecords';
import { mergeTags } from './mergeTags';

/** What an import does, for the user to read. */
export interface Outline {
  arrivals: Arrival[];
  tags: NfcTag[];
  /** What changes here, besides the additions. */
  changed: string[];
  dropped: string[];
}

/** What a backup would add to a state. It changes nothing itself, and throws a `Refusal` if there is no room. */
export function mergeBackup(
  backup: Backup,
  state: RootState,
  platform: Platform,
): { outline: Outline; additions: ReturnType<typeof imported>['payload'] } {
  const { own } = backup;
  const tags = mergeTags(backup.tags, selectTags(state), platform);
  const arrivals = mergeAlarms(backup, state, tags, platform);
  const settings = own && mergeSettings(own.settings, state, dateAt(platform.clock.now(), platform.clock.offsetAt));
  const stats = own && mergeStats(own.stats, state.stats);

  const known = backup.alarms.length - arrivals.length;
  const skipped = known > 0 ? [`${counted(known, 'alarm')} that you already have.`] : [];
  return {
    outline: {
      arrivals,
      tags: tags.added,
      changed: [...(settings?.changed ?? []), ...(stats?.changed ?? [])],
      dropped: [...skipped, ...tags.dropped, ...(settings?.dropped ?? []), ...backup.dropped],
    },
    additions: {
      alarms: arrivals.map(({ alarm }) => alarm),
      tags: tags.added,
      // The database passes over those that it has.
      mornings: own?.mornings ?? [],
      settings: settings?.value,
      stats: stats?.value,
    },
  };
}
