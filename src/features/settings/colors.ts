import type { ColorName, UserColors } from '@/ui/theme';

export interface ColorRole {
  key: keyof UserColors;
  label: string;
  /** The theme's name for it, once adjusted to its ground. */
  drawn: ColorName;
}

export const COLOR_ROLES = [
  { key: 'themeColor', label: 'Theme', drawn: 'accent' },
  { key: 'nameColor', label: 'Name', drawn: 'name' },
  { key: 'daysColor', label: 'Days', drawn: 'days' },
  { key: 'timeColor', label: 'Time', drawn: 'time' },
  { key: 'ampmColor', label: 'AM/PM', drawn: 'ampm' },
] as const satisfies ColorRole[];

/** "#1a2b3c", "1A2B3C" or "#abc" as the store keeps it, or null for anything else. */
export function readHex(text: string): string | null {
  const digits = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i.exec(text.trim())?.[1];
  if (!digits) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`.toUpperCase();
}
