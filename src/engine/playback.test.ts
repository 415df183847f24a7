import { expect, test } from 'vitest';
import { TONES } from './plan';
import { daily, Driver, only } from './testing/Driver';
import { MINUTE } from './time';

/** What the effects start playing: a track's path or a tone's name. */
const played = (effects) =>
  only('play', effects).map(({ source }) => (source.kind === 'tone' ? source.tone : source.ref));

function ring(soundType: string, soundRef: string | null) {
  const driver = new Driver([daily('work', { soundType, soundRef })]);
  return { driver, effects: driver.at(0) };
}

function ringFolder(tracks: string[], seed = 1) {
  const { driver, effects } = ring('folder', 'Music');
  const [{ token, ref }] = only('listFolder', effects);
  expect(ref).toBe('Music');
  driver.readings.seed = seed;
  return { driver, effects: driver.at(500, { type: 'folderListed', token, tracks }) };
}

/** Lets each track play for a second, to its end. */
function playThrough(tracks: string[], count: number, seed = 1) {
  const folder = ringFolder(tracks, seed);
  return Array.from({ length: count }, () => {
    const { driver, effects } = folder;
    driver.answer('soundStarted', effects);
    driver.now += 1000;
    folder.effects = driver.answer('soundEnded', effects);
    return played(effects)[0];
  });
}

test('each bundled tone plays by its name, and an unknown name plays the default', () => {
  expect(TONES.flatMap((tone) => played(ring('default', tone).effects)).join()).toBe('dawn,chimes,pulse,bells,siren');
  const { driver, effects } = ring('default', 'gone');
  expect([played(effects), driver.facts]).toEqual([['pulse'], ['rang']]);
});

test('a tone or a lone track loops, and the tracks of a folder do not', () => {
  const rings = [ring('default', null), ring('track', 'a'), ringFolder(['a']), ringFolder(['a', 'b'])];
  expect(rings.map(({ effects }) => only('play', effects)[0].loop)).toEqual([true, true, true, false]);
});

test('a folder plays every track once before any plays again, in an order that the seed decides', () => {
  const order = playThrough(['a', 'b', 'c', 'd'], 8);
  expect(order.slice(0, 4).sort()).toEqual(['a', 'b', 'c', 'd']);
  expect(order.slice(4)).toEqual(order.slice(0, 4));
  const orders = Array.from({ length: 40 }, (_, seed) => playThrough(['a', 'b', 'c'], 3, seed * 7919).join(''));
  expect(new Set(orders).size).toBe(6);
});

test('a track that fails, or ends within 200 ms, is dropped, and the tone follows the last', () => {
  for (const [answer, after, dropped] of [
    ['soundFailed', 1000, true],
    ['soundEnded', 199, true],
    ['soundEnded', 200, false],
  ] as const) {
    const { driver, effects } = ringFolder(['a', 'b']);
    driver.answer('soundStarted', effects);
    driver.now += after;
    const second = driver.answer(answer, effects);
    expect(played(driver.answer('soundFailed', second))).toEqual(dropped ? ['pulse'] : played(effects));
  }
});

test('music that has not started after 2 s gives way to the tone, which is recorded once', () => {
  const { driver, effects } = ring('track', 'a');
  expect(played(driver.at(1999))).toEqual([]);
  expect(played(driver.at(2000))).toEqual(['pulse']);
  expect(played(driver.answer('soundFailed', effects))).toEqual([]);
  driver.tap('snooze');
  driver.answer('soundFailed', driver.at(9 * MINUTE + 2000));
  expect(driver.facts).toEqual(['rang', 'fellBack', 'snoozed']);
});

test('bad files share the same 2 s, and a good one that ends gives the next its own', () => {
  const bad = ringFolder(['a', 'b', 'c']);
  bad.driver.now += 1000;
  bad.driver.answer('soundFailed', bad.effects);
  expect(played(bad.driver.at(2000))).toEqual(['pulse']);

  const { driver, effects } = ringFolder(['a', 'b']);
  driver.answer('soundStarted', effects);
  expect(played(driver.at(5300))).toEqual([]);
  driver.answer('soundEnded', effects);
  expect(only('tick', driver.at(7000))[0].afterMs).toBe(300);
  expect(played(driver.at(7300))).toEqual(['pulse']);
});

test('a folder that is empty or never listed, or music with no reference, plays the tone', () => {
  expect(played(ringFolder([]).effects)).toEqual(['pulse']);
  expect(played(ring('folder', 'Music').driver.at(2000))).toEqual(['pulse']);
  expect(played(ring('folder', null).effects)).toEqual(['pulse']);
});

test('a tone that fails gives way to the default, which is tried again every 2 s', () => {
  const { driver, effects } = ring('default', 'dawn');
  const fallback = driver.answer('soundFailed', effects);
  expect(played(fallback)).toEqual(['pulse']);
  driver.now += 500;
  expect(played(driver.answer('soundFailed', fallback))).toEqual([]);
  const again = driver.at(2000);
  expect([played(again), played(driver.at(3999))]).toEqual([['pulse'], []]);
  driver.answer('soundStarted', again);
  driver.answer('soundFailed', again);
  expect([played(driver.at(5998)), played(driver.at(5999)), driver.facts]).toEqual([[], ['pulse'], ['rang']]);
});
