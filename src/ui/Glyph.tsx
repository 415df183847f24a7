import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

export interface GlyphProps {
  path: string;
  fill: string;
  size: number;
}

export function Glyph({ path, fill, size }: GlyphProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path d={path} fill={fill} />
    </Svg>
  );
}
