import { PixelRatio } from 'react-native';

/** Android names a font that the expo-font plugin embeds after its file. */
export const fonts = {
  regular: 'Barlow-Regular',
  strong: 'Barlow-SemiBold',
  display: 'BarlowSemiCondensed-SemiBold',
};

/** Android applies the user's text size itself, and takes the limit as `maxFontSizeMultiplier`. */
export function scalable(points: number, _maxScale: number): number {
  return points;
}

/** A width that grows with the user's text size. */
export const textWidth = (points: number): number => points * PixelRatio.getFontScale();
