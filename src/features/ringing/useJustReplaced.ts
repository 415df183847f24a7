import { useEffect, useState } from 'react';

import { afterMoment } from '@/ui/afterMoment';

/** Twice Android's double-tap time, for a sleepy finger. */
const PAUSE_MS = 600;

/** True for a moment after one occurrence takes the place of another, with its buttons under the same finger. */
export function useJustReplaced(id: string): boolean {
  const [settledId, setSettledId] = useState(id);
  useEffect(() => afterMoment(PAUSE_MS, () => setSettledId(id)), [id]);
  return id !== settledId;
}
