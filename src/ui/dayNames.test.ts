import { expect, test } from 'vitest';

import { dateInSentence, longDate, relativeDate, repeatName, shortDate } from './dayNames';

test('a date names its year only when that is not this year', () => {
  expect(longDate('2027-01-12')).toBe('Tuesday 12 January');
  expect(shortDate('2027-01-12', '2027-12-31')).toBe('Tue 12 Jan');
  expect(shortDate('2028-01-02', '2027-12-31')).toBe('Sun 2 Jan 2028');
});

test('the days beside today have names of their own, across the end of a year', () => {
  const dates = ['2027-12-30', '2027-12-31', '2028-01-01', '2028-01-02'];
  expect(dates.map((date) => relativeDate(date, '2027-12-31')).join()).toBe('Yesterday,Today,Tomorrow,Sun 2 Jan 2028');
  expect(dates.map((date) => dateInSentence(date, '2027-12-31')).join()).toBe(
    'yesterday,today,tomorrow,Sun 2 Jan 2028',
  );
});

test('days are named as a set where they make one, and otherwise from the first day of the week', () => {
  expect(repeatName([], 1)).toBe('Once');
  expect(repeatName([6, 0], 1)).toBe('Weekend');
  expect(repeatName([0, 3], 1)).toBe('Wed, Sun');
  expect(repeatName([0, 3], 0)).toBe('Sun, Wed');
});
