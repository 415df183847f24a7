import { DatabaseSync } from 'node:sqlite';

/** A native module whose other methods do nothing. */
export const inert = (members = {}) =>
  new Proxy(members, { get: (own, name) => (name in own || name === 'then' ? own[name] : () => {}) });

/** The native half of expo-sqlite, on real SQLite. */
export function sqlite() {
  class NativeDatabase {
    real = new DatabaseSync(':memory:');
    async initAsync() {}
    async execAsync(sql) {
      this.real.exec(sql);
    }
    async prepareAsync(statement, sql) {
      statement.real = this.real.prepare(sql);
    }
  }
  class NativeStatement {
    async runAsync(_, params) {
      [this.first = [], ...this.rest] = this.real.all(...Object.values(params)).map(Object.values);
      return { firstRowValues: this.first };
    }
    getAllAsync = async () => this.rest;
    getColumnNamesAsync = async () => this.real.columns().map(({ name }) => name);
    async finalizeAsync() {}
  }
  return inert({ defaultDatabaseDirectory: '/databases', NativeDatabase, NativeStatement });
}

/**
 * The native half of react-native-worklets. The library's own code packs each value for the UI thread, and refuses
 * those that cannot go. Nothing runs there: a shared value answers with what it was given first.
 */
export function worklets() {
  const special = {
    createShareable: (_, initial) => ({ initial }),
    createSynchronizable: (value) => ({ value }),
    synchronizableGetBlocking: ({ value }) => value,
    synchronizableGetDirty: ({ value }) => value,
  };
  const packing = (name) => (String(name).startsWith('createSerializable') ? (value) => ({ value }) : () => {});
  return new Proxy({}, { get: (_, name) => special[name] ?? packing(name) });
}
