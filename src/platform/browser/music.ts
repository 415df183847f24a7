import { toneOf, type Sound } from '@/engine/plan';
import type { Music } from '@/store/ports';

import type { Library } from './library';
import { PREVIEW_LEVEL, type Speaker } from './speaker';

/** `speaker` is for previews alone, so that one can never replace a ring. */
export function browserMusic(library: Library, speaker: Speaker): Music {
  let previewing: Sound | null = null;

  async function preview(sound: Sound | null): Promise<void> {
    previewing = sound;
    speaker.stop();
    if (!sound) return;
    speaker.setLevel(PREVIEW_LEVEL);
    if (sound.soundType === 'default') return speaker.play({ kind: 'tone', tone: toneOf(sound) }, true);
    const [ref] = await library.tracksOf(sound);
    if (ref && previewing === sound) speaker.play({ kind: 'track', ref }, true);
  }

  return {
    // Choosing a file is all the permission that a browser has.
    requestAccess: async () => {},
    async list(kind, { search, offset, limit }) {
      const needle = search.toLowerCase();
      const found = (await library.items(kind)).filter(({ title }) => title.toLowerCase().includes(needle));
      return found.slice(offset, offset + limit);
    },
    add: (kind) => library.add(kind),
    canRead: (sound) => library.canRead(sound),
    preview: (sound) => void preview(sound),
  };
}
