import type { Database } from '@/store/ports';

import type { Storage } from '../simulated/platform';
import type { World } from '../simulated/world';
import { deleteDatabase, openDatabase, openDatabaseFrom } from '../sqlite/expoSqlite';

const DATABASE = 'simulator.db';

/** A phone lasts as long as its tab and its query string. To the phone, a reload is a killed process. */
export function loadWorld(): World | null {
  const saved = JSON.parse(sessionStorage.getItem('simulator') ?? 'null') as { search: string; world: World } | null;
  return saved?.search === location.search ? saved.world : null;
}

export function saveWorld(world: World): void {
  sessionStorage.setItem(
    'simulator',
    JSON.stringify({ search: location.search, world: { ...world, fileToPick: null } }),
  );
}

/** Unlike a timer, a message is neither slowed in a hidden tab nor held back by 4 ms. */
function nextTask(): Promise<unknown> {
  const { port1, port2 } = new MessageChannel();
  port2.postMessage(null);
  return new Promise((resolve) => (port1.onmessage = resolve)).finally(() => port1.close());
}

/** Real SQLite, on one connection that outlives the simulated processes. */
export class WatchedStorage implements Storage {
  readonly openDatabaseFrom = openDatabaseFrom;
  /** Set it to a reason, and every write fails with that. */
  writeFault: string | null = null;
  private readonly pending = new Set<Promise<unknown>>();
  private readonly database: Promise<Database>;

  constructor(isNewPhone: boolean) {
    this.database = (isNewPhone ? deleteDatabase(DATABASE) : Promise.resolve()).then(() => openDatabase(DATABASE));
  }

  readonly openDatabase = async (): Promise<Database> => {
    const database = await this.watch(this.database);
    return {
      all: (sql, params) => this.watch(database.all(sql, params)),
      write: (statements) =>
        this.writeFault ? Promise.reject(new Error(this.writeFault)) : this.watch(database.write(statements)),
      close: async () => {},
    };
  };

  /** Resolves once the app has nothing left to do. All of its asynchronous work waits on the database. */
  readonly settle = async (): Promise<void> => {
    do {
      await Promise.allSettled(this.pending);
      await nextTask();
    } while (this.pending.size > 0);
  };

  private watch<Result>(work: Promise<Result>): Promise<Result> {
    this.pending.add(work);
    return work.finally(() => this.pending.delete(work));
  }
}
