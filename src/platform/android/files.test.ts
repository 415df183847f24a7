import { expect, test } from 'vitest';

import { MOST_BYTES } from '@/store/backup/backup';

import { androidFiles } from './files';
import { standIn } from './testing/standIn';

function withDocument(length, size) {
  const reads = [];
  const { native } = standIn({
    pickDocument: async () => 'content://documents/1',
    describeDocument: async () => ({ name: 'backup.json', size }),
    readDocument: async (uri, most) => (reads.push(uri), new Uint8Array(Math.min(length, most))),
  });
  return { files: androidFiles(native), reads };
}

test('cancelling either picker is not an error', async () => {
  const files = androidFiles(standIn().native);
  expect([await files.pick(), await files.save('backup.json', '{}')]).toEqual([null, false]);
});

test('a file that states its size is not read until it is wanted', async () => {
  const { files, reads } = withDocument(5, 5);
  const file = await files.pick();
  expect([file.name, file.size, reads]).toEqual(['backup.json', 5, []]);
  expect(await file.read()).toHaveLength(5);
});

test('an endless file of unknown size is cut off, yet still shows as larger than a backup may be', async () => {
  const { size } = await withDocument(Infinity, null).files.pick();
  expect(size).toBe(MOST_BYTES + 1);
});

test('a save that cannot be written fails with the cause', async () => {
  const { native } = standIn({
    createDocument: async () => 'content://documents/1',
    writeDocument: () => Promise.reject(new Error('No space left on device')),
  });
  await expect(androidFiles(native).save('backup.json', '{}')).rejects.toThrow('No space left');
});
