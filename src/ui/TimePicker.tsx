import { mdiKeyboardOutline } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { clockFace, twoDigits, typedHour, typedMinute, type ClockTime } from './clockFace';
import { DigitsField } from './DigitsField';
import { GridCell } from './GridCell';
import { Icon } from './Icon';
import { Text } from './Text';
import { space } from './tokens';

interface Props extends ClockTime {
  hour24: boolean;
  onChange: (time: ClockTime) => void;
}

// Six columns of 48 dp are 288: a 320 dp screen less a card's margins and padding.
const COLUMNS = [0, 1, 2, 3, 4, 5];

/** Every hour of the day has its own tile on a 12-hour clock too, so there is no AM/PM switch to forget. */
export function TimePicker({ hour, minute, hour24, onChange }: Props): ReactNode {
  const [invalid, setInvalid] = useState(false);
  const face = clockFace({ hour, minute }, hour24);
  const set = (change: Partial<ClockTime>): void => {
    setInvalid(false);
    onChange({ hour, minute, ...change });
  };

  const heading = (text: string): ReactNode => (
    <Text variant="overline" color="muted" style={styles.heading}>
      {text}
    </Text>
  );
  const row = (first: number, step: number, cell: (value: number) => ReactNode): ReactNode => (
    <View style={styles.row}>{COLUMNS.map((column) => cell(first + column * step))}</View>
  );
  const hourCell = (value: number): ReactNode => {
    const { hours, period } = clockFace({ hour: value, minute }, hour24);
    return (
      <GridCell
        key={value}
        label={`Hour ${hours} ${period}`.trim()}
        text={hours}
        selected={value === hour}
        onPress={() => set({ hour: value })}
      />
    );
  };
  const minuteCell = (value: number): ReactNode => (
    <GridCell
      key={value}
      label={`Minute ${twoDigits(value)}`}
      text={`:${twoDigits(value)}`}
      selected={value === minute}
      onPress={() => set({ minute: value })}
    />
  );

  return (
    <View>
      <View role="radiogroup" aria-label="Hours">
        {heading(hour24 ? 'Hour' : 'Hour, AM')}
        {row(0, 1, hourCell)}
        {row(6, 1, hourCell)}
        {!hour24 && heading('Hour, PM')}
        {row(12, 1, hourCell)}
        {row(18, 1, hourCell)}
      </View>
      <View role="radiogroup" aria-label="Minutes">
        {heading('Minute')}
        {row(0, 5, minuteCell)}
        {row(30, 5, minuteCell)}
      </View>
      <View style={styles.typing}>
        <Icon path={mdiKeyboardOutline} />
        <Text style={styles.word}>Exact time</Text>
        <View style={styles.fields}>
          <DigitsField
            label="Type the hour"
            text={face.hours}
            parse={(text) => typedHour(text, hour, hour24)}
            onChange={(value) => set({ hour: value })}
            onInvalid={setInvalid}
          />
          <Text variant="cell">:</Text>
          <DigitsField
            label="Type the minute"
            text={face.minutes}
            parse={typedMinute}
            onChange={(value) => set({ minute: value })}
            onInvalid={setInvalid}
          />
          {!hour24 && (
            <Text variant="cell" color="muted">
              {face.period}
            </Text>
          )}
        </View>
      </View>
      {invalid && (
        <Text role="alert" variant="caption" color="danger" style={styles.heading}>
          Hours go up to 23 and minutes up to 59.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.sm, paddingTop: space.sm, paddingBottom: 2 },
  row: { flexDirection: 'row' },
  typing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    paddingHorizontal: space.sm,
    paddingTop: space.sm,
  },
  word: { flexGrow: 1 },
  fields: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginStart: 'auto' },
});
