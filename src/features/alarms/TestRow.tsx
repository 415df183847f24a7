import { mdiBellRingOutline } from '@mdi/js';
import { useEffect, useState, type ReactNode } from 'react';

import { TEST_DELAY } from '@/engine/actions';
import type { OccurrenceView } from '@/engine/status';
import { SECOND } from '@/engine/time';
import { useAppDispatch, useAppSelector, usePlatform } from '@/store/hooks';
import type { Stop } from '@/store/ports';
import { selectOccurrences } from '@/store/ringing/selectors';
import { askEngine } from '@/store/ringing/thunks';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Row';

/** The alarm's test while there is one, and otherwise, given `onStart`, the way to start one. */
export function TestRow({ alarmId, onStart }: { alarmId: string; onStart?: () => void }): ReactNode {
  const test = useAppSelector((state) =>
    selectOccurrences(state).find((each) => each.test && each.alarmId === alarmId),
  );
  if (test) return <Countdown key={test.id} test={test} />;
  const hint = `A real ring after ${TEST_DELAY / SECOND} s, not counted`;
  return onStart && <Row icon={mdiBellRingOutline} label="Test this alarm" hint={hint} onPress={onStart} />;
}

function Countdown({ test }: { test: OccurrenceView }): ReactNode {
  const dispatch = useAppDispatch();
  const { clock } = usePlatform();
  const canLock = useAppSelector((state) => !state.phone.lacks.includes('ringsWhenClosed'));
  const [now, setNow] = useState(() => clock.now());
  const counting = test.phase === 'waiting';
  useEffect(() => {
    if (!counting) return;
    const wait = (): Stop =>
      clock.after(SECOND, () => {
        stop = wait();
        setNow(clock.now());
      });
    let stop = wait();
    return () => stop();
  }, [clock, counting]);

  const label = counting ? `Test rings in ${Math.max(1, Math.round((test.until - now) / SECOND))} s` : 'Test under way';
  const cancel = (): void => void dispatch(askEngine({ type: 'dismiss', occurrenceId: test.id }));
  return (
    <Row
      icon={mdiBellRingOutline}
      iconColor="accentText"
      label={label}
      hint={canLock ? 'Lock the phone now' : 'Keep this tab open'}
      trailing={<Button variant="text" label="Cancel test" text="Cancel" onPress={cancel} />}
    />
  );
}
