import { useEffect, useState } from 'react';

/** Twice Android's double-tap time, for a sleepy finger. */
const PAUSE_MS = 600;

/** True for a moment after one occurrence takes the place of another, with its buttons under the same finger. */
export function useJustReplaced(id: string): boolean {
  const [settledId, setSettledId] = useState(id);
  useEffect(() => {
    // A finger moves in real time, even where the device's clock is simulated.
    const timer = setTimeout(() => setSettledId(id), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [id]);
  return id !== settledId;
}
