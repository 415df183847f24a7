import type { Files } from '@/store/ports';

import type { AlarmHost } from './bridge';

/** Well past the limit on a backup, so that a file of unknown size is seen to be too large without filling the memory. */
const MOST_BYTES = 32 * 1024 * 1024;

export function androidFiles(native: AlarmHost): Files {
  return {
    async pick() {
      const uri = await native.pickDocument();
      if (!uri) return null;
      const { name, size } = await native.describeDocument(uri);
      const read = (): Promise<Uint8Array> => native.readDocument(uri, MOST_BYTES);
      if (typeof size === 'number') return { name, size, read };
      const bytes = await read();
      return { name, size: bytes.length, read: async () => bytes };
    },
    async save(name, text) {
      const uri = await native.createDocument(name);
      if (uri) await native.writeDocument(uri, text);
      return Boolean(uri);
    },
  };
}
