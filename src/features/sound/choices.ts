import { DEFAULT_TONE, toneOf, TONES, type Sound, type Tone } from '@/engine/plan';
import type { MusicItem, MusicKind } from '@/store/ports';

/** A row of the picker. */
export interface Choice extends Sound {
  title: string;
  detail: string;
}

export interface ListProps {
  current: Sound;
  onChoose: (choice: Choice) => void;
}

const TONE_WORDS: Record<Tone, Pick<Choice, 'title' | 'detail'>> = {
  dawn: { title: 'Dawn', detail: 'Soft and slow' },
  chimes: { title: 'Chimes', detail: 'Light and melodic' },
  pulse: { title: 'Pulse', detail: 'Bright bursts' },
  bells: { title: 'Bells', detail: 'A wind-up clock’s clatter' },
  siren: { title: 'Siren', detail: 'For the heaviest sleeper' },
};

export const TONE_CHOICES: Choice[] = TONES.map((tone) => {
  const { title, detail } = TONE_WORDS[tone];
  return tone === DEFAULT_TONE
    ? { soundType: 'default', soundRef: null, title, detail: `${detail} · Default` }
    : { soundType: 'default', soundRef: tone, title, detail };
});

export function musicChoice(soundType: MusicKind, { ref, title, detail }: MusicItem): Choice {
  return { soundType, soundRef: ref, title, detail };
}

export function isSame(a: Sound, b: Sound | null): boolean {
  if (a.soundType !== b?.soundType) return false;
  return a.soundType === 'default' ? toneOf(a) === toneOf(b) : a.soundRef === b.soundRef;
}
