import { dateAt } from '../dates';
import type { PickedFile, Platform } from '../ports';
import { EMPTY, FOREIGN, MOST_BYTES, Refusal, TOO_LARGE, type Backup } from './backup';
import { FORMAT, readOwn } from './format';
import { isBlackyHawky, readBlackyHawky } from './peers/blackyHawky';
import { isFossify, readFossify } from './peers/fossify';
import { readNfcAlarmClock } from './peers/nfcAlarmClock';
import { unpack } from './unpack';

const OPENING_BRACE = 0x7b;

/** Recognises a backup by what it holds, whatever it is called. Throws a `Refusal` for anything else. */
export async function readBackup(file: PickedFile, platform: Platform): Promise<Backup> {
  if (file.size > MOST_BYTES) throw new Refusal(TOO_LARGE);
  const bytes = await file.read();
  // A document provider need not know the size beforehand.
  if (bytes.length > MOST_BYTES) throw new Refusal(TOO_LARGE);

  const content = startsWith(bytes, 'PK') ? backupIn(unpack(bytes)) : bytes;
  if (isDatabase(content)) return readNfcAlarmClock(content, platform);
  const json = parseJson(content);
  if (json.format === FORMAT) return readOwn(json);
  if (isFossify(json)) return readFossify(json);
  if (isBlackyHawky(json)) return readBlackyHawky(json, dateAt(platform.clock.now(), platform.clock.offsetAt));
  throw new Refusal(FOREIGN);
}

function startsWith(bytes: Uint8Array, magic: string): boolean {
  return [...magic].every((letter, index) => bytes[index] === letter.charCodeAt(0));
}

const isDatabase = (bytes: Uint8Array): boolean => startsWith(bytes, 'SQLite format 3');

function backupIn(files: Map<string, Uint8Array>): Uint8Array {
  // macOS adds a hidden twin of each file that it zips.
  const json = [...files].find(([name]) => /(^|\/)[^./][^/]*\.json$/i.test(name))?.[1];
  const content = [...files.values()].find(isDatabase) ?? json;
  if (!content) throw new Refusal(files.size === 0 ? EMPTY : FOREIGN);
  return content;
}

function parseJson(bytes: Uint8Array): Record<string, unknown> {
  const text = decode(bytes).trim();
  if (text === '') throw new Refusal(EMPTY);
  if (!text.startsWith('{')) throw new Refusal(FOREIGN);
  try {
    return JSON.parse(text) as Record<string, unknown>;
  } catch {
    throw new Refusal('This file is cut off or damaged: it is not valid JSON');
  }
}

function decode(bytes: Uint8Array): string {
  try {
    // As a stream, so that a file that is cut inside a letter is reported as cut off.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    const meantAsJson = bytes.subarray(0, 4).includes(OPENING_BRACE);
    throw new Refusal(meantAsJson ? 'This file is not UTF-8 text. Save it as UTF-8, or export it again.' : FOREIGN);
  }
}
