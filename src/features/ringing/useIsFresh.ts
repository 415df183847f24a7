import { useEffect, useState } from 'react';

import { SECOND } from '@/engine/time';
import { usePlatform } from '@/store/hooks';

const SHOWN_FOR = 5 * SECOND;

/** True for a while after `serial` changes. Whatever it stood at on the first render belongs to an earlier ring. */
export function useIsFresh(serial: number | undefined): boolean {
  const { clock } = usePlatform();
  const [stale, setStale] = useState(serial);
  const fresh = serial !== stale;
  useEffect(() => (fresh ? clock.after(SHOWN_FOR, () => setStale(serial)) : undefined), [clock, fresh, serial]);
  return fresh;
}
