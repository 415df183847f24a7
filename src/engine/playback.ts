import type { Source } from './effects';
import type { HostEvent } from './events';
import type { Fallback } from './journal';
import { note, update } from './occurrences';
import { DEFAULT_TONE, toneOf } from './plan';
import type { Occurrence, Playback, Sounding } from './state';
import { SECOND } from './time';
import { newToken, type Turn } from './turn';

/** If nothing is playing after this long, the bundled tone does. */
const PATIENCE = 2 * SECOND;

/** A file that ends sooner than this holds no sound worth looping. */
const SHORTEST_TRACK = 200;

export type SoundEvent = Extract<HostEvent, { type: 'soundStarted' | 'soundEnded' | 'soundFailed' | 'folderListed' }>;

type Output = Pick<Sounding, 'channel' | 'gain'>;

export function startPlayback(turn: Turn, ring: Occurrence, output: Output): Playback {
  const { soundType, soundRef } = ring.settings;
  const blank: Playback = { token: 0, tracks: [], tone: null, deadline: deadline(turn), startedAt: 0 };
  if (soundType === 'default') return play(turn, ring, output, { ...blank, tone: toneOf(ring.settings) });
  if (soundType === 'track' || soundRef === null) {
    return play(turn, ring, output, { ...blank, tracks: soundRef === null ? [] : [soundRef] });
  }
  const token = newToken(turn);
  turn.effects.push({ type: 'listFolder', token, ref: soundRef });
  return { ...blank, token };
}

/** Takes the host's answer, if there is one for the sound in hand, and gives up on a sound that is overdue. */
export function followPlayback(turn: Turn, ring: Occurrence, sounding: Sounding, event: SoundEvent | null): Playback {
  const { playback } = sounding;
  const { uptime, seed } = turn.readings;
  const next = (change: Partial<Playback>): Playback =>
    play(turn, ring, sounding, { ...playback, deadline: playback.deadline ?? deadline(turn), ...change });

  if (event?.token !== playback.token) {
    const overdue = playback.deadline !== null && uptime >= playback.deadline;
    return overdue ? next({ tracks: [], tone: playback.tone && DEFAULT_TONE, deadline: deadline(turn) }) : playback;
  }
  if (event.type === 'soundStarted') return { ...playback, deadline: null, startedAt: uptime };
  if (event.type === 'folderListed') return next({ tracks: shuffled(event.tracks, seed) });
  // The default tone is the last resort. It is tried again at the deadline, and not in a tight loop.
  if (playback.tone === DEFAULT_TONE) return { ...playback, deadline: playback.deadline ?? deadline(turn) };
  if (playback.tone) return next({ tone: DEFAULT_TONE });

  const good = event.type === 'soundEnded' && uptime - playback.startedAt >= SHORTEST_TRACK;
  return next({ tracks: playback.tracks.slice(1).concat(good ? playback.tracks.slice(0, 1) : []) });
}

function play(turn: Turn, ring: Occurrence, { channel, gain }: Output, playback: Playback): Playback {
  const ref = playback.tracks[0];
  const tone = playback.tone ?? DEFAULT_TONE;
  const source: Source = ref === undefined ? { kind: 'tone', tone } : { kind: 'track', ref };
  const token = newToken(turn);
  turn.effects.push({ type: 'play', token, source, channel, gain, loop: playback.tracks.length <= 1 });
  if (ref !== undefined || playback.tone !== null) return { ...playback, token };

  noteFallback(turn, ring.morning.id, 'tone');
  return { ...playback, token, tone, deadline: deadline(turn) };
}

export function noteFallback(turn: Turn, morningId: string, to: Fallback): void {
  const ring = turn.state.occurrences.find(({ morning }) => morning.id === morningId);
  if (!ring || ring.fallbacks.includes(to)) return;
  note(turn, update(turn, ring, { fallbacks: ring.fallbacks.concat(to) }), { kind: 'fellBack', to });
}

function deadline(turn: Turn): number {
  return turn.readings.uptime + PATIENCE;
}

/** Fisher–Yates on the Park–Miller generator, whose products stay exact in a double. */
function shuffled(tracks: string[], seed: number): string[] {
  const result: string[] = [];
  let random = (seed % 2147483646) + 1;
  tracks.forEach((track, index) => {
    random = (random * 48271) % 2147483647;
    const place = random % (index + 1);
    result[index] = result[place] ?? track;
    result[place] = track;
  });
  return result;
}
