import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync, type StatementSync } from 'node:sqlite';
import type { Database } from '@/store/ports';

/** Real SQLite, behind the store's interface. */
export function wrapDatabase(sqlite: DatabaseSync, close = () => {}): Database {
  const prepared = new Map<string, StatementSync>();
  const prepare = (sql: string) => prepared.get(sql) ?? prepared.set(sql, sqlite.prepare(sql)).get(sql)!;
  return {
    all: async (sql, params = []) => prepare(sql).all(...params) as never,
    async write(statements) {
      sqlite.exec('BEGIN');
      try {
        for (const { sql, params = [] } of statements) prepare(sql).run(...params);
        sqlite.exec('COMMIT');
      } catch (error) {
        sqlite.exec('ROLLBACK');
        throw error;
      }
    },
    close: async () => close(),
  };
}

export async function openDatabaseFrom(bytes: Uint8Array): Promise<Database> {
  const folder = mkdtempSync(join(tmpdir(), 'alarm-'));
  const file = join(folder, 'copy.db');
  writeFileSync(file, bytes);
  const sqlite = new DatabaseSync(file);
  return wrapDatabase(sqlite, () => {
    sqlite.close();
    rmSync(folder, { recursive: true });
  });
}
