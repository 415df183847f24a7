import { useEffect, useState, type ReactNode } from 'react';

import { findProblems, PROBLEMS, type Problem } from '@/engine/readiness';
import { selectAlarm } from '@/store/alarms/selectors';
import { editAlarm } from '@/store/alarms/thunks';
import { useAppDispatch, useAppSelector, usePlatform } from '@/store/hooks';
import { NEW_ALARM, type Alarm } from '@/store/model';
import { Banner } from '@/ui/Banner';
import type { Action } from '@/ui/tones';

const FIXES: Record<Problem, string> = {
  exactAlarms: 'Allow alarms',
  doNotDisturb: 'Change',
  background: 'Lift them',
  volume: `Set to ${NEW_ALARM.volume}`,
  battery: 'Battery',
  notifications: 'Turn on',
  fullScreen: 'Allow',
  nfc: 'Turn on NFC',
  sound: 'Allow music',
};

/** Names whatever can spoil the next alarm, each with its fix. It draws nothing when all is well. */
export function Readiness({ onPickSound }: { onPickSound: (alarmId: string) => void }): ReactNode {
  const dispatch = useAppDispatch();
  const platform = usePlatform();
  const phone = useAppSelector((state) => state.phone);
  const alarm = useAppSelector((state) => selectAlarm(state, state.status?.upcoming?.alarmId ?? ''));
  const needsTag = useAppSelector((state) => state.status?.upcoming?.needsTag ?? false);
  const soundReadable = useSoundReadable(alarm);

  // No alarm can be armed without exact alarms, so that is said even before there is one.
  const problems = findProblems({ ...phone, soundReadable }, { volume: alarm?.volume ?? 0, needsTag }).filter(
    (problem) => alarm || problem === 'exactAlarms',
  );

  function fixFor(problem: Problem): Action {
    const label = FIXES[problem];
    const id = alarm?.id ?? '';
    if (problem === 'volume') return { label, onPress: () => dispatch(editAlarm(id, { volume: NEW_ALARM.volume })) };
    if (problem === 'sound' && phone.musicAccess === 'granted') {
      return { label: 'Choose again', onPress: () => onPickSound(id) };
    }
    return { label, onPress: () => platform.phone.fix(problem) };
  }

  return problems.map((problem) => (
    <Banner
      key={problem}
      tone={problem === 'exactAlarms' ? 'danger' : 'warning'}
      message={PROBLEMS[problem]}
      action={fixFor(problem)}
    />
  ));
}

/** Asked afresh whenever the phone's state arrives, which it does each time the app comes to the front. */
function useSoundReadable(alarm: Alarm | undefined): boolean {
  const { music } = usePlatform();
  const phone = useAppSelector((state) => state.phone);
  const { soundType, soundRef } = alarm ?? NEW_ALARM;
  const [unreadable, setUnreadable] = useState<{ soundRef: string | null } | null>(null);
  useEffect(() => {
    if (soundType === 'default') return;
    let current = true;
    void music
      .canRead({ soundType, soundRef })
      .catch(() => false)
      .then((readable) => current && setUnreadable(readable ? null : { soundRef }));
    return () => void (current = false);
  }, [music, phone, soundType, soundRef]);
  return soundType === 'default' || unreadable?.soundRef !== soundRef;
}
