import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeepScrolling } from './KeepScrolling';
import { onKeys } from './keys';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { opacity, radius, size, space } from './tokens';
import { useSliderGesture } from './useSliderGesture';

interface Props {
  label: string;
  value: number;
  /** Called once, when the finger lifts. */
  onChange: (value: number) => void;
  max?: number;
  dimmed?: boolean;
  disabled?: boolean;
}

const INSET = space.sm;
const KEY_STEP = 5;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A whole number from 0 to `max`, shown at its end. It fills the width of a row. */
export function Slider({ label, value, onChange, max = 100, dimmed, disabled = false }: Props): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const clamp = (next: number): number => Math.min(max, Math.max(0, Math.round(next)));
  const valueAt = (x: number): number => clamp(((x - INSET) / Math.max(1, width - 2 * INSET)) * max);
  const set = (next: number): void => {
    if (!disabled && clamp(next) !== value) onChange(clamp(next));
  };
  const { gesture, dragX } = useSliderGesture(!disabled, (x, slid) => {
    // A tap on the number is more likely a miss of the button beside it than a wish for the maximum.
    if (slid || x <= width) set(valueAt(x));
  });
  const shown = dragX === null ? value : valueAt(dragX);
  const resting = dimmed ? colors.outline : colors.muted;
  const fill = { backgroundColor: dragX === null ? resting : colors.accent };
  const up = (): void => set(value + KEY_STEP);
  const down = (): void => set(value - KEY_STEP);

  return (
    <KeepScrolling>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={max}
          aria-valuenow={shown}
          aria-disabled={disabled}
          tabIndex={disabled ? -1 : 0}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => (nativeEvent.actionName === 'increment' ? up() : down())}
          {...onKeys({
            ArrowRight: up,
            ArrowUp: up,
            ArrowLeft: down,
            ArrowDown: down,
            Home: () => set(0),
            End: () => set(max),
          })}
          style={[styles.slider, { outlineColor: colors.text }, disabled && styles.disabled]}
        >
          <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.rail}>
            <View style={[styles.track, fill, { flex: shown }]} />
            <View style={[styles.thumb, fill, dragX !== null && styles.held]} />
            <View style={[styles.track, { flex: max - shown, backgroundColor: colors.line }]} />
          </View>
          <Text variant="overline" maxScale={1.4} color="muted" style={styles.value}>
            {shown}
          </Text>
        </View>
      </GestureDetector>
    </KeepScrolling>
  );
}

const styles = StyleSheet.create({
  slider: {
    flexGrow: 1,
    flexShrink: 1,
    height: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    cursor: 'pointer',
  },
  disabled: { opacity: opacity.disabled },
  // Half the thumb and one gap are 5, which puts the thumb's middle INSET from each end.
  rail: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 3, paddingHorizontal: INSET - 5 },
  track: { height: 3, borderRadius: 1 },
  thumb: { width: 4, height: 18, borderRadius: 1 },
  held: { height: 32 },
  value: { width: 34, letterSpacing: 0, textAlign: 'right' },
});
