import type { TextStyle } from 'react-native';
import { fonts, scalable } from './fonts';

const SCALE = {
  time: { font: fonts.display, points: 48, line: 56, limit: 1.25 },
  display: { font: fonts.display, points: 32, line: 38, limit: 1.5 },
  headline: { font: fonts.display, points: 24, line: 30, limit: 2 },
  title: { font: fonts.strong, points: 18, line: 24, limit: 2 },
  /** For cells of a fixed width: 18 × 1.5 keeps two digits inside 41 dp. */
  cell: { font: fonts.display, points: 18, line: 24, limit: 1.5 },
  body: { font: fonts.regular, points: 17, line: 24, limit: 2 },
  label: { font: fonts.strong, points: 16, line: 20, limit: 2 },
  caption: { font: fonts.regular, points: 15, line: 20, limit: 2 },
  overline: { font: fonts.display, points: 14, line: 20, limit: 2 },
};

export type TextVariant = keyof typeof SCALE;

interface TypeProps {
  style: TextStyle;
  maxFontSizeMultiplier: number;
}

/** What a text or an input needs to be set in a variant. `maxScale` lowers the variant's limit on enlarged text. */
export function typeProps(variant: TextVariant, maxScale?: number): TypeProps {
  const { font, points, line, limit } = SCALE[variant];
  const scale = maxScale ?? limit;
  return {
    maxFontSizeMultiplier: scale,
    style: {
      fontFamily: font,
      fontSize: scalable(points, scale),
      lineHeight: scalable(line, scale),
      includeFontPadding: false,
      ...(font === fonts.display && { fontVariant: ['tabular-nums'] }),
      ...(variant === 'overline' && { textTransform: 'uppercase', letterSpacing: 1.1 }),
    },
  };
}
