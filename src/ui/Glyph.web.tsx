import type { ReactNode } from 'react';
import type { GlyphProps } from './Glyph';

/** The browser draws SVG itself, which keeps react-native-svg out of the site. */
export function Glyph({ path, fill, size }: GlyphProps): ReactNode {
  return (
    <svg width={size} height={size} viewBox="0 0 24 24">
      <path d={path} fill={fill} />
    </svg>
  );
}
