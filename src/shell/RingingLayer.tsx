import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { RingingScreen } from '@/features/ringing/RingingScreen';
import { useAppSelector } from '@/store/hooks';
import { selectOnScreen } from '@/store/ringing/selectors';
import { FloatingTop } from '@/ui/Floating';
import { palettes } from '@/ui/palette';
import { ThemeProvider } from '@/ui/ThemeProvider';
import { useBack } from '@/ui/useBack';

import { Messages } from './Messages';

export function useIsRinging(): boolean {
  return useAppSelector((state) => selectOnScreen(state) !== undefined);
}

/** Fills the window: dark from its first frame, and with the ringing screen for as long as there is a ring. */
export function RingingLayer(): ReactNode {
  const ringing = useIsRinging();
  useEffect(() => Keyboard.dismiss(), []);
  // Back would close screens that cannot be seen, and then the app.
  useBack(() => {});
  return (
    <ThemeProvider scheme="night">
      <View style={styles.layer}>
        {ringing && <RingingScreen />}
        {ringing && (
          <FloatingTop>
            <Messages undo={false} />
          </FloatingTop>
        )}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, backgroundColor: palettes.night.ground },
});
