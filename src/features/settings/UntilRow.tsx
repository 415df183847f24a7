import { useState, type ReactNode } from 'react';

import { dateAt, toDay, toIsoDate } from '@/store/dates';
import { useAppDispatch, useAppSelector, usePlatform } from '@/store/hooks';
import { changeSettings } from '@/store/settings/thunks';
import { DateSheet } from '@/ui/DateSheet';
import { dateInSentence } from '@/ui/dayNames';
import { Row } from '@/ui/Row';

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
        <DateSheet
          title={label}
          subtitle={question}
          clearLabel={endLabel}
          value={until}
          min={toIsoDate(toDay(today) + 1)}
          firstDay={firstDay}
          onChange={(date) => dispatch(changeSettings({ [setting]: date }))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
