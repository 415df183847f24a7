import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Instant } from '@/engine/time';
import { Text } from '@/ui/Text';

import type { LayoutProps } from './layout';
import { RingButton, ringButtonShape } from './RingButton';
import { useSecondsUntil } from './useNow';

/** Once used, the button leaves a line of its own height, so that no other control slides under the finger. */
export function QuietWalk({ occurrence, disabled, onAction }: LayoutProps): ReactNode {
  if (occurrence.actions.includes('quiet')) {
    return <RingButton tonal label="Quiet while I walk" disabled={disabled} onPress={() => onAction('quiet')} />;
  }
  return occurrence.phase === 'ringing' && occurrence.quietUntil !== null && <Used until={occurrence.quietUntil} />;
}

function Used({ until }: { until: Instant }): ReactNode {
  const seconds = useSecondsUntil(until);
  return (
    <View style={ringButtonShape}>
      <Text variant="headline" maxScale={1.4} color="muted" center>
        {seconds > 0 ? `Quiet for ${seconds} s` : 'The quiet is over'}
      </Text>
    </View>
  );
}
