import { createStore, del, get, keys, set } from 'idb-keyval';

import type { Sound } from '@/engine/plan';
import type { MusicItem, MusicKind } from '@/store/ports';

import { pickFiles } from './pickFiles';
import { loadTrack } from './speaker';

/** By name, since browsers give a playlist an audio type and some music none. */
const AUDIO = /\.(mp3|m4a|m4b|aac|ogg|oga|opus|wav|flac|weba|webm|aiff?)$/i;

/** Where the sorted lists are saved among the copies: sorting 20,000 tracks takes too long to do at each opening. */
const CATALOGUE = 'catalogue';

type Catalogue = Record<MusicKind, MusicItem[]>;

/** The size tells two tracks of one name apart: "Morning/Sun.mp3/48213". */
const refOf = (file: File): string => `${file.webkitRelativePath || file.name}/${file.size}`;

function trackItem(ref: string): MusicItem {
  const path = ref.split('/').slice(0, -1);
  return { ref, title: (path.pop() ?? '').replace(AUDIO, ''), detail: path.join('/') };
}

function catalogueOf(refs: string[]): Catalogue {
  const track = refs.map(trackItem);
  const counts = new Map<string, number>();
  for (const { detail } of track) {
    for (let folder = detail; folder; folder = folder.replace(/\/?[^/]+$/, '')) {
      counts.set(folder, (counts.get(folder) ?? 0) + 1);
    }
  }
  const folder = [...counts].map(([ref, n]) => ({ ref, title: ref, detail: n === 1 ? '1 track' : `${n} tracks` }));
  const { compare } = new Intl.Collator(undefined, { numeric: true });
  const byTitle = (a: MusicItem, b: MusicItem): number => compare(a.title, b.title);
  return { track: track.sort(byTitle), folder: folder.sort(byTitle) };
}

/** The music that the user has handed over. A page cannot open a file again by itself, so it keeps copies. */
export class Library {
  private readonly copies = createStore('music', 'tracks');
  private catalogue: Catalogue | null = null;

  async items(kind: MusicKind): Promise<MusicItem[]> {
    return (this.catalogue ??= await this.loadCatalogue())[kind];
  }

  private async loadCatalogue(): Promise<Catalogue> {
    const saved = await get<string>(CATALOGUE, this.copies);
    if (saved) return JSON.parse(saved) as Catalogue;
    const catalogue = catalogueOf((await keys<string>(this.copies)).filter((key) => key !== CATALOGUE));
    // With no room to save it, the music must still play.
    await set(CATALOGUE, JSON.stringify(catalogue), this.copies).catch(() => undefined);
    return catalogue;
  }

  /** Null if the user cancels. Rejects, with words for the user, if there is nothing to play or no room for it. */
  async add(kind: MusicKind): Promise<MusicItem | null> {
    const picked = await pickFiles(kind === 'folder' ? { webkitdirectory: true } : { accept: 'audio/*' });
    const [first] = picked;
    if (!first) return null;
    const music = kind === 'folder' ? picked.filter(({ name }) => AUDIO.test(name)) : picked;
    if (!(await anyPlays(music, async (file) => file))) {
      throw new Error(
        kind === 'folder'
          ? 'That folder holds no music that this browser can play'
          : 'This browser cannot play that file',
      );
    }
    await this.keep(music);
    const ref = kind === 'folder' ? first.webkitRelativePath.split('/')[0] : refOf(first);
    return (await this.items(kind)).find((item) => item.ref === ref) ?? null;
  }

  /** Bytes, not the file itself: a private window stores a file as a path, which breaks when the original moves. */
  private async keep(files: File[]): Promise<void> {
    try {
      for (const file of files) {
        const copy = new Blob([await file.arrayBuffer()], { type: file.type });
        await Promise.all([del(CATALOGUE, this.copies), set(refOf(file), copy, this.copies)]);
      }
    } catch (cause) {
      throw new Error('This browser could not keep a copy of that music. It may be out of room', { cause });
    } finally {
      this.catalogue = null;
    }
  }

  read(ref: string): Promise<Blob | undefined> {
    return get(ref, this.copies);
  }

  /** The track itself, or every track in a folder and its subfolders. None if the copies are out of reach. */
  async tracksOf({ soundType, soundRef }: Sound): Promise<string[]> {
    const refs = (await this.items('track').catch(() => [])).map(({ ref }) => ref);
    return refs.filter((ref) => (soundType === 'folder' ? ref.startsWith(`${soundRef}/`) : ref === soundRef));
  }

  async canRead(sound: Sound): Promise<boolean> {
    return sound.soundType === 'default' || anyPlays(await this.tracksOf(sound), (ref) => this.read(ref));
  }
}

async function anyPlays<Track>(tracks: Track[], read: (track: Track) => Promise<Blob | undefined>): Promise<boolean> {
  for (const track of tracks) {
    const trial = new AbortController();
    const loaded = await read(track)
      .then((file) => file && loadTrack(file, trial.signal))
      .catch(() => undefined);
    trial.abort();
    if (loaded) return true;
  }
  return false;
}
