import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { size } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: string;
}

export function IconButton({ icon, ink = 'muted', style, ...rest }: Props): ReactNode {
  return (
    <Touchable ink={ink} style={[styles.button, style]} {...rest}>
      <Icon path={icon} color={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { width: size.target, alignItems: 'center' } });
