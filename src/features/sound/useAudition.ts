import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import type { Sound } from '@/engine/plan';
import { useAppSelector, usePlatform } from '@/store/hooks';
import { selectOnScreen } from '@/store/ringing/selectors';

import { isSame, type Choice } from './choices';

export interface Audition {
  playing: Sound | null;
  /** The latest choice that was tapped, if it would not play. */
  unplayable: Choice | null;
  togglePreview(choice: Choice): void;
  choose(choice: Choice): void;
}

/** Previews and chooses sounds, once they are known to play. A preview ends with its list, at a ring, or when the app is left. */
export function useAudition(onChoose: (choice: Choice) => void): Audition {
  const { music } = usePlatform();
  const ringing = useAppSelector((state) => selectOnScreen(state) !== undefined);
  const [playing, setPlaying] = useState<Sound | null>(null);
  const [unplayable, setUnplayable] = useState<Choice | null>(null);
  // Only the latest tap counts, and none once the list has gone.
  const latest = useRef<object | null>(null);
  if (ringing && playing) setPlaying(null);

  useEffect(() => () => void (latest.current = null), []);

  useEffect(() => {
    if (!playing) return;
    music.preview(playing);
    const leaving = AppState.addEventListener('change', (state) => state === 'active' || setPlaying(null));
    return () => {
      leaving.remove();
      music.preview(null);
    };
  }, [music, playing]);

  async function ifPlayable(choice: Choice, then: (sound: Sound) => void): Promise<void> {
    const tap = (latest.current = {});
    setPlaying(null);
    const sound = { soundType: choice.soundType, soundRef: choice.soundRef };
    const playable = await music.canRead(sound).catch(() => false);
    if (latest.current !== tap) return;
    setUnplayable(playable ? null : choice);
    if (playable) then(sound);
  }

  return {
    playing,
    unplayable,
    togglePreview: (choice) => (isSame(choice, playing) ? setPlaying(null) : void ifPlayable(choice, setPlaying)),
    choose: (choice) => void ifPlayable(choice, () => onChoose(choice)),
  };
}
