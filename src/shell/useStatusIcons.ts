import { useEffect } from 'react';
import { AppState, StatusBar } from 'react-native';

/** Sets the colour of the status bar's icons. Android applies it only to the Activity in front, and there are two. */
export function useStatusIcons(light: boolean): void {
  useEffect(() => {
    const apply = (): void => StatusBar.setBarStyle(light ? 'light-content' : 'dark-content');
    apply();
    const subscription = AppState.addEventListener('change', apply);
    return () => subscription.remove();
  }, [light]);
}
