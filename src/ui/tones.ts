import type { ColorName } from './theme';

export const TONES = {
  neutral: { fill: 'well', ink: 'muted' },
  accent: { fill: 'accentSoft', ink: 'accentText' },
  warning: { fill: 'warningSoft', ink: 'warning' },
  danger: { fill: 'dangerSoft', ink: 'danger' },
} satisfies Record<string, { fill: ColorName; ink: ColorName }>;

export type Tone = keyof typeof TONES;

/** The one thing that a message offers to do. */
export interface Action {
  label: string;
  onPress: () => void;
}
