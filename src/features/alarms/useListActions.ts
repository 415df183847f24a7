import { useMemo } from 'react';
import { Keyboard } from 'react-native';

import { copyAlarm, createAlarm, deleteAlarm } from '@/store/alarms/thunks';
import { useAppDispatch } from '@/store/hooks';
import { testAlarm } from '@/store/ringing/thunks';

import { useNameDraft, type NameDraft } from './useNameDraft';

type OnAlarm = (alarmId: string) => void;

export interface Detours {
  onOpenOptions: OnAlarm;
  onPickSound: OnAlarm;
}

export interface ListActions extends Record<
  'toggle' | 'copy' | 'remove' | 'test' | 'openOptions' | 'pickSound',
  OnAlarm
> {
  add: () => void;
  name: NameDraft;
}

/** What cards ask of the list, as one object that stays the same. */
export function useListActions(wiring: Detours & { toggle: OnAlarm; reveal: OnAlarm }): ListActions {
  const { onOpenOptions, onPickSound, toggle, reveal } = wiring;
  const dispatch = useAppDispatch();
  const name = useNameDraft();
  return useMemo(() => {
    // On a phone a tap leaves the focus in the field, so each of these has to save the name first.
    function named<Args extends unknown[]>(action: (...args: Args) => unknown): (...args: Args) => void {
      return (...args) => {
        name.save();
        Keyboard.dismiss();
        action(...args);
      };
    }
    const show = (id: string | null): unknown => id !== null && reveal(id);
    return {
      name,
      add: named(() => show(dispatch(createAlarm()))),
      copy: named((id: string) => show(dispatch(copyAlarm(id)))),
      remove: named((id: string) => dispatch(deleteAlarm(id))),
      test: named((id: string) => dispatch(testAlarm(id))),
      toggle: named(toggle),
      openOptions: named(onOpenOptions),
      pickSound: named(onPickSound),
    };
  }, [dispatch, name, onOpenOptions, onPickSound, reveal, toggle]);
}
