import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayName, weekFrom } from './calendar';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { radius } from './tokens';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  /** 0 is Sunday. */
  days: readonly number[];
  firstDay: number;
  /** Without it the chips only show the days, and a press goes to whatever holds them. */
  onChange?: (days: number[]) => void;
  dimmed?: boolean;
}

export function DayChips({ label, days, firstDay, onChange, dimmed }: Props): ReactNode {
  const { colors } = useTheme();
  const week = weekFrom(firstDay);
  const face = (day: number): ReactNode => {
    const on = days.includes(day);
    return (
      <View
        style={[
          styles.face,
          on && { backgroundColor: colors.well },
          onChange && [styles.live, { borderColor: colors.line }],
        ]}
      >
        <Text variant={on ? 'label' : 'caption'} maxScale={1.5} color={on && !dimmed ? 'days' : 'muted'}>
          {dayName(day).charAt(0)}
        </Text>
        {on && <View style={[styles.mark, { backgroundColor: dimmed ? colors.outline : colors.days }]} />}
      </View>
    );
  };

  if (!onChange) {
    const chosen = week.filter((day) => days.includes(day)).map(dayName);
    return (
      <View accessible role="img" aria-label={`${label}: ${chosen.join(', ') || 'none'}`} style={styles.week}>
        {week.map((day) => (
          <View key={day} style={styles.day}>
            {face(day)}
          </View>
        ))}
      </View>
    );
  }
  const toggle = (toggled: number): void =>
    onChange(weekFrom(0).filter((day) => days.includes(day) !== (day === toggled)));
  return (
    <View role="group" aria-label={label} style={styles.week}>
      {week.map((day) => (
        <Touchable
          key={day}
          role="checkbox"
          label={dayName(day)}
          aria-checked={days.includes(day)}
          onPress={() => toggle(day)}
          style={styles.day}
        >
          {face(day)}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  day: { flex: 1, minHeight: 48, justifyContent: 'center', paddingHorizontal: 2 },
  face: {
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  live: { minHeight: 40, borderWidth: 1 },
  mark: { position: 'absolute', bottom: 0, width: 12, height: 2 },
});
