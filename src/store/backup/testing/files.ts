import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { unzipSync, zipSync } from 'fflate';

/** Tests run from the project's root. */
const SAMPLES = 'tests/scenarios/imports';
const OWN_BACKUP = 'tests/fixtures/formats/backup-1.json';

export const sample = (name) => readFileSync(join(SAMPLES, name));
export const ownBackup = () => JSON.parse(readFileSync(OWN_BACKUP, 'utf8'));

/** Bytes, text, or an object to be saved as JSON. */
export function bytesOf(content) {
  if (content instanceof Uint8Array) return new Uint8Array(content);
  return new TextEncoder().encode(typeof content === 'string' ? content : JSON.stringify(content));
}

export const fossify = (...alarms) => ({
  alarms: alarms.map((alarm) => ({ label: 'Work', timeInMinutes: 420, days: 31, isEnabled: true, ...alarm })),
  timers: [],
});

export const blackyHawky = (alarm) => ({
  Alarms: [],
  'Alarms with specified date': [{ label: 'Work', hour: 7, minutes: 0, daysOfWeek: 0, enabled: true, ...alarm }],
});

/** The sample of version 45, with one alarm: its plain "Pills", at 21:00 on weekdays, changed by `columns`. */
export function nfcAlarmClock(columns = {}, sql = '') {
  const folder = mkdtempSync(join(tmpdir(), 'backup-'));
  const path = join(folder, 'NfcAlarmClock.db');
  writeFileSync(path, unzipSync(sample('nfc-alarm-clock-45.zip'))['NfcAlarmClock.db']);
  const database = new DatabaseSync(path);
  database.exec(`DELETE FROM alarm WHERE name != 'Pills'; UPDATE alarm SET days = 62, repeat_frequency_units = 4`);
  const known = database.prepare('PRAGMA table_info(alarm)').all();
  for (const [column, value] of Object.entries<any>(columns)) {
    if (!known.some(({ name }) => name === column)) database.exec(`ALTER TABLE alarm ADD ${column} INTEGER`);
    database.prepare(`UPDATE alarm SET ${column} = ?`).run(value);
  }
  database.exec(sql);
  database.close();
  const archive = zipSync({ 'NfcAlarmClock.db': readFileSync(path) });
  rmSync(folder, { recursive: true });
  return archive;
}

/** An archive that unpacks to so many megabytes of zeros. With `declared`, both of its headers give that size instead. */
export function bomb(megabytes, declared?) {
  const archive = Buffer.from(zipSync({ 'settings.json': new Uint8Array(megabytes * 2 ** 20) }));
  if (declared !== undefined) {
    archive.writeUInt32LE(declared, 22);
    archive.writeUInt32LE(declared, archive.lastIndexOf('PK\x01\x02') + 24);
  }
  return archive;
}
