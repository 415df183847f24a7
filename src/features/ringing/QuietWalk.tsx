import { mdiVolumeLow } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SECOND, type Instant } from '@/engine/time';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { size, space } from '@/ui/tokens';

import type { LayoutProps } from './layout';
import { useNow } from './useNow';

/** Once used, the button leaves a line of its own height, so that no other control slides under the finger. */
export function QuietWalk({ occurrence, disabled, onAction }: LayoutProps): ReactNode {
  if (occurrence.actions.includes('quiet')) {
    return (
      <Button
        variant="tonal"
        icon={mdiVolumeLow}
        label="Quiet while I walk"
        disabled={disabled}
        onPress={() => onAction('quiet')}
        style={styles.place}
      />
    );
  }
  return occurrence.phase === 'ringing' && occurrence.quietUntil !== null && <Used until={occurrence.quietUntil} />;
}

function Used({ until }: { until: Instant }): ReactNode {
  const seconds = Math.floor((until - useNow(SECOND)) / SECOND);
  return (
    <View style={styles.place}>
      <Text variant="cell" color="muted" center>
        {seconds > 0 ? `Quiet for ${seconds} s` : 'The quiet is over'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { alignSelf: 'center', justifyContent: 'center', minHeight: size.row, paddingHorizontal: space.xl },
});
