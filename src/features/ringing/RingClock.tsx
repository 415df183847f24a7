import type { ReactNode } from 'react';

import { clockOf, MINUTE } from '@/engine/time';
import { useAppSelector, usePlatform } from '@/store/hooks';
import { FlapClock } from '@/ui/FlapClock';

import { useNow } from './useNow';

/** The smallest digits that a sleeper can be asked to read. */
export const LEAST_CLOCK = 88;

export function RingClock({ size, stacked }: { size: number; stacked?: boolean }): ReactNode {
  const { clock } = usePlatform();
  const hour24 = useAppSelector((state) => state.phone.hour24);
  const now = useNow(MINUTE);
  return <FlapClock {...clockOf(now + clock.offsetAt(now))} hour24={hour24} size={size} stacked={stacked} />;
}
