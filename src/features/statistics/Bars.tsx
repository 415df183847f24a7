import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/Text';
import type { ColorName } from '@/ui/theme';
import { useTheme } from '@/ui/ThemeProvider';
import { space } from '@/ui/tokens';

interface Props {
  title: string;
  summary: string;
  /** One for each day. Null draws nothing, and 0 a sliver. */
  values: (number | null)[];
  /** The top of the scale is a multiple of this. */
  step: number;
  unit?: string;
  height: number;
  color: ColorName;
}

export function Bars({ title, summary, values, step, unit = '', height, color }: Props): ReactNode {
  const { colors } = useTheme();
  const top = step * Math.max(1, ...values.map((value) => Math.ceil((value ?? 0) / step)));
  return (
    <View>
      <View style={styles.heading}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="muted">
          {summary}
        </Text>
      </View>
      <View style={styles.scale}>
        <Text variant="caption" color="muted">{`${top}${unit}`}</Text>
        <View style={[styles.rule, { backgroundColor: colors.line }]} />
      </View>
      <View style={[columns.row, styles.plot, { height, borderColor: colors.outline }]}>
        {values.map((value, day) => (
          <View
            key={day}
            style={[
              columns.day,
              value !== null && { height: Math.max(2, (height * value) / top), backgroundColor: colors[color] },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

/** For anything that has to line up with the bars. */
export const columns = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  day: { flex: 1 },
});

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  scale: { alignItems: 'flex-start', marginTop: space.xs },
  rule: { alignSelf: 'stretch', height: 1 },
  plot: { borderBottomWidth: 1 },
});
