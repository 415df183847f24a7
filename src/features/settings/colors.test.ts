import { expect, test } from 'vitest';

import { DEFAULT_APPEARANCE } from '@/store/model';
import { DEFAULT_COLORS } from '@/ui/theme';

import { COLOR_ROLES, readHex } from './colors';

test("The store's default colours are the theme's, and each can be chosen", () => {
  expect(DEFAULT_APPEARANCE).toEqual(DEFAULT_COLORS);
  expect(COLOR_ROLES.map(({ key }) => key)).toEqual(Object.keys(DEFAULT_COLORS));
});

test('A hex value is read as people type and paste it', () => {
  expect(['#1a2b3c', '1A2B3C', ' #1a2B3c\n'].map(readHex)).toEqual(['#1A2B3C', '#1A2B3C', '#1A2B3C']);
  expect(readHex('#f80')).toBe('#FF8800');
});

test.each(['', '#', '#12', '#1234', '#12345G', '#11223344', 'red', '##123456'])('"%s" is no hex value', (text) => {
  expect(readHex(text)).toBeNull();
});
