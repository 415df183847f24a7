import { dateTitle, dayName, weekFrom } from './calendar';

// Dates are 'YYYY-MM-DD', and day 0 is Sunday.

const DAY_MS = 86_400_000;
const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export const DAY_SETS = { Weekdays: [1, 2, 3, 4, 5], Weekend: [0, 6], 'Every day': [0, 1, 2, 3, 4, 5, 6] };

const short = (name: string): string => name.slice(0, 3);

/** "Tuesday 12 January". */
export const longDate = (date: string): string => dateTitle(date).replace(/ \d+$/, '');

/** "Tue 12 Jan", and the year too if it is not that of `today`. */
export function shortDate(date: string, today: string = date): string {
  const words = longDate(date).split(' ').map(short).join(' ');
  return date.slice(0, 4) === today.slice(0, 4) ? words : `${words} ${date.slice(0, 4)}`;
}

/** "Yesterday", "Today", "Tomorrow", or else as `shortDate`. */
export function relativeDate(date: string, today: string): string {
  return NEAR_DAYS[(Date.parse(date) - Date.parse(today)) / DAY_MS] ?? shortDate(date, today);
}

/** As `relativeDate`, for the middle of a sentence: "until tomorrow", "until Tue 12 Jan". */
export function dateInSentence(date: string, today: string): string {
  const words = relativeDate(date, today);
  return words.includes(' ') ? words : words.toLowerCase();
}

/** "Once", "Weekdays", "Weekend", "Every day" or "Mon, Wed". */
export function repeatName(days: readonly number[], firstDay: number): string {
  if (days.length === 0) return 'Once';
  const set = Object.entries(DAY_SETS).find(([, members]) => members.join() === [...days].sort().join());
  const chosen = weekFrom(firstDay).filter((day) => days.includes(day));
  return set?.[0] ?? chosen.map((day) => short(dayName(day))).join(', ');
}

/** "12 Jan". */
export const dayAndMonth = (date: string): string => shortDate(date).slice(4);
