import { readFileSync } from 'node:fs';
import { unzipSync, zipSync } from 'fflate';

import { ownBackup, sample } from '@/store/backup/testing/files';
import { confirmImport, groupOf, pickBackup, previewOf } from '../backups';
import { at, button, expect, expectCounter, supplyNfc, test } from './bedside';

test.beforeEach(async ({ page }) => {
  await supplyNfc(page);
  // A sheet must slide in though the date stands still.
  await page.clock.setFixedTime(at('12:00'));
  await page.goto('./');
});

test('a backup that is picked, kept over a reload and downloaded again is the same', async ({ page }) => {
  await pickBackup(page, ownBackup());
  await confirmImport(page);
  await expect(page.getByText('Imported 4 alarms, 2 tags and 2 mornings').first()).toBeVisible();

  await page.reload();
  await expectCounter(page, 'Created: 4');
  await page.getByRole('tab', { name: 'Settings' }).tap();
  const downloading = page.waitForEvent('download');
  await button(page, /^Export a backup/).tap();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('alarms-2027-01-11.json');
  const saved = readFileSync(await download.path());
  expect(JSON.parse(String(saved))).toEqual({ ...ownBackup(), exportedAt: expect.stringMatching(/^2027-01-11T11/) });

  await pickBackup(page, saved);
  await expect(previewOf(page)).toContainText('Nothing new to import');
});

test('the browser’s SQLite reads NFC Alarm Clock’s databases, also after a damaged one', async ({ page }) => {
  const database = unzipSync(sample('nfc-alarm-clock-45.zip'))['NfcAlarmClock.db'];
  await pickBackup(page, zipSync({ 'NfcAlarmClock.db': database.fill(0xff, 4096, 8192) }));
  await expect(page.getByText(/cut off or damaged/).first()).toBeVisible();

  await pickBackup(page, sample('nfc-alarm-clock-45.zip'));
  await expect(groupOf(page, 'Added')).toContainText(/06:30WorkWeekdaysBathroom.*09:00Frühstück.*21:00Pills/);
  await confirmImport(page);
  await expect(page.getByText('Imported 3 alarms and 1 tag').first()).toBeVisible();
  await pickBackup(page, sample('nfc-alarm-clock-27.zip'));
  await confirmImport(page);
  await expect(page.getByText('Imported 1 alarm and 1 tag').first()).toBeVisible();

  await page.reload();
  await page.getByRole('tab', { name: 'Alarms' }).tap();
  await expect(button(page, /06:30.*Work.*Bathroom/).first()).toBeVisible();
});
