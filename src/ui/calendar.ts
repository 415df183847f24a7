import { twoDigits } from './clockFace';

// Dates are 'YYYY-MM-DD' and months 'YYYY-MM'. Both sort as text, and all arithmetic is in UTC, which has no gaps.

const DAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

const midnight = (date: string): Date => new Date(Date.parse(`${date}T00:00:00Z`));

export const dayName = (day: number): string => DAY_NAMES[day] ?? '';

export const monthOf = (date: string): string => date.slice(0, 7);

/** The seven day numbers (0 is Sunday), from the first day of the week. */
export const weekFrom = (firstDay: number): number[] => DAY_NAMES.map((_, index) => (firstDay + index) % 7);

export function addMonths(month: string, count: number): string {
  const first = midnight(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + count);
  return monthOf(first.toISOString());
}

export const monthTitle = (month: string): string => `${MONTH_NAMES[Number(month.slice(5)) - 1]} ${month.slice(0, 4)}`;

/** "Monday 4 January 2027". */
export function dateTitle(date: string): string {
  const day = midnight(date);
  return `${dayName(day.getUTCDay())} ${day.getUTCDate()} ${monthTitle(monthOf(date))}`;
}

/** Always six weeks, so that turning the month moves nothing. Days outside the month are null. */
export function monthWeeks(month: string, firstDay: number): (string | null)[][] {
  const lead = (midnight(`${month}-01`).getUTCDay() - firstDay + 7) % 7;
  const length = new Date(midnight(`${addMonths(month, 1)}-01`).getTime() - 1).getUTCDate();
  return Array.from({ length: 6 }, (_, week) =>
    DAY_NAMES.map((_name, column) => {
      const day = week * 7 + column - lead + 1;
      return day >= 1 && day <= length ? `${month}-${twoDigits(day)}` : null;
    }),
  );
}
