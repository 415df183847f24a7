import { mdiCheckBold } from '@mdi/js';
import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { useTheme } from './ThemeProvider';
import { duration, radius } from './tokens';
import { useGlide } from './useGlide';

/** The drawing of a switch, for Switch and SwitchRow. */
export function SwitchTrack({ value }: { value: boolean }): ReactNode {
  const { colors } = useTheme();
  const on = useGlide(value ? 1 : 0, duration.quick);
  const between = (off: number, full: number): Animated.AnimatedInterpolation<number> =>
    on.interpolate({ inputRange: [0, 1], outputRange: [off, full] });
  return (
    <View
      style={[
        styles.track,
        { backgroundColor: value ? colors.accent : colors.well, borderColor: value ? colors.accent : colors.outline },
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          {
            backgroundColor: value ? colors.card : colors.outline,
            transform: [{ translateX: between(2, 22) }, { scale: between(2 / 3, 1) }],
          },
        ]}
      >
        {value && <Icon path={mdiCheckBold} color="accentText" size={14} />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, height: 32, borderWidth: 2, borderRadius: radius.round, justifyContent: 'center' },
  thumb: { width: 24, height: 24, borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
