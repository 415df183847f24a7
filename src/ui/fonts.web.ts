import regular from '../../assets/fonts/Barlow-Regular.ttf';
import strong from '../../assets/fonts/Barlow-SemiBold.ttf';
import display from '../../assets/fonts/BarlowSemiCondensed-SemiBold.ttf';

function register(family: string, url: string): string {
  // "swap" draws the text at once in the system's face, so a font never delays the list.
  document.fonts.add(new FontFace(family, `url("${url}")`, { display: 'swap' }));
  return `${family}, system-ui, sans-serif`;
}

export const fonts = {
  regular: register('Barlow-Regular', regular),
  strong: register('Barlow-SemiBold', strong),
  display: register('BarlowSemiCondensed-SemiBold', display),
};

/** Pixels would ignore the browser's text size. react-native-web takes CSS lengths, though its types do not. */
export function scalable(points: number, maxScale: number): number {
  return `min(${points / 16}rem, ${points * maxScale}px)` as unknown as number;
}

export const textWidth = (points: number): number => scalable(points, 2);
