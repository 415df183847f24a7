import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useTheme } from './ThemeProvider';
import { radius } from './tokens';

export function Card({ style, ...rest }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[{ backgroundColor: colors.card, borderRadius: radius.card, overflow: 'hidden' }, style]} {...rest} />
  );
}
