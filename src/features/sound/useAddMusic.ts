import { useEffect, useRef, useState } from 'react';

import { usePlatform } from '@/store/hooks';
import type { MusicKind } from '@/store/ports';
import { errorText } from '@/store/text';

import { musicChoice, type Choice } from './choices';

interface Adder {
  /** Absent where the device lists its music itself. */
  add?: () => void;
  busy: boolean;
  fault: string | null;
}

/** Hands music over through a file picker. What is added is also chosen, unless the user has moved on meanwhile. */
export function useAddMusic(kind: MusicKind, onChoose: (choice: Choice) => void): Adder {
  const { music } = usePlatform();
  const [busy, setBusy] = useState(false);
  const [fault, setFault] = useState<string | null>(null);
  const latest = useRef<object | null>(null);
  useEffect(() => () => void (latest.current = null), []);

  async function add(): Promise<void> {
    const tap = (latest.current = {});
    setBusy(true);
    setFault(null);
    try {
      const item = await music.add?.(kind);
      if (item && latest.current === tap) onChoose(musicChoice(kind, item));
    } catch (error) {
      setFault(errorText(error));
    }
    setBusy(false);
  }

  return { add: music.add && (() => void add()), busy, fault };
}
