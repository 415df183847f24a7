import type { ReactNode } from 'react';

import { clockOf, MINUTE } from '@/engine/time';
import { useAppSelector, usePlatform } from '@/store/hooks';
import { FlapClock } from '@/ui/FlapClock';

import { useNow } from './useNow';

export function RingClock({ size, stacked }: { size: number; stacked?: boolean }): ReactNode {
  const { clock } = usePlatform();
  const hour24 = useAppSelector((state) => state.phone.hour24);
  const now = useNow(MINUTE);
  return <FlapClock {...clockOf(now + clock.offsetAt(now))} hour24={hour24} size={size} stacked={stacked} />;
}
