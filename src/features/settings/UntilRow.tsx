import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { dateAt, toDay, toIsoDate, type IsoDate } from '@/store/dates';
import { useAppDispatch, useAppSelector, usePlatform } from '@/store/hooks';
import { changeSettings } from '@/store/settings/thunks';
import { DatePicker } from '@/ui/DatePicker';
import { dateInSentence } from '@/ui/dayNames';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { space } from '@/ui/tokens';

interface Props {
  setting: 'pausedUntil' | 'awayUntil';
  icon: string;
  label: string;
  hint: string;
  /** Says what happens on the chosen day. */
  question: string;
  endLabel: string;
}

/** A setting that holds until a date, and then ends by itself. */
export function UntilRow({ setting, icon, label, hint, question, endLabel }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { offsetAt } = usePlatform().clock;
  const today = useAppSelector((state) => dateAt(state.session.now, offsetAt));
  const stored = useAppSelector((state) => state.settings[setting]);
  const firstDay = useAppSelector((state) => state.phone.firstDayOfWeek);
  const [open, setOpen] = useState(false);
  const until = stored !== null && stored > today ? stored : null;
  const choose = (date: IsoDate | null): void => {
    if (dispatch(changeSettings({ [setting]: date }))) setOpen(false);
  };
  return (
    <>
      <Row
        icon={icon}
        iconColor={until ? 'accentText' : 'muted'}
        label={label}
        value={until ? `Until ${dateInSentence(until, today)}` : 'Off'}
        hint={hint}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title={label}
          subtitle={question}
          action={until ? { label: endLabel, onPress: () => choose(null) } : undefined}
          onClose={() => setOpen(false)}
        >
          <View style={styles.calendar}>
            <DatePicker
              label={question}
              value={until}
              min={toIsoDate(toDay(today) + 1)}
              firstDay={firstDay}
              onChange={choose}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ calendar: { padding: space.sm } });
