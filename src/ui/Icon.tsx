import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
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
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={path} fill={colors[color]} />
      </Svg>
    </View>
  );
}
