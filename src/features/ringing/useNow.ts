import { useCallback, useSyncExternalStore } from 'react';

import { SECOND, type Instant } from '@/engine/time';
import { usePlatform } from '@/store/hooks';
import type { Stop } from '@/store/ports';

/** The device's time, rounded down to `step`, and a redraw at each step. */
export function useNow(step: number): Instant {
  const { clock } = usePlatform();
  const subscribe = useCallback(
    (onStep: () => void): Stop => {
      const wait = (): Stop =>
        clock.after(step - (clock.now() % step), () => {
          cancel = wait();
          onStep();
        });
      let cancel = wait();
      return () => cancel();
    },
    [clock, step],
  );
  return useSyncExternalStore(subscribe, () => Math.floor(clock.now() / step) * step);
}

export function useSecondsUntil(instant: Instant): number {
  return Math.max(0, Math.floor((instant - useNow(SECOND)) / SECOND));
}
