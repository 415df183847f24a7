import type { ReactNode } from 'react';
import { AppRegistry } from 'react-native';

import { createAndroidPlatform } from '@/platform/android';
import { createStore } from '@/store/createStore';
import { start } from '@/store/start';

import { App } from './App';
import { LockScreenApp } from './LockScreenApp';

// Android's two Activities share one JavaScript runtime, which outlives them both, and so they share one store.
const store = createStore(createAndroidPlatform());
void store.dispatch(start());

/** RingingActivity asks for this by name. The native side closes it when the ring ends. */
function LockScreenRoot(): ReactNode {
  return <LockScreenApp store={store} />;
}
AppRegistry.registerComponent('ringing', () => LockScreenRoot);

export default function Root(): ReactNode {
  return <App store={store} />;
}
