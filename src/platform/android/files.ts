import { MOST_BYTES } from '@/store/backup/backup';
import type { Files } from '@/store/ports';

import type { AlarmHost } from './bridge';

export function androidFiles(native: AlarmHost): Files {
  return {
    async pick() {
      const uri = await native.pickDocument();
      if (!uri) return null;
      const { name, size } = await native.describeDocument(uri);
      // One byte past the limit shows that a file of unknown size is too large, without filling the memory.
      const read = (): Promise<Uint8Array> => native.readDocument(uri, MOST_BYTES + 1);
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
