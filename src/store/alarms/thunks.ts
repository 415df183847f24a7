import { clockOf, HOUR } from '@/engine/time';
import { formatSpan, silenceLabel } from '@/engine/words';

import { messageShown, refuse } from '../messages';
import { alarmFieldsSchema, faultIn, LIMITS, NEW_ALARM, type Alarm, type AlarmFields } from '../model';
import { selectIsGuarded, selectNextRing } from '../ringing/selectors';
import type { RootState, Thunk } from '../state';
import { applyEdit, copyName, makeAlarm, tagsOf } from './rules';
import { selectAlarm, selectNextSortOrder } from './selectors';
import { alarmCreated, alarmEdited, alarmSwiped, deletionUndone } from './slice';

export const SCAN_FIRST = 'Scan your tag first';

/** Adds an alarm, by default at the next whole hour. Returns its id, or null if it was refused with a message. */
export function createAlarm(fields: Partial<AlarmFields> = {}): Thunk<string | null> {
  return (dispatch, getState, { platform: { clock, newId } }) => {
    const soon = clock.now() + HOUR;
    const { hour } = clockOf(soon + clock.offsetAt(soon));
    const place = { id: newId(), createdAt: clock.now(), sortOrder: selectNextSortOrder(getState()) };
    return dispatch(add(applyEdit(makeAlarm({ ...NEW_ALARM, hour, minute: 0 }, place), fields, clock)));
  };
}

/** Adds a copy, switched off, directly below. Returns its id, or null if it was refused with a message. */
export function copyAlarm(id: string): Thunk<string | null> {
  return (dispatch, getState, { platform: { clock, newId } }) => {
    const original = selectAlarm(getState(), id);
    if (!original) return null;
    const place = { id: newId(), createdAt: clock.now(), sortOrder: original.sortOrder + 1 };
    return dispatch(add(makeAlarm({ ...original, name: copyName(original.name), enabled: false }, place), id));
  };
}

function add(alarm: Alarm, below?: string): Thunk<string | null> {
  return (dispatch, getState, { platform }) => {
    const full = getState().alarms.ids.length >= LIMITS.alarms;
    const fault = full ? 'The list is full: it holds 1,000 alarms at most' : faultInAlarm(getState(), alarm);
    if (fault) return dispatch(refuse(fault, null));
    dispatch(alarmCreated({ alarm, below }));
    void dispatch(announce(alarm.id));
    platform.phone.askForNotifications();
    return alarm.id;
  };
}

/** Returns false if the edit was refused with a message. */
export function editAlarm(id: string, change: Partial<AlarmFields>): Thunk<boolean> {
  return (dispatch, getState, { platform }) => {
    const alarm = selectAlarm(getState(), id);
    if (!alarm || alarm.pendingDelete) return false;
    const edited = applyEdit(alarm, change, platform.clock);
    const fault = selectIsGuarded(getState(), id) ? SCAN_FIRST : faultInAlarm(getState(), edited);
    if (fault) return dispatch(refuse(fault, false));
    dispatch(alarmEdited(edited));
    void dispatch(announce(id));
    return true;
  };
}

/** Takes an alarm out of the list, and deletes it unless `undoDelete` follows in time. False if refused with a message. */
export function deleteAlarm(id: string): Thunk<boolean> {
  return (dispatch, getState) => {
    if (selectAlarm(getState(), id)?.pendingDelete !== false) return false;
    if (selectIsGuarded(getState(), id)) return dispatch(refuse(SCAN_FIRST, false));
    dispatch(alarmSwiped(id));
    return true;
  };
}

export function undoDelete(id: string): Thunk {
  return (dispatch, getState) => {
    if (selectAlarm(getState(), id)?.pendingDelete) dispatch(deletionUndone(id));
  };
}

function faultInAlarm({ tags, phone }: RootState, alarm: Alarm): string | null {
  if (alarm.nfcRequired && tags.ids.length === 0) return 'Register a tag first';
  if (alarm.nfcRequired && phone.nfc === 'none') return 'This phone has no NFC';
  if (tagsOf(alarm).some((tagId) => !tags.entities[tagId])) return 'That tag is no longer registered';
  const fault = faultIn(alarmFieldsSchema, alarm);
  return fault && `Not saved: ${fault}`;
}

/** Says when an alarm rings, but only once it is both written and armed. */
export function announce(id: string): Thunk<Promise<void>> {
  return async (dispatch, getState, { platform, synced }) => {
    if (!(await synced())) return;
    const state = getState();
    const alarm = selectAlarm(state, id);
    if (!alarm || alarm.pendingDelete) return;
    const next = selectNextRing(state, id);

    let text = 'Alarm is off';
    if (alarm.enabled && !state.phone.exactAlarms) text = 'Saved, but it cannot ring until alarms are allowed';
    else if (next !== null) {
      const silence = silenceLabel(alarm);
      text = `Rings in ${formatSpan(next - platform.clock.now())}${silence ? ` · ${silence}` : ''}`;
    } else if (alarm.enabled) text = 'Saved, with no ring to come';
    dispatch(messageShown({ text, tone: 'plain' }));
  };
}
