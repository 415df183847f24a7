import type { ReactNode } from 'react';
import { AppRegistry } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createAndroidPlatform } from '@/platform/android';
import { createStore } from '@/store/createStore';
import { start } from '@/store/start';

import { App } from './App';
import { LockScreenApp } from './LockScreenApp';
import { useAsLockScreen, useIsLockScreenOpen } from './lockScreens';

// Android's two Activities share one JavaScript runtime, which outlives them both, and so they share one store.
const store = createStore(createAndroidPlatform());
void store.dispatch(start());

/** RingingActivity asks for this by name. The native side closes it when the ring ends. */
function LockScreenRoot(): ReactNode {
  useAsLockScreen();
  return <LockScreenApp store={store} />;
}
AppRegistry.registerComponent('ringing', () => LockScreenRoot);

/**
 * With no insets to start from, the app would wait for its first frame. A voice assistant opens it behind the lock
 * screen, where it gets none, and the alarm that was asked for would not be set until the next unlock.
 */
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export default function Root(): ReactNode {
  const covered = useIsLockScreenOpen();
  return (
    <SafeAreaInsetsContext value={NO_INSETS}>
      <App store={store} covered={covered} />
    </SafeAreaInsetsContext>
  );
}
