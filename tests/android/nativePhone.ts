import { DatabaseSync } from 'node:sqlite';
import { standIn } from '@/platform/android/testing/standIn';
import { SimulatedPhone } from '@/platform/simulated/SimulatedPhone';

// What lies behind the native boundary: the real engine on a simulated phone, and real SQLite.

/** A Monday, 06:00 in Berlin. */
const START = Date.parse('2027-01-11T05:00:00Z');
jest.useFakeTimers({ now: START });

const unused = () => Promise.reject(new Error('On Android the database belongs to expo-sqlite.'));
export const phone = new SimulatedPhone({ time: START, openDatabase: unused, openDatabaseFrom: unused });
const { host, clock } = phone.open();

export const { native: alarmHost, phone: bridge } = standIn({
  send: (event) => host.send(JSON.parse(event)),
  offsetAt: clock.offsetAt,
});
host.subscribe((status) => bridge.emit('onStatus', { status: JSON.stringify(status) }));

export const database = new DatabaseSync(':memory:');

/** The part of expo-sqlite that the app uses. */
export const expoSqlite = {
  openDatabaseAsync: async () => ({
    getAllAsync: async (sql, params) => database.prepare(sql).all(...params),
    runAsync: async (sql, params) => database.prepare(sql).run(...params),
    async withTransactionAsync(work) {
      database.exec('BEGIN');
      try {
        await work();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  }),
};
