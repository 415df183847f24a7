import {
  configureWeb,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';

import type { Database } from '@/store/ports';

/** In a browser, any first call into expo-sqlite starts its worker and fetches its WebAssembly. This one opens no file. */
export const preloadSqlite = (): void => configureWeb({});

export async function openDatabase(name = 'alarms.db'): Promise<Database> {
  return adapt(await openDatabaseAsync(name));
}

export async function openDatabaseFrom(bytes: Uint8Array): Promise<Database> {
  // Without this, Android would hand back the connection of another in-memory database that is still open.
  return adapt(await deserializeDatabaseAsync(bytes, { useNewConnection: true }));
}

export const deleteDatabase = (name: string): Promise<void> => deleteDatabaseAsync(name);

/** Calls take turns: a transaction would otherwise take in any other query that ran during it. */
function adapt(database: SQLiteDatabase): Database {
  let last: Promise<unknown> = Promise.resolve();
  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  }

  return {
    all: (sql, params = []) => inTurn(() => database.getAllAsync(sql, params)),
    write: (statements) =>
      inTurn(() =>
        database.withTransactionAsync(async () => {
          for (const { sql, params = [] } of statements) await database.runAsync(sql, params);
        }),
      ),
    close: () => inTurn(() => database.closeAsync()),
  };
}
