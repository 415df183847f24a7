import type { MusicItem } from '@/store/ports';

/** "/storage/emulated/0" is the phone's own storage, and "/storage/1A2B-3C4D" is a card. */
const VOLUME = /^\/storage\/(emulated\/\d+|[^/]+)/;

/** Every folder with music in it or below it, in order of title, from the number of tracks that lie directly in each. */
export function foldersOf(trackCounts: Record<string, number>): MusicItem[] {
  const totals = new Map<string, number>();
  for (const [path, count] of Object.entries(trackCounts)) {
    const volume = VOLUME.exec(path)?.[0] ?? path;
    for (let ref = path; ref.length > volume.length; ref = ref.slice(0, ref.lastIndexOf('/'))) {
      totals.set(ref, (totals.get(ref) ?? 0) + count);
    }
    totals.set(volume, (totals.get(volume) ?? 0) + count);
  }
  // A whole volume is only worth offering when it is the one way to reach some of its tracks.
  return [...totals]
    .filter(([ref]) => ref in trackCounts || VOLUME.exec(ref)?.[0] !== ref)
    .map(([ref, count]) => ({ ref, title: titleOf(ref), detail: count === 1 ? '1 track' : `${count} tracks` }))
    .sort((a, b) => (a.title.toLowerCase() < b.title.toLowerCase() ? -1 : 1));
}

function titleOf(path: string): string {
  const named = path.replace(VOLUME, (volume) => (volume.includes('/emulated/') ? '' : 'SD card'));
  return named.replace(/^\//, '') || 'Phone storage';
}
