import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { OccurrenceView } from '@/engine/status';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectOnScreen } from '@/store/ringing/selectors';
import { askEngine } from '@/store/ringing/thunks';
import { Screen } from '@/ui/Screen';
import { ThemeProvider } from '@/ui/ThemeProvider';
import { space } from '@/ui/tokens';

import { ButtonLayout } from './ButtonLayout';
import { SoundWarning } from './SoundWarning';
import { SwipeLayout } from './SwipeLayout';
import { useJustReplaced } from './useJustReplaced';

/** The ring or stay-up check that is under way. It needs only the engine's status, so it works before the data loads. */
export function RingingScreen(): ReactNode {
  const occurrence = useAppSelector(selectOnScreen);
  if (!occurrence) return null;
  return (
    <ThemeProvider scheme="night">
      <Screen scroll={false}>
        <SoundWarning />
        <Ring occurrence={occurrence} />
      </Screen>
    </ThemeProvider>
  );
}

function Ring({ occurrence }: { occurrence: OccurrenceView }): ReactNode {
  const dispatch = useAppDispatch();
  const swipes = useAppSelector((state) => state.settings.altRingScreen);
  const disabled = useJustReplaced(occurrence.id);
  const [room, setRoom] = useState<{ width: number; height: number }>(useWindowDimensions());
  const Layout = swipes && occurrence.phase === 'ringing' ? SwipeLayout : ButtonLayout;
  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      {/* The key drops a press, a drag or a wrong tag that was meant for what came before, and fits it afresh. */}
      <Layout
        key={`${occurrence.id} ${occurrence.phase} ${swipes && room.height}`}
        occurrence={occurrence}
        width={room.width}
        height={room.height}
        disabled={disabled}
        onAction={(type) => void dispatch(askEngine({ type, occurrenceId: occurrence.id }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ room: { flex: 1, padding: space.lg } });
