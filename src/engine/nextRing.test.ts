import { expect, test } from 'vitest';
import { readWakeTimes } from '../../tests/support/wakeTimes';
import { nextRing } from './nextRing';

test('the next ring is right around real clock changes, in all 2,000 rows of the table', () => {
  const rows = readWakeTimes();
  expect(rows).toHaveLength(2000);
  expect(rows.filter(({ schedule, now, offsetAt, next }) => nextRing(schedule, now, offsetAt)?.at !== next)).toEqual(
    [],
  );
});
