import { mdiBagSuitcaseOutline, mdiBellOutline, mdiPauseCircleOutline, mdiTimerSand } from '@mdi/js';
import type { ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { RANGES } from '@/store/model';
import { changeSettings } from '@/store/settings/thunks';
import { Divider } from '@/ui/Divider';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Stepper } from '@/ui/Stepper';
import { SwitchRow } from '@/ui/SwitchRow';

import { UntilRow } from './UntilRow';

const EARLY_SCAN = 'In that hour, scanning the tag in the app ends the morning early';

const STEP = 5;
const [LEAST, MOST] = RANGES.missedTimeoutMinutes;
const TIMEOUTS = Array.from({ length: (MOST - LEAST) / STEP + 1 }, (_, index) => LEAST + index * STEP);

export function RingingSection(): ReactNode {
  const dispatch = useAppDispatch();
  const { missedTimeoutMinutes, noticeBefore } = useAppSelector((state) => state.settings);
  const notifies = useAppSelector((state) => !state.phone.lacks.includes('notifications'));
  return (
    <Section title="Ringing">
      <Row
        icon={mdiTimerSand}
        label="Missed timeout"
        hint="How long it rings"
        trailing={
          <Stepper
            label="missed timeout"
            values={TIMEOUTS}
            value={missedTimeoutMinutes}
            format={(minutes) => `${minutes} min`}
            onChange={(minutes) => dispatch(changeSettings({ missedTimeoutMinutes: minutes }))}
          />
        }
      />
      <Divider />
      <SwitchRow
        icon={mdiBellOutline}
        label="Notice an hour before"
        hint={`${notifies ? 'A quiet notice that offers Skip.' : 'The notice needs the phone app.'} ${EARLY_SCAN}`}
        value={noticeBefore}
        onChange={(on) => dispatch(changeSettings({ noticeBefore: on }))}
      />
      <Divider />
      <UntilRow
        setting="pausedUntil"
        icon={mdiPauseCircleOutline}
        label="Pause all alarms"
        hint="Nothing rings before the day you choose"
        question="Choose the day on which they ring again"
        endLabel="Resume now"
      />
      <Divider />
      <UntilRow
        setting="awayUntil"
        icon={mdiBagSuitcaseOutline}
        label="Away from home"
        hint="Alarms ring, but need no tag"
        question="Choose the day on which tags are needed again"
        endLabel="I am home now"
      />
    </Section>
  );
}
