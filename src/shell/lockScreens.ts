import { useEffect, useSyncExternalStore } from 'react';

// One may open before the last has gone, so they are counted.
let open = 0;
const listeners = new Set<() => void>();

function count(change: number): void {
  open += change;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Counts the caller as the root of a ringing Activity, which stays mounted until that is destroyed. */
export function useAsLockScreen(): void {
  useEffect(() => {
    count(1);
    return () => count(-1);
  }, []);
}

export function useIsLockScreenOpen(): boolean {
  return useSyncExternalStore(subscribe, () => open > 0);
}
