import { mdiVolumeOff } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/store/hooks';
import { Banner } from '@/ui/Banner';
import { space } from '@/ui/tokens';

/** It lies over the top of the screen: a warning that goes at a touch must not move the button under that touch. */
export function SoundWarning(): ReactNode {
  if (!useAppSelector((state) => state.phone.soundNeedsTap)) return null;
  return (
    <View style={styles.warning}>
      <Banner icon={mdiVolumeOff} message="Tap anywhere to turn the sound on" />
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { position: 'absolute', zIndex: 1, top: space.sm, left: space.sm, right: space.sm, pointerEvents: 'none' },
});
