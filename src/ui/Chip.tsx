import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { radius, space } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children' | 'ink'> {
  /** Without it the chip is a plain button; with it, a checkbox unless `role` says "radio". */
  selected?: boolean;
  icon?: string;
  text?: string;
}

export function Chip({ selected, icon, text, label, style, ...rest }: Props): ReactNode {
  const { colors } = useTheme();
  const ink = selected ? 'accentText' : 'text';
  return (
    <Touchable
      label={label}
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      style={[styles.target, style]}
      {...rest}
    >
      <View
        style={[
          styles.face,
          selected ? { backgroundColor: colors.accentSoft, borderColor: colors.accent } : { borderColor: colors.line },
        ]}
      >
        {icon && <Icon path={icon} color={ink} size={18} />}
        <Text variant="label" color={ink} center style={styles.text}>
          {text ?? label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { padding: 2, maxWidth: '100%' },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 40,
    minWidth: 44,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  text: { flexShrink: 1, minWidth: 0 },
});
