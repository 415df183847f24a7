import { expect, it } from 'vitest';
import { addMonths, dateTitle, monthWeeks, weekFrom } from './calendar';

it('orders the week from its first day', () => {
  expect(weekFrom(6)).toEqual([6, 0, 1, 2, 3, 4, 5]);
});

it('turns months across the new year in both directions', () => {
  expect(addMonths('2026-12', 1)).toBe('2027-01');
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

it('names a date with its weekday', () => {
  expect(dateTitle('2027-01-04')).toBe('Monday 4 January 2027');
});

it.each([
  [0, 5],
  [1, 4],
  [5, 0],
  [6, 6],
])('puts Friday 1 January 2027, in a week from day %i, in column %i', (firstDay, column) => {
  expect(monthWeeks('2027-01', firstDay)[0].indexOf('2027-01-01')).toBe(column);
});

it.each([
  ['2027-02', 28],
  ['2028-02', 29],
  ['2100-02', 28],
  ['2027-04', 30],
  ['2027-05', 31],
])('lays out %s as %i days in six weeks', (month, length) => {
  const cells = monthWeeks(month, 0).flat();
  expect(cells).toHaveLength(42);
  expect(cells.filter(Boolean)).toHaveLength(length);
  expect(cells).toContain(`${month}-${length}`);
});
