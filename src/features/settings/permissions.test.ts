import { expect, test } from 'vitest';

import { permissionsOf } from './permissions';

test('A browser has no system pages to offer, but can try a refused tag reader again', () => {
  const lacks = ['ringsWhenClosed'];
  expect(permissionsOf({ lacks, nfc: 'on' })).toMatchObject([{ label: 'NFC', value: 'On', fix: undefined }]);
  expect(permissionsOf({ lacks, nfc: 'off' })).toMatchObject([{ label: 'NFC', value: 'Off', fix: 'nfc' }]);
});

test('Settings never asks for music before a sound is chosen, nor for NFC on a phone without it', () => {
  const rows = permissionsOf({ lacks: [], nfc: 'none', musicAccess: 'unasked' });
  expect(rows.filter(({ fix }) => !fix).map(({ label }) => label)).toEqual(['NFC', 'Music']);
});
