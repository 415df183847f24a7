import { useEffect, type ReactNode } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import type { AppStore } from '@/store/createStore';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { Stop } from '@/store/ports';
import { keepTime } from '@/store/start';
import { ThemeProvider } from '@/ui/ThemeProvider';

import { ToastProvider } from './ToastProvider';

/** All that a screen expects around it. */
export function Providers({ store, children }: { store: AppStore; children: ReactNode }): ReactNode {
  return (
    <Provider store={store}>
      <GestureHandlerRootView style={styles.fill}>
        <SafeAreaProvider>
          <Connected>{children}</Connected>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}

function Connected({ children }: { children: ReactNode }): ReactNode {
  const colors = useAppSelector((state) => state.settings);
  useTimeWhileVisible();
  return (
    <ThemeProvider colors={colors}>
      <ToastProvider>{children}</ToastProvider>
    </ThemeProvider>
  );
}

function useTimeWhileVisible(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    let stop: Stop | undefined;
    const follow = (): void => {
      stop?.();
      stop = AppState.currentState === 'background' ? undefined : dispatch(keepTime());
    };
    follow();
    const subscription = AppState.addEventListener('change', follow);
    return () => {
      subscription.remove();
      stop?.();
    };
  }, [dispatch]);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
