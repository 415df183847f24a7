import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Glyph } from './Glyph';
import type { ColorName } from './theme';
import { useTheme } from './ThemeProvider';
import { size as sizes } from './tokens';

interface Props {
  /** A named import from @mdi/js. */
  path: string;
  color?: ColorName;
  size?: number;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ path, color = 'muted', size = sizes.icon }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Glyph path={path} fill={colors[color]} size={size} />
    </View>
  );
}
