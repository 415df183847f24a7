import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Keeps Android's Back from closing screens that cannot be seen, and then the app. */
export function useSwallowBack(): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);
}
