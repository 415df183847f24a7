import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { useTheme } from './ThemeProvider';
import { radius, size, space } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children' | 'ink'> {
  icon: string;
}

/** Floats at the bottom end of its parent. */
export function Fab({ icon, style, ...rest }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable ink="onAccent" style={[styles.fab, { backgroundColor: colors.accent }, style]} {...rest}>
      <Icon path={icon} color="onAccent" size={32} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    end: space.lg,
    bottom: space.lg,
    width: size.fab,
    height: size.fab,
    alignItems: 'center',
    borderRadius: radius.sheet,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.3)',
  },
});
