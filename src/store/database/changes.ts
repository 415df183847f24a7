import type { Statement } from '../ports';
import type { RootState } from '../state';

type Rows = Record<string, object>;

/** What has to be written to take the database from one state to another. */
export function changesBetween(before: RootState, after: RootState): Statement[] {
  const singles = ({ settings, stats, folded }: RootState): Rows => ({ settings, stats, folded });
  return [
    ...changedRows('alarms', before.alarms.entities, after.alarms.entities),
    ...changedRows('tags', before.tags.entities, after.tags.entities),
    ...changedRows('singles', singles(before), singles(after)),
  ];
}

/** At most two statements, however many rows change: each one is a round trip to the database's thread. */
function changedRows(table: 'alarms' | 'tags' | 'singles', before: Rows, after: Rows): Statement[] {
  if (before === after) return [];
  const changed = Object.entries(after).filter(([id, row]) => before[id] !== row);
  const removed = Object.keys(before).filter((id) => !(id in after));
  const statements: Statement[] = [];
  if (changed.length > 0) {
    statements.push({
      sql: `INSERT INTO ${table} (id, data) SELECT key, value FROM json_each(?) WHERE true
            ON CONFLICT (id) DO UPDATE SET data = excluded.data`,
      params: [JSON.stringify(Object.fromEntries(changed))],
    });
  }
  if (removed.length > 0) {
    statements.push({
      sql: `DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`,
      params: [JSON.stringify(removed)],
    });
  }
  return statements;
}
