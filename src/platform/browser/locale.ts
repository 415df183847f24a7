import { MINUTE, type OffsetAt } from '@/engine/time';

// eslint-disable-next-line no-restricted-syntax -- This is where the offset comes from, and no browser runs Hermes.
export const offsetAt: OffsetAt = (instant) => 0 - new Date(instant).getTimezoneOffset() * MINUTE;

interface WeekInfo {
  /** 1 is Monday and 7 is Sunday. */
  firstDay: number;
}

export function readLocale(): { zone: string; hour24: boolean; firstDayOfWeek: number } {
  const { timeZone, hour12, locale } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  const region: Intl.Locale & { getWeekInfo?(): WeekInfo } = new Intl.Locale(locale);
  return { zone: timeZone, hour24: !hour12, firstDayOfWeek: (region.getWeekInfo?.().firstDay ?? 1) % 7 };
}
