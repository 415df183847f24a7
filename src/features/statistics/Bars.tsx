import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/Text';
import type { ColorName } from '@/ui/theme';
import { useTheme } from '@/ui/ThemeProvider';
import { space } from '@/ui/tokens';

/** The room beside the bars for the number at the top of the scale. */
const SCALE = 32;

interface Props {
  title: string;
  summary: string;
  /** One for each day. Null draws nothing, and 0 a sliver. */
  values: (number | null)[];
  /** The top of the scale is a multiple of this. */
  step: number;
  height: number;
  color: ColorName;
}

export function Bars({ title, summary, values, step, height, color }: Props): ReactNode {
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
      <View
        style={[
          columns.row,
          styles.plot,
          { height: height + 2, borderTopColor: colors.line, borderBottomColor: colors.outline },
        ]}
      >
        <Text variant="caption" maxScale={1.2} color="muted" style={styles.scale}>
          {top}
        </Text>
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
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 3, marginEnd: SCALE },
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
  scale: { position: 'absolute', top: -11, right: -SCALE, width: SCALE, textAlign: 'right' },
  plot: { marginTop: space.lg, borderTopWidth: 1, borderBottomWidth: 1 },
});
