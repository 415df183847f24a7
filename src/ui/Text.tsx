import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { ColorName } from './theme';
import { useTheme } from './ThemeProvider';
import { typeProps, type TextVariant } from './typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  center?: boolean;
  /** How far the user's text size may enlarge it, where its box cannot grow. */
  maxScale?: number;
}

export function Text({ variant = 'body', color = 'text', center, maxScale, style, ...rest }: Props): ReactNode {
  const { colors } = useTheme();
  const type = typeProps(variant, maxScale);
  return (
    <NativeText
      {...type}
      style={[type.style, { color: colors[color] }, center && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
