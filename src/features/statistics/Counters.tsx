import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/store/hooks';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { textWidth } from '@/ui/fonts';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';

export function Counters(): ReactNode {
  const { dismissed, snoozed, missed, created, deleted } = useAppSelector((state) => state.stats);
  // A third of a 320 dp screen holds three of the large digits.
  const large = Math.max(dismissed, snoozed, missed) < 1000;
  return (
    <Card>
      <View style={styles.row}>
        <Counter label="Dismissed" count={dismissed} large={large} />
        <Counter label="Snoozed" count={snoozed} large={large} />
        <Counter label="Missed" count={missed} large={large} />
      </View>
      <Divider />
      <View style={styles.row}>
        <Counter label="Created" count={created} />
        <Counter label="Deleted" count={deleted} />
        <View style={styles.counter} />
      </View>
    </Card>
  );
}

function Counter({ label, count, large }: { label: string; count: number; large?: boolean }): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}: ${count}`} style={styles.counter}>
      <Text variant={large ? 'time' : 'display'}>{count}</Text>
      <Text variant="overline" color="muted">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, padding: space.lg, paddingTop: space.md },
  counter: { flexGrow: 1, flexBasis: textWidth(84) },
});
