import { MINUTE } from '@/engine/time';

import { loaded } from './actions';
import { alarmDeleted } from './alarms/slice';
import { migrate } from './database/migrations';
import { readStored } from './database/read';
import { messageShown } from './messages';
import type { Stop } from './ports';
import { askEngine, receiveStatus } from './ringing/thunks';
import { loadFailed, loadStarted, phoneChanged } from './session';
import type { Thunk } from './state';
import { dropUnscannableTags, forgetMissingTags } from './tags/thunks';
import { errorText } from './text';

/** Connects the store to its device. The engine's status flows first, so that a ring shows even if the data will not load. */
export function start(): Thunk<Promise<void>> {
  return async (dispatch, _, { platform }) => {
    platform.host.subscribe((status) => dispatch(receiveStatus(status)));
    platform.phone.subscribe((phone) => {
      dispatch(phoneChanged(phone));
      void dispatch(askEngine({ type: 'woke' }));
    });
    void dispatch(askEngine({ type: 'woke' }));
    await dispatch(load());
  };
}

/** Loads the user's data. After a failure it can be tried again; the database is never reset. */
export function load(): Thunk<Promise<void>> {
  return async (dispatch, getState, { platform, database }) => {
    dispatch(loadStarted());
    try {
      await migrate(await database());
      const { stored, damaged } = await readStored(await database(), platform.clock.now());
      dispatch(loaded(stored));
      if (damaged > 0) {
        const items = damaged === 1 ? '1 saved item is' : `${damaged} saved items are`;
        dispatch(messageShown({ text: `${items} damaged and could not be read. Check your alarms.`, tone: 'warning' }));
      }
    } catch (error) {
      dispatch(loadFailed(errorText(error)));
      return;
    }
    const { status, alarms } = getState();
    if (status) dispatch(receiveStatus(status));
    for (const id of alarms.pendingIds) dispatch(alarmDeleted(id));
    dispatch(forgetMissingTags());
    dispatch(dropUnscannableTags());
  };
}

/** Refreshes the time and the status on each minute, for as long as a screen shows them. */
export function keepTime(): Thunk<Stop> {
  return (dispatch, _, { platform: { clock } }) => {
    const wait = (): Stop =>
      clock.after(MINUTE - (clock.now() % MINUTE), () => {
        cancel = wait();
        void dispatch(askEngine({ type: 'woke' }));
      });
    let cancel = wait();
    return () => cancel();
  };
}
