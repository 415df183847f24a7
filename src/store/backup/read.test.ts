import { unzipSync, Zip, ZipDeflate, zipSync } from 'fflate';
import { describe, expect, test, vi } from 'vitest';

import { createAlarm } from '../alarms/thunks';
import { MOST_BYTES } from './backup';
import { blackyHawky, bomb, bytesOf, fossify, nfcAlarmClock, ownBackup, sample } from './testing/files';
import { install } from './testing/install';
import { previewImport } from './thunks';

const ownText = JSON.stringify(ownBackup());
const withAlarm = (change) => ({ ...ownBackup(), alarms: [{ ...ownBackup().alarms[0], ...change }] });
const withMorning = (change) => ({ ...ownBackup(), mornings: [{ ...ownBackup().mornings[0], ...change }] });
const database = unzipSync(sample('nfc-alarm-clock-45.zip'))['NfcAlarmClock.db'];

test.each([
  ['an empty file', '', 'is empty'],
  ['a file of blank lines', '\uFEFF\r\n \n', 'is empty'],
  ['an empty archive', zipSync({}), 'is empty'],
  ['half of a JSON file', ownText.slice(0, 900), 'cut off'],
  [
    'a file that is cut inside a letter',
    Buffer.from(ownText.slice(0, ownText.indexOf('ü') + 1)).subarray(0, -1),
    'cut off',
  ],
  ['half of an archive', sample('nfc-alarm-clock-45.zip').subarray(0, 500), 'cut off'],
  ['a database that is cut inside its last page', database.subarray(0, -8), 'cut off'],
  ['half of a database', zipSync({ 'a.db': database.subarray(0, 5000) }), 'cut off'],
  ['an archive that holds less than it declares', bomb(1, 2 ** 20 + 1), 'damaged'],
  ['a picture', Buffer.from('89504e470d0a1a0a', 'hex'), 'not a backup'],
  ['a shopping list', 'milk\neggs', 'not a backup'],
  ['JSON from elsewhere', { alarms: [{ time: '07:00' }], timers: [] }, 'not a backup'],
  ['an archive of something else', zipSync({ 'word/document.xml': bytesOf('<a/>') }), 'not a backup'],
  ['another app’s database', nfcAlarmClock({}, 'DROP TABLE alarm'), 'not a backup'],
  ['a later format of ours', { format: 'nfc-alarm-clock-backup', version: 2 }, 'newer version'],
  ['a later database', nfcAlarmClock({}, 'PRAGMA user_version = 48'), 'newer version'],
  ['an earlier database', nfcAlarmClock({}, 'PRAGMA user_version = 26'), 'too old'],
  ['a value out of range', withAlarm({ volume: 101 }), 'alarms.0.volume must be a whole number from 0 to 100'],
  ['counters from no real date', { ...ownBackup(), stats: { ...ownBackup().stats, since: 1e20 } }, 'stats.since must'],
  ['a morning in microseconds', withMorning({ dueAt: 1.8e15 }), 'mornings.0.dueAt must be milliseconds since 1970'],
  ['a morning that never ended', withMorning({ outcome: null }), 'mornings.0.outcome is missing'],
  ['a missing part', { ...ownBackup(), tags: undefined }, 'tags is missing'],
  ['numbers as text', fossify({ timeInMinutes: '420' }), 'timeInMinutes is missing or not valid'],
  ['UTF-16', Buffer.from(`\uFEFF${ownText}`, 'utf16le'), 'not UTF-8'],
  ['Windows-1252', Buffer.from(JSON.stringify(fossify({ label: 'Frühstück' })), 'latin1'), 'not UTF-8'],
  ['an archive that declares over 20 MB', bomb(21), 'too large'],
  ['an archive that declares 100 bytes and holds 21 MB', bomb(21, 100), 'more than it declares'],
  ['1,001 alarms', fossify(...Array(1001).fill({})), '1,000 alarms at most'],
])('%s is refused with its cause, and changes nothing', async (_, content, cause) => {
  const app = await install();
  await app.run(createAlarm({ name: 'Mine' }));
  const before = await app.everything();
  expect(await app.preview(content)).toBeNull();
  expect(app.rig.message).toContain(cause);
  expect(await app.everything()).toEqual(before);
});

test('a file over 20 MB is refused unread, or after reading if its size was not known', async () => {
  const app = await install();
  const read = vi.fn(async () => new Uint8Array(MOST_BYTES + 1));
  for (const [size, reads] of [
    [MOST_BYTES + 1, 0],
    [0, 1],
  ]) {
    expect(await app.run(previewImport({ name: 'big', size, read }))).toBeNull();
    expect([app.rig.message, read.mock.calls.length]).toEqual([expect.stringContaining('too large'), reads]);
  }
});

test('a lying archive is given up at once, with the rest left unread', async () => {
  // Were it unpacked whole, the damage at about 14 MB would be the cause that it names.
  const archive = bomb(16, 100);
  const damage = Math.floor(archive.length * 0.875);
  const app = await install();
  await app.preview(archive.fill(0xff, damage, damage + 500));
  expect(app.rig.message).toContain('too large');
});

test('a file that cannot be read says why', async () => {
  const app = await install();
  await app.run(previewImport({ name: 'gone', size: 1, read: () => Promise.reject(new Error('it was moved')) }));
  expect(app.rig.message).toBe('The file could not be read: it was moved');
});

describe.each([
  ['our own file', { ...ownBackup(), mornings: [] }],
  ['Fossify’s', fossify({ label: 'Frühstück' })],
  ['BlackyHawky’s', blackyHawky({ label: 'Frühstück' })],
])('%s gives the same result', (_, json) => {
  const text = JSON.stringify(json, null, 2);
  const reversed = (_key, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
  const escape = (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;

  test.each([
    ['with a byte order mark', `\uFEFF${text}`],
    ['with Windows line ends', `${text.replaceAll('\n', '\r\n')}\r\n`],
    ['with its keys in another order', JSON.stringify(json, reversed)],
    ['with its accents decomposed', text.normalize('NFD')],
    ['with its accents escaped', text.replace(/[^ -~\n]/g, escape)],
    ['with a key that it does not know', { note: 'mine', ...json }],
    [
      'zipped by macOS',
      zipSync({ '__MACOSX/': new Uint8Array(), '__MACOSX/._a.json': new Uint8Array(9), 'a.json': bytesOf(text) }),
    ],
    ['zipped as a stream, with no sizes up front', streamed(bytesOf(text))],
  ])('%s', async (_name, variant) => {
    const [clean, other] = [await install(), await install()];
    await clean.import(text);
    await other.import(variant);
    const contents = (app) => [app.alarms().map(({ id, ...alarm }) => alarm), app.tags(), app.state().settings];
    expect(clean.alarms().map(({ name }) => name)).toContainEqual(expect.stringContaining('Frühstück'));
    expect(contents(other)).toEqual(contents(clean));
  });
});

/** As Java's ZipOutputStream writes it, and so as the other apps do. */
function streamed(bytes) {
  const chunks = [];
  const zip = new Zip((_, chunk) => chunks.push(chunk));
  const file = new ZipDeflate('settings.json');
  zip.add(file);
  file.push(bytes, true);
  zip.end();
  return Buffer.concat(chunks);
}
