import { expect, test } from 'vitest';

import { NEW_ALARM, RANGES } from '@/store/model';

import { formatSeconds, secondsWithin } from './amounts';
import { differs, moveEarlier, requiring, startRoute, takeNewTag } from './draft';

const alarm = (changes = {}) => ({ ...NEW_ALARM, hour: 7, minute: 0, ...changes });

test('a change that is put back is no change, and a new order is one', () => {
  const saved = alarm(requiring(['a', 'b']));
  expect(differs(saved, { ...requiring(['a', 'b']), snoozeLimit: null })).toBe(false);
  expect(differs(saved, { tagRoute: ['b', 'a'] })).toBe(true);
  expect(differs(saved, { snoozeLimit: 0 })).toBe(true);
});

test('a route starts from the chosen tag, and one that was switched off comes back whole', () => {
  expect(startRoute(alarm({ nfcTagId: 'c' }), ['a', 'b', 'c']).tagRoute).toEqual(['c', 'a']);
  expect(startRoute(alarm({ tagRoute: ['c', 'b', 'a'] }), ['a', 'b', 'c']).tagRoute).toEqual(['c', 'b', 'a']);
  expect(startRoute(alarm(), ['a'])).toEqual({ nfcRequired: true, nfcTagId: 'a', tagRoute: [] });
});

test('a new tag replaces the one tag, but lengthens a route', () => {
  expect(takeNewTag(alarm(requiring(['a'])), 'c')).toEqual(requiring(['c']));
  expect(takeNewTag(alarm(requiring(['a', 'b'])), 'c')).toEqual(requiring(['a', 'b', 'c']));
});

test('moving a tag earlier swaps it with the one before', () => {
  expect(moveEarlier(['a', 'b', 'c', 'd'], 2)).toEqual(['a', 'c', 'b', 'd']);
});

test('the lengths on offer reach both ends of their range', () => {
  const offered = secondsWithin(RANGES.rampSeconds);
  expect([offered[0], offered.at(-1), 90].map(formatSeconds)).toEqual(['15 s', '10 min', '1 min 30 s']);
});
