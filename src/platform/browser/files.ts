import type { Files } from '@/store/ports';

import { pickFiles } from './pickFiles';

/** Files come in through the picker, and go out as downloads. */
export const browserFiles: Files = {
  async pick() {
    const [file] = await pickFiles({});
    if (!file) return null;
    return { name: file.name, size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) };
  },

  async save(name, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    // Safari reads the address only once the user has agreed to the download.
    setTimeout(() => URL.revokeObjectURL(href), 60_000);
    return true;
  },
};
