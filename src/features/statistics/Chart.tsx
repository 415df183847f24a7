import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DAY, dayOf } from '@/engine/time';
import { toIsoDate } from '@/store/dates';
import { useAppSelector, usePlatform } from '@/store/hooks';
import { dateTitle } from '@/ui/calendar';
import { dayAndMonth } from '@/ui/dayNames';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeProvider';
import { space } from '@/ui/tokens';

import { Bars, columns } from './Bars';
import { averageMinutes, figuresByDay, totalSnoozes } from './days';
import { useMornings } from './useMornings';
import { weekText } from './words';

const WEEKS = 4;
const DAYS = 7 * WEEKS;

export function Chart(): ReactNode {
  const { colors } = useTheme();
  const { offsetAt } = usePlatform().clock;
  const today = useAppSelector(({ session: { now } }) => dayOf(now + offsetAt(now)));
  // One day more than is drawn covers every zone's offset.
  const { mornings } = useMornings({ since: (today - DAYS) * DAY });
  const days = figuresByDay(mornings ?? [], today, DAYS, offsetAt);
  const weeks = Array.from({ length: WEEKS }, (_, week) => ({
    start: toIsoDate(today - DAYS + 1 + 7 * week),
    text: weekText(days.slice(7 * week, 7 * week + 7)),
  }));
  const average = averageMinutes(days);
  const miss = { height: 4, backgroundColor: colors.danger };
  return (
    <Section title={`Last ${WEEKS} weeks`}>
      <View
        accessible
        role="img"
        aria-label={weeks.map(({ start, text }) => `Week from ${dateTitle(start)}: ${text}.`).join(' ')}
        style={styles.chart}
      >
        <Bars
          title="Minutes to dismiss"
          summary={average === null ? 'None yet' : `${average} on average`}
          values={days.map(({ minutes }) => minutes)}
          step={10}
          height={88}
          color="accent"
        />
        <View style={styles.lower}>
          <Bars
            title="Snoozes"
            summary={`${totalSnoozes(days)} in all`}
            values={days.map(({ snoozes }) => snoozes || null)}
            step={2}
            height={40}
            color="muted"
          />
          <View style={columns.row}>
            {days.map(({ day, missed }) => (
              <View key={day} style={[columns.day, missed && miss]} />
            ))}
          </View>
          <View style={columns.row}>
            {weeks.map(({ start }) => (
              <Text key={start} variant="caption" maxScale={1.2} color="muted" style={columns.day}>
                {dayAndMonth(start)}
              </Text>
            ))}
          </View>
          {days.some(({ missed }) => missed) && (
            <View style={styles.key}>
              <View style={[styles.sample, miss]} />
              <Text variant="caption" color="muted" style={columns.day}>
                A day with a miss
              </Text>
            </View>
          )}
        </View>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.lg, padding: space.lg },
  lower: { gap: space.xs },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  sample: { width: space.md },
});
