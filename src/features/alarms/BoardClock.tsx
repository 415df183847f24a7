import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/store/hooks';
import { longDate } from '@/ui/dayNames';
import { FlapClock } from '@/ui/FlapClock';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';

import { useWhen } from './useWhen';

/** With no alarm to announce, the board tells the time. */
export function BoardClock(): ReactNode {
  const { today, hour24, clockAt } = useWhen();
  const now = useAppSelector((state) => state.session.now);
  return (
    <View style={styles.clock}>
      <Text role="heading" aria-level={1} variant="overline" maxScale={1.3} color="muted" center>
        {longDate(today)}
      </Text>
      <FlapClock {...clockAt(now)} hour24={hour24} size={88} />
    </View>
  );
}

const styles = StyleSheet.create({ clock: { alignItems: 'center', gap: space.md, paddingVertical: space.xxl } });
