import { toneOf } from '@/engine/plan';
import type { Music, MusicItem } from '@/store/ports';

import type { AlarmHost } from './bridge';
import { foldersOf } from './folders';

export function androidMusic(native: AlarmHost, requestAccess: () => Promise<void>): Music {
  let folders: MusicItem[] | null = null;
  let previews = 0;

  return {
    requestAccess,
    async list(kind, { search, offset, limit }) {
      if (kind === 'track') return native.listTracks(search, offset, limit);
      // Counting reads every track, so it is done when the list opens, and not for each page or letter typed.
      if (!folders || (offset === 0 && search === '')) folders = foldersOf(await native.trackCounts());
      const needle = search.toLowerCase();
      return folders.filter(({ title }) => title.toLowerCase().includes(needle)).slice(offset, offset + limit);
    },
    canRead: ({ soundType, soundRef }) => native.canRead(soundType, soundRef),
    preview(sound) {
      const mine = ++previews;
      native.stopPreview();
      if (sound?.soundType === 'default') return native.previewTone(toneOf(sound));
      if (!sound?.soundRef) return;
      if (sound.soundType === 'track') return native.previewTrack(sound.soundRef);
      void native.firstTrackIn(sound.soundRef).then((ref) => ref && mine === previews && native.previewTrack(ref));
    },
  };
}
