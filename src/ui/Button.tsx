import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import type { ColorName } from './theme';
import { useTheme } from './ThemeProvider';
import { size, space } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  filled: { fill: 'accent', ink: 'onAccent' },
  tonal: { fill: 'accentSoft', ink: 'accentText' },
  text: { fill: null, ink: 'accentText' },
  danger: { fill: 'dangerSoft', ink: 'danger' },
} satisfies Record<string, { fill: ColorName | null; ink: ColorName }>;

interface Props extends Omit<TouchableProps, 'children'> {
  variant?: keyof typeof VARIANTS;
  icon?: string;
  /** The words shown, where they are shorter than the label: "Delete" for "Delete Gym". */
  text?: string;
}

export function Button({ variant = 'filled', icon, text, label, ink, style, ...rest }: Props): ReactNode {
  const { colors } = useTheme();
  const { fill } = VARIANTS[variant];
  const color = ink ?? VARIANTS[variant].ink;
  return (
    <Touchable
      label={label}
      ink={color}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, style]}
      {...rest}
    >
      {icon && <Icon path={icon} color={color} size={20} />}
      <Text variant="label" color={color} center style={styles.text}>
        {text ?? label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minWidth: size.target + space.xl,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  text: { flexShrink: 1, minWidth: 0 },
});
