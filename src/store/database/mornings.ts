import type { UnknownAction } from '@reduxjs/toolkit';

import type { Entry } from '@/engine/journal';
import { DAY, type Instant } from '@/engine/time';

import { imported, statusReceived } from '../actions';
import { morningSchema, type Morning } from '../model';
import type { Database, SqlValue, Statement } from '../ports';
import { statsReset } from '../statistics/slice';

/** Two years, one of them a leap year. */
const KEPT = 731 * DAY;

const COLUMNS = Object.keys(morningSchema.shape);

export interface MorningQuery {
  since?: Instant;
  offset?: number;
  limit?: number;
}

export async function readMornings(database: Database, { since, offset, limit }: MorningQuery): Promise<Morning[]> {
  const rows = await database.all<Morning>(
    `SELECT ${COLUMNS.join()} FROM mornings WHERE dueAt >= ? ORDER BY dueAt DESC, id DESC LIMIT ? OFFSET ?`,
    [since ?? Number.MIN_SAFE_INTEGER, limit ?? -1, offset ?? 0],
  );
  return rows.map((row) => ({
    ...row,
    fellBackToTone: Boolean(row.fellBackToTone),
    fellBackToAlarmChannel: Boolean(row.fellBackToAlarmChannel),
  }));
}

/** What an action does to the record of mornings. */
export function morningChanges(action: UnknownAction): Statement[] {
  if (statsReset.match(action)) return [{ sql: 'DELETE FROM mornings' }];
  if (statusReceived.match(action)) return action.payload.entries.flatMap(foldEntry);
  if (!imported.match(action) || action.payload.mornings.length === 0) return [];
  const values = COLUMNS.map((column) => `value ->> '${column}'`);
  return [
    {
      sql: `INSERT OR IGNORE INTO mornings (${COLUMNS.join()}) SELECT ${values.join()} FROM json_each(?)`,
      params: [JSON.stringify(action.payload.mornings)],
    },
  ];
}

function foldEntry(entry: Entry): Statement[] {
  if (!('morning' in entry)) return [];
  const { id, alarmId, name, dueAt } = entry.morning;
  const set = (assignments: string, ...params: SqlValue[]): Statement[] => [
    {
      sql: 'INSERT OR IGNORE INTO mornings (id, alarmId, name, dueAt) VALUES (?, ?, ?, ?)',
      params: [id, alarmId, name, dueAt],
    },
    { sql: `UPDATE mornings SET ${assignments} WHERE id = ?`, params: [...params, id] },
  ];
  const end = (cause: string | null): Statement[] =>
    set('outcome = ?, cause = ?, endedAt = ?', entry.kind, cause, entry.at);

  switch (entry.kind) {
    case 'rang':
      return set('rangAt = ?', entry.at);
    case 'snoozed':
      return set('snoozes = snoozes + 1');
    case 'fellBack':
      return set(entry.to === 'tone' ? 'fellBackToTone = 1' : 'fellBackToAlarmChannel = 1');
    case 'dismissed':
      return [...end(entry.how), forgetBefore(dueAt)];
    case 'missed':
      return end(entry.reason);
    case 'skipped':
    case 'deleted':
      return end(null);
    case 'retracted':
      return [{ sql: 'DELETE FROM mornings WHERE id = ?', params: [id] }];
  }
}

/**
 * Old mornings go a month at a time, as new ones are dismissed. A clock that is years ahead for a day then costs one
 * month of the record at worst, and not all of it.
 */
function forgetBefore(dueAt: Instant): Statement {
  return {
    sql: 'DELETE FROM mornings WHERE dueAt < min(?, (SELECT min(dueAt) FROM mornings) + ?)',
    params: [dueAt - KEPT, 31 * DAY],
  };
}
