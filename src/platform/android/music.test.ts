import { expect, test } from 'vitest';

import { connectNative } from './connectNative';
import { standIn } from './testing/standIn';

const OWN = '/storage/emulated/0';
const ALL = { search: '', offset: 0, limit: 50 };

function withTracks(...tracks) {
  const { native, phone } = standIn();
  phone.tracks = tracks;
  return { phone, music: connectNative(native).music };
}

test('a folder counts the tracks in its subfolders, and is named without the path of its storage', async () => {
  const { music } = withTracks(
    `${OWN}/Music/a.mp3`,
    `${OWN}/Music/Jazz/Live/b.mp3`,
    `${OWN}/audiobooks/c.mp3`,
    '/storage/1A2B-3C4D/Music/d.mp3',
  );
  expect(await music.list('folder', ALL)).toEqual([
    { ref: `${OWN}/audiobooks`, title: 'audiobooks', detail: '1 track' },
    { ref: `${OWN}/Music`, title: 'Music', detail: '2 tracks' },
    { ref: `${OWN}/Music/Jazz`, title: 'Music/Jazz', detail: '1 track' },
    { ref: `${OWN}/Music/Jazz/Live`, title: 'Music/Jazz/Live', detail: '1 track' },
    { ref: '/storage/1A2B-3C4D/Music', title: 'SD card/Music', detail: '1 track' },
  ]);
});

test('tracks at the top of a storage, or in an unusual place, can still be chosen as a folder', async () => {
  const { music } = withTracks(`${OWN}/a.mp3`, `${OWN}/Music/b.mp3`, '/mnt/usb/c.mp3');
  const folders = await music.list('folder', ALL);
  expect(folders.map(({ title, detail }) => `${title}: ${detail}`)).toEqual([
    'mnt/usb: 1 track',
    'Music: 1 track',
    'Phone storage: 2 tracks',
  ]);
});

test('folders are searched and paged from one count, which is taken again when the list opens', async () => {
  const { phone, music } = withTracks(`${OWN}/Rock A/a.mp3`, `${OWN}/Rock B/b.mp3`, `${OWN}/Pop/c.mp3`);
  const titles = async (page) => (await music.list('folder', { ...ALL, ...page })).map(({ title }) => title);
  expect(await titles({ limit: 1 })).toEqual(['Pop']);
  phone.tracks.push(`${OWN}/Rock C/d.mp3`);
  expect(await titles({ search: 'rock', offset: 1 })).toEqual(['Rock B']);
  expect(await titles({})).toContain('Rock C');
});

test('a preview plays the default tone for no name, and a track from a folder', async () => {
  const { phone, music } = withTracks(`${OWN}/Music/a.mp3`);
  music.preview({ soundType: 'default', soundRef: null });
  expect(phone.playing).toBe('pulse');
  music.preview({ soundType: 'folder', soundRef: `${OWN}/Music` });
  await expect.poll(() => phone.playing).toBe(`${OWN}/Music/a.mp3`);
});

test('a folder that answers after its preview was stopped stays silent', async () => {
  const { phone, music } = withTracks(`${OWN}/Music/a.mp3`);
  music.preview({ soundType: 'folder', soundRef: `${OWN}/Music` });
  music.preview(null);
  await new Promise((resolve) => setTimeout(resolve));
  expect(phone.playing).toBeNull();
});
