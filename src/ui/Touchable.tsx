import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { onKeys } from './keys';
import type { ColorName } from './theme';
import { useTheme } from './ThemeProvider';
import { opacity, radius, size } from './tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  /** The colour of the wash that shows a press: that of the content. */
  ink?: ColorName;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of all that can be pressed. Never put one inside another: a screen reader cannot reach the inner one. */
export function Touchable({
  label,
  onPress,
  role = 'button',
  ink = 'text',
  disabled,
  style,
  children,
  ...rest
}: TouchableProps): ReactNode {
  const { colors } = useTheme();
  const [hovered, setHovered] = useState(false);
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      // react-native-web presses only buttons with the space bar.
      {...(role !== 'button' && !disabled && onKeys({ ' ': onPress }))}
      // Browsers and Android draw the keyboard's focus themselves.
      style={[styles.base, { outlineColor: colors[ink] }, style, disabled && styles.disabled]}
      {...rest}
    >
      {({ pressed }) => (
        <>
          {children}
          {(pressed || hovered) && !disabled && (
            <View
              style={[
                styles.wash,
                { backgroundColor: colors[ink], opacity: pressed ? opacity.pressed : opacity.hovered },
              ]}
            />
          )}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  base: {
    minHeight: size.target,
    justifyContent: 'center',
    borderRadius: radius.control,
    overflow: 'hidden',
    outlineOffset: -2,
    userSelect: 'none',
  },
  disabled: { opacity: opacity.disabled },
  wash: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
