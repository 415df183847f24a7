import type { ReactNode } from 'react';

import { startBrowserPlatform } from '@/platform/browser/platform';
import { preloadSqlite } from '@/platform/sqlite/expoSqlite';
import { createStore, type AppStore } from '@/store/createStore';
import { start } from '@/store/start';

import { App } from './App';
import { Starting } from './Starting';

// The worker loads while the rest of the app does.
preloadSqlite();

async function startApp(onOtherTab: () => void): Promise<AppStore> {
  const store = createStore(await startBrowserPlatform(onOtherTab));
  void store.dispatch(start());
  return store;
}

export default function Root(): ReactNode {
  return <Starting start={startApp}>{(store) => <App store={store} />}</Starting>;
}
