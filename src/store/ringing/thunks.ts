import type { UserEvent } from '@/engine/events';
import type { Status } from '@/engine/status';

import { statusReceived } from '../actions';
import { SCAN_FIRST } from '../alarms/thunks';
import { refuse } from '../messages';
import type { Thunk } from '../state';
import { errorText } from '../text';
import { selectIsGuarded } from './selectors';
import { foldedOf } from './slice';

export function receiveStatus(status: Status): Thunk {
  return (dispatch, getState, { platform }) => {
    const { session, folded } = getState();
    const known = session.stage === 'ready' ? foldedOf(folded, status.journal.id) : Infinity;
    const entries = status.journal.entries.filter(({ seq }) => seq > known);
    dispatch(statusReceived({ status, entries, now: platform.clock.now() }));
  };
}

/** Passes a tap to the engine, which decides what it does. */
export function askEngine(event: UserEvent | { type: 'woke' }): Thunk<Promise<void>> {
  return async (dispatch, _, { platform }) => {
    try {
      await platform.host.send(event);
    } catch (error) {
      dispatch(refuse(`That did not work: ${errorText(error)}`, null));
    }
  };
}

/** Skips an alarm's next scheduled ring. `askEngine({ type: 'unskip', alarmId })` undoes it. */
export function skipNext(alarmId: string): Thunk<Promise<void>> {
  return async (dispatch, getState, { synced }) => {
    if (selectIsGuarded(getState(), alarmId)) return dispatch(refuse(SCAN_FIRST, undefined));
    await synced();
    const { status } = getState();
    const at = status?.afterSnooze[alarmId] ?? status?.next[alarmId];
    if (at !== undefined) await dispatch(askEngine({ type: 'skip', alarmId, at }));
  };
}

/** Rings an alarm in ten seconds, with its latest edits. */
export function testAlarm(alarmId: string): Thunk<Promise<void>> {
  return async (dispatch, _, { synced }) => {
    if (await synced()) await dispatch(askEngine({ type: 'test', alarmId }));
  };
}
