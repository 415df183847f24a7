import { useEffect, useMemo, useRef } from 'react';
import { AppState } from 'react-native';

import { selectAlarm } from '@/store/alarms/selectors';
import { editAlarm } from '@/store/alarms/thunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsGuarded, selectOccurrences } from '@/store/ringing/selectors';

export interface NameDraft {
  type(alarmId: string, name: string): void;
  save(): void;
}

/**
 * Names that are being typed. They are kept here and not in the field, which the list drops as it scrolls. One whose
 * alarm falls due meanwhile, and needs its tag, waits until the scan.
 */
export function useNameDraft(): NameDraft {
  const dispatch = useAppDispatch();
  const typed = useRef(new Map<string, string>());
  const draft = useMemo<NameDraft>(
    () => ({
      type: (alarmId, name) => void typed.current.set(alarmId, name),
      save: () =>
        dispatch((_, getState) => {
          for (const [id, name] of typed.current) {
            if (selectIsGuarded(getState(), id)) continue;
            typed.current.delete(id);
            if (name !== selectAlarm(getState(), id)?.name) dispatch(editAlarm(id, { name }));
          }
        }),
    }),
    [dispatch],
  );

  const guarded = useAppSelector((state) => selectOccurrences(state).filter((each) => each.guarded).length);
  useEffect(() => draft.save(), [draft, guarded]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', draft.save);
    return () => subscription.remove();
  }, [draft]);
  return draft;
}
