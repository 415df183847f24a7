import * as z from 'zod/mini';

import { normaliseUid } from '@/engine/uid';

import { LIMITS } from '../../model';
import type { Database, Platform } from '../../ports';
import { CUT_OFF, FOREIGN, Refusal, type Backup, type IncomingTag } from '../backup';
import { rowSchema, translateRow, uidsOf } from './nfcAlarmRow';
import { optionalText, readEntries, SOUNDS_DROPPED } from './translate';

/** It has the same name as this app. */
const SOURCE = 'the other NFC Alarm Clock';
const OLDEST = 27;
const NEWEST = 47;
const HEADER_BYTES = 100;

const tagRowSchema = z.object({ name: optionalText, nfc_id: z.string() });

export async function readNfcAlarmClock(bytes: Uint8Array, platform: Platform): Promise<Backup> {
  // SQLite will not open a database in WAL mode from memory. These two bytes of the header say which mode it is in.
  const copy = new Uint8Array(bytes).fill(1, 18, 20);
  if (isCutOff(copy)) throw new Refusal(CUT_OFF);
  const database = await platform.openDatabaseFrom(copy);
  try {
    return await readTables(database);
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal(CUT_OFF);
  } finally {
    await database.close();
  }
}

/** SQLite would read the missing end of a page as zeros. The header has the size of a page, and their number. */
function isCutOff({ buffer, length }: Uint8Array): boolean {
  const header = new DataView(buffer);
  return length < HEADER_BYTES || length < header.getUint16(16) * header.getUint32(28);
}

async function readTables(database: Database): Promise<Backup> {
  const tables = await database.all<{ name: string }>(`SELECT name FROM sqlite_master WHERE type = 'table'`);
  const has = (table: string): boolean => tables.some(({ name }) => name === table);
  if (!has('alarm') || !has('nfc_tag')) throw new Refusal(FOREIGN);

  const version = (await database.all<{ user_version: number }>('PRAGMA user_version'))[0]?.user_version ?? 0;
  if (version > NEWEST)
    throw new Refusal(`This backup is from a newer version of ${SOURCE}, which this app cannot read yet`);
  if (version < OLDEST) throw new Refusal(`This backup is too old. Update ${SOURCE}, and export it again.`);

  // Columns come and go, so this takes whichever there are. One row past a limit is enough to be refused.
  const rowsOf = (table: string, limit: number): Promise<unknown[]> =>
    database.all(`SELECT * FROM ${table} LIMIT ${limit + 1}`);
  const { sound, damaged } = readEntries(await rowsOf('alarm', LIMITS.alarms), rowSchema);
  const named = (await rowsOf('nfc_tag', LIMITS.alarms)).flatMap((row) => tagRowSchema.safeParse(row).data ?? []);

  const tag = (uid: string, label: string): IncomingTag => ({ key: uid, tagUid: uid, label });
  return {
    source: SOURCE,
    alarms: sound.map((row) => translateRow(row, version)),
    // An alarm may name a tag that was never given a name. Of two with one UID, the first is kept.
    tags: [
      ...named.map(({ name, nfc_id }) => tag(normaliseUid(nfc_id), name ?? '')),
      ...sound.flatMap(uidsOf).map((uid) => tag(uid, '')),
    ],
    dropped: [...damaged, SOUNDS_DROPPED, 'That app’s own settings, timers and statistics.'],
  };
}
