import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/store/hooks';
import { Card } from '@/ui/Card';
import { DayChips } from '@/ui/DayChips';
import { DAY_SETS } from '@/ui/dayNames';
import { SwitchTrack } from '@/ui/SwitchTrack';
import { Text } from '@/ui/Text';
import { TimeText } from '@/ui/TimeText';
import { space } from '@/ui/tokens';

/** A sample card that shows all five colours, and so is on a 12-hour clock on every phone. */
export function AlarmPreview(): ReactNode {
  const firstDay = useAppSelector((state) => state.phone.firstDayOfWeek);
  return (
    <Card accessible role="img" aria-label="A sample alarm in these colors" style={styles.card}>
      <View style={styles.row}>
        <View style={styles.words}>
          <TimeText hour={6} minute={30} hour24={false} />
          <Text variant="title" color="name">
            Wake up
          </Text>
        </View>
        <SwitchTrack value />
      </View>
      <DayChips label="Days" days={DAY_SETS.Weekdays} firstDay={firstDay} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm, paddingBottom: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm },
  words: { flex: 1 },
});
