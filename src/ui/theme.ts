import { inkOn, legible, tint } from './contrast';
import { palettes, type Palette, type Scheme } from './palette';

export interface UserColors {
  themeColor: string;
  nameColor: string;
  daysColor: string;
  timeColor: string;
  ampmColor: string;
}

export const DEFAULT_COLORS: UserColors = {
  themeColor: '#FF6B1A',
  nameColor: '#F4F2EC',
  daysColor: '#F4F2EC',
  timeColor: '#F4F2EC',
  ampmColor: '#ABAEB4',
};

export interface Colors extends Palette {
  /** For fills. Text and icons take `accentText`. */
  accent: string;
  onAccent: string;
  accentSoft: string;
  accentText: string;
  accentOnInverse: string;
  name: string;
  days: string;
  time: string;
  ampm: string;
}

export type ColorName = keyof Colors;

export interface Theme {
  scheme: Scheme;
  dark: boolean;
  colors: Colors;
}

export function createTheme(scheme: Scheme, user: UserColors): Theme {
  const palette = palettes[scheme];
  const grounds = [palette.ground, palette.card, palette.well] as const;
  const ratio = scheme === 'night' ? 7 : 4.5;
  // A fill has to stand out at 3:1; on the ringing screen its black label has to read at 7:1.
  const accent = legible(user.themeColor, [palette.card], scheme === 'night' ? 6 : 3);
  const accentSoft = tint(palette.card, accent, 0.16);

  // A colour left at its default means "the theme's own ink", which differs between light and dark.
  const chosen = (key: keyof UserColors, ink: string): string =>
    user[key].toUpperCase() === DEFAULT_COLORS[key] ? ink : legible(user[key], grounds, ratio);

  return {
    scheme,
    dark: scheme !== 'light',
    colors: {
      ...palette,
      accent,
      onAccent: inkOn(accent),
      accentSoft,
      accentText: legible(user.themeColor, [...grounds, accentSoft], ratio),
      accentOnInverse: legible(user.themeColor, [palette.inverse]),
      name: chosen('nameColor', palette.text),
      days: chosen('daysColor', palette.text),
      time: chosen('timeColor', palette.text),
      ampm: chosen('ampmColor', palette.muted),
    },
  };
}
