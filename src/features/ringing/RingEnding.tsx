import type { ReactNode } from 'react';

import type { OccurrenceView } from '@/engine/status';
import { formatTime } from '@/engine/words';
import { useAppSelector, usePlatform } from '@/store/hooks';
import { Text } from '@/ui/Text';

import { endingText } from './words';

export function RingEnding({ occurrence }: { occurrence: OccurrenceView }): ReactNode {
  const { clock } = usePlatform();
  const hour24 = useAppSelector((state) => state.phone.hour24);
  const text = endingText(occurrence, formatTime(occurrence.until + clock.offsetAt(occurrence.until), hour24));
  if (text === null) return null;
  return (
    <Text variant="caption" maxScale={1.3} color="muted" center>
      {text}
    </Text>
  );
}
