import type { ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { Button } from './Button';
import { textWidth } from './fonts';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { duration, radius, size, space } from './tokens';
import type { Action } from './tones';
import { useGlide } from './useGlide';

interface Props {
  message: string;
  /** Without one it is a toast, and taps pass through it. */
  action?: Action;
}

/** Its owner places it and decides how long it stays. */
export function Snackbar({ message, action }: Props): ReactNode {
  const { colors } = useTheme();
  const translateY = useGlide(0, duration.enter, space.md);
  return (
    <Animated.View
      role="status"
      aria-live="polite"
      style={[styles.bar, !action && styles.toast, { backgroundColor: colors.inverse, transform: [{ translateY }] }]}
    >
      <Text variant="label" color="onInverse" style={[styles.message, !!action && styles.beforeAction]}>
        {message}
      </Text>
      {action && <Button variant="text" ink="accentOnInverse" {...action} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    alignContent: 'center',
    minHeight: size.target,
    borderRadius: radius.card,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)',
  },
  toast: { pointerEvents: 'none', maxWidth: '100%' },
  beforeAction: { flexBasis: textWidth(112) },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
