import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { addMonths, dateTitle, dayName, monthOf, monthTitle, monthWeeks, weekFrom } from './calendar';
import { GridCell } from './GridCell';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { size, space } from './tokens';

interface Props {
  label: string;
  /** 'YYYY-MM-DD', as are `min` and `max`. */
  value: string | null;
  min: string;
  max?: string;
  /** 0 is Sunday. */
  firstDay: number;
  onChange: (date: string) => void;
}

export function DatePicker({ label, value, min, max = '9999-12-31', firstDay, onChange }: Props): ReactNode {
  const [month, setMonth] = useState(monthOf(value !== null && value > min ? value : min));
  return (
    <View>
      <View style={styles.header}>
        <Text variant="title" maxScale={1.25} aria-live="polite" style={styles.title}>
          {monthTitle(month)}
        </Text>
        <IconButton
          icon={mdiChevronLeft}
          label="Previous month"
          disabled={month <= monthOf(min)}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon={mdiChevronRight}
          label="Next month"
          disabled={month >= monthOf(max)}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weekFrom(firstDay).map((day) => (
          <Text key={day} variant="overline" color="muted" center style={styles.column}>
            {dayName(day).charAt(0)}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={label}>
        {monthWeeks(month, firstDay).map((week, index) => (
          <View key={index} style={[styles.row, styles.week]}>
            {week.map((date, column) =>
              date === null ? (
                <View key={column} style={styles.column} />
              ) : (
                <GridCell
                  key={column}
                  label={dateTitle(date)}
                  text={String(Number(date.slice(8)))}
                  selected={date === value}
                  disabled={date < min || date > max}
                  onPress={() => onChange(date)}
                />
              ),
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingStart: space.sm },
  row: { flexDirection: 'row' },
  week: { minHeight: size.target },
  column: { flex: 1 },
});
