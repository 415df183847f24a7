import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { useTheme } from './ThemeProvider';
import { radius, size } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children' | 'ink'> {
  icon: string;
  /** Small, flat and quiet, where it is not the main action. */
  docked?: boolean;
}

export function Fab({ icon, docked, style, ...rest }: Props): ReactNode {
  const { colors } = useTheme();
  const ink = docked ? 'text' : 'onAccent';
  const backgroundColor = docked ? colors.card : colors.accent;
  return (
    <Touchable
      ink={ink}
      style={[styles.fab, docked ? styles.docked : styles.floating, { backgroundColor }, style]}
      {...rest}
    >
      <Icon path={icon} color={ink} size={docked ? size.icon : 32} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fab: { alignItems: 'center' },
  docked: { width: size.target, borderRadius: radius.control },
  floating: {
    width: size.fab,
    height: size.fab,
    borderRadius: radius.sheet,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.3)',
  },
});
