export interface ClockTime {
  hour: number;
  minute: number;
}

export interface ClockFace {
  hours: string;
  minutes: string;
  /** Empty on a 24-hour clock. */
  period: 'AM' | 'PM' | '';
  /** "06:30" or "6:30 AM". */
  text: string;
}

export const twoDigits = (value: number): string => String(value).padStart(2, '0');

export function clockFace({ hour, minute }: ClockTime, hour24: boolean): ClockFace {
  const hours = hour24 ? twoDigits(hour) : String(hour % 12 || 12);
  const minutes = twoDigits(minute);
  const half = hour < 12 ? 'AM' : 'PM';
  const period = hour24 ? '' : half;
  return { hours, minutes, period, text: `${hours}:${minutes} ${period}`.trim() };
}

function typedNumber(text: string, max: number): number | null {
  return /^\d{1,2}$/.test(text) && Number(text) <= max ? Number(text) : null;
}

export const typedMinute = (text: string): number | null => typedNumber(text, 59);

/** On a 12-hour clock, 1 to 12 stay in the half of the day that `current` is in; 0 and 13 to 23 name their own. */
export function typedHour(text: string, current: number, hour24: boolean): number | null {
  const hour = typedNumber(text, 23);
  if (hour === null || hour24 || hour === 0 || hour > 12) return hour;
  return (hour % 12) + (current < 12 ? 0 : 12);
}
