import type { Database } from '../ports';

/**
 * Migration n takes the database from version n to n + 1. Add to the end, and never change one that was released.
 * Alarms, tags and the single values are JSON, read whole at the start. Mornings are queried, so they have columns.
 */
const MIGRATIONS: string[][] = [
  [
    'CREATE TABLE alarms (id TEXT PRIMARY KEY, data TEXT NOT NULL)',
    'CREATE TABLE tags (id TEXT PRIMARY KEY, data TEXT NOT NULL)',
    'CREATE TABLE singles (id TEXT PRIMARY KEY, data TEXT NOT NULL)',
    `CREATE TABLE mornings (
      id TEXT PRIMARY KEY,
      alarmId TEXT NOT NULL,
      name TEXT NOT NULL,
      dueAt INTEGER NOT NULL,
      rangAt INTEGER,
      snoozes INTEGER NOT NULL DEFAULT 0,
      outcome TEXT,
      cause TEXT,
      endedAt INTEGER,
      fellBackToTone INTEGER NOT NULL DEFAULT 0,
      fellBackToAlarmChannel INTEGER NOT NULL DEFAULT 0
    )`,
    'CREATE INDEX mornings_by_time ON mornings (dueAt)',
  ],
];

export async function migrate(database: Database): Promise<void> {
  const [row] = await database.all<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new Error('the data was saved by a newer version of this app');
  if (version === MIGRATIONS.length) return;
  const steps = [...MIGRATIONS.slice(version).flat(), `PRAGMA user_version = ${MIGRATIONS.length}`];
  await database.write(steps.map((sql) => ({ sql })));
}
