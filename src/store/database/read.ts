import * as z from 'zod/mini';

import type { Instant } from '@/engine/time';

import type { Stored } from '../actions';
import { alarmSchema, NEW_SETTINGS, settingsSchema, statsSchema, tagSchema, zeroStats } from '../model';
import type { Database } from '../ports';

const foldedSchema = z.object({ journalId: z.string(), seq: z.int() });

interface Row {
  source: 'alarms' | 'tags' | 'singles';
  id: string;
  data: string;
}

/** Everything but the mornings. A damaged row is counted, passed over and left as it is. */
export async function readStored(database: Database, now: Instant): Promise<{ stored: Stored; damaged: number }> {
  const rows = await database.all<Row>(
    `SELECT 'alarms' AS source, id, data FROM alarms
     UNION ALL SELECT 'tags', id, data FROM tags
     UNION ALL SELECT 'singles', id, data FROM singles`,
  );
  let damaged = 0;
  const read = <Value>(schema: z.ZodMiniType<Value>, source: Row['source'], id?: string): Value[] =>
    rows.flatMap((row) => {
      if (row.source !== source || (id !== undefined && row.id !== id)) return [];
      try {
        return [schema.parse(JSON.parse(row.data))];
      } catch {
        damaged += 1;
        return [];
      }
    });

  const stored: Stored = {
    alarms: read(alarmSchema, 'alarms').sort((a, b) => a.sortOrder - b.sortOrder),
    tags: read(tagSchema, 'tags').sort((a, b) => a.createdAt - b.createdAt),
    settings: read(settingsSchema, 'singles', 'settings')[0] ?? NEW_SETTINGS,
    stats: read(statsSchema, 'singles', 'stats')[0] ?? zeroStats(now),
    folded: read(foldedSchema, 'singles', 'folded')[0] ?? { journalId: '', seq: 0 },
  };
  return { stored, damaged };
}
