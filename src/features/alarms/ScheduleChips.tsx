import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { nextRing } from '@/engine/nextRing';
import { scheduleOf } from '@/store/alarms/rules';
import { announce } from '@/store/alarms/thunks';
import { toDay, toIsoDate } from '@/store/dates';
import { useAppDispatch, useAppSelector, usePlatform } from '@/store/hooks';
import type { Alarm, AlarmFields } from '@/store/model';
import { selectSkippedRing } from '@/store/ringing/selectors';
import { askEngine, skipNext } from '@/store/ringing/thunks';
import { Chip } from '@/ui/Chip';
import { DateSheet } from '@/ui/DateSheet';
import { DAY_SETS } from '@/ui/dayNames';
import { textWidth } from '@/ui/fonts';

import { useWhen } from './useWhen';

interface Props {
  alarm: Alarm;
  onEdit: (change: Partial<AlarmFields>) => void;
}

/** On which days it rings: the usual sets, and then the exceptions. */
export function ScheduleChips({ alarm, onEdit }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { clock } = usePlatform();
  const { today, dateOf } = useWhen();
  const [sheet, setSheet] = useState<'date' | 'pause' | null>(null);
  const firstDay = useAppSelector((state) => state.phone.firstDayOfWeek);
  const skipped = useAppSelector((state) => selectSkippedRing(state, alarm.id) !== null);
  const pausedUntil = alarm.pausedUntil !== null && alarm.pausedUntil > today ? alarm.pausedUntil : null;

  async function toggleSkip(): Promise<void> {
    await dispatch(skipped ? askEngine({ type: 'unskip', alarmId: alarm.id }) : skipNext(alarm.id));
    // A refusal has a message of its own, which must stay.
    const changed = dispatch((_, getState) => (selectSkippedRing(getState(), alarm.id) !== null) !== skipped);
    if (changed) await dispatch(announce(alarm.id));
  }
  function firstDate(): string {
    const ring = nextRing(scheduleOf({ ...alarm, days: [], date: null }, null), clock.now(), clock.offsetAt);
    return ring ? dateOf(ring.at) : today;
  }

  return (
    <>
      <View style={styles.row}>
        {Object.entries(DAY_SETS).map(([label, days]) => {
          const selected = days.join() === alarm.days.join();
          const choose = (): void => onEdit({ days: selected ? [] : days });
          return <Chip key={label} label={label} selected={selected} onPress={choose} style={styles.chip} />;
        })}
      </View>
      <View style={styles.row}>
        <Chip
          label="Skip next"
          selected={skipped}
          disabled={!alarm.enabled}
          onPress={() => void toggleSkip()}
          style={styles.chip}
        />
        <Chip label="Pause" selected={pausedUntil !== null} onPress={() => setSheet('pause')} style={styles.chip} />
        <Chip label="On a date" selected={alarm.date !== null} onPress={() => setSheet('date')} style={styles.chip} />
      </View>
      {sheet === 'date' && (
        <DateSheet
          title="Ring on a date"
          subtitle="It rings once, on the day that you choose"
          clearLabel="Remove the date"
          value={alarm.date}
          min={firstDate()}
          onChange={(date) => onEdit({ date })}
          firstDay={firstDay}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'pause' && (
        <DateSheet
          title="Pause until"
          subtitle="It rings again from the day that you choose"
          clearLabel="Resume now"
          value={pausedUntil}
          min={toIsoDate(toDay(today) + 1)}
          onChange={(date) => onEdit({ pausedUntil: date })}
          firstDay={firstDay}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  chip: { flexGrow: 1, flexBasis: textWidth(96) },
});
