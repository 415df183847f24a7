import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import type { Database } from '@/store/ports';

/** Real SQLite, behind the store's interface. */
export function wrapDatabase(sqlite: DatabaseSync, close = () => {}): Database {
  return {
    all: async (sql, params = []) => sqlite.prepare(sql).all(...params) as never,
    async write(statements) {
      sqlite.exec('BEGIN');
      try {
        for (const { sql, params = [] } of statements) sqlite.prepare(sql).run(...params);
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
