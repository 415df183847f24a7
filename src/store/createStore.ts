import { combineSlices, configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import { alarmsSlice } from './alarms/slice';
import { listenForDeletions } from './alarms/undo';
import { messagesSlice } from './messages';
import type { Database, Platform } from './ports';
import { foldedSlice, statusSlice } from './ringing/slice';
import { phoneSlice, sessionSlice } from './session';
import { settingsSlice } from './settings/slice';
import type { Dispatch, RootState, Services } from './state';
import { statsSlice } from './statistics/slice';
import { keepInSync } from './sync';
import { tagsSlice } from './tags/slice';

export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: Dispatch };

const reducer = combineSlices(
  alarmsSlice,
  tagsSlice,
  settingsSlice,
  statsSlice,
  foldedSlice,
  statusSlice,
  phoneSlice,
  sessionSlice,
  messagesSlice,
);

/** An empty store on a device. Dispatch `start()` to connect and load it. */
export function createStore(platform: Platform): AppStore {
  let opened: Database | undefined;
  const services: Services = {
    platform,
    database: async () => (opened ??= await platform.openDatabase()),
    synced: () => synced(),
  };
  const listeners = createListenerMiddleware<RootState, Dispatch, Services>({ extra: services });
  const store = configureStore({
    reducer,
    preloadedState: { phone: platform.phone.state() },
    devTools: false,
    // The two checks walk the whole state at each action, which is slow with a thousand alarms.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false }).prepend(
        listeners.middleware,
      ),
  });
  const synced = keepInSync(listeners.startListening, store, services);
  listenForDeletions(listeners.startListening);
  return store;
}
