import { bomb, fossify, ownBackup, sample } from '@/store/backup/testing/files';
import { confirmImport, groupOf, pickBackup, previewOf } from '../backups';
import { expectPresentable } from '../presentable';
import { expect, test } from './phone';

const namesIn = async (phone) => Object.values<any>((await phone.state()).alarms.entities).map(({ name }) => name);

test('the preview says what is added, changed and left out, and only Import changes anything', async ({
  page,
  phone,
}) => {
  await phone.open({ alarms: [{ name: 'Weekend', time: '09:15', days: [0, 6] }] });
  await pickBackup(page, sample('blackyhawky.zip'), 'clock.zip');
  await expect(previewOf(page)).toContainText('clock.zip, from BlackyHawky Clock');
  await expect(groupOf(page, 'Added')).toContainText('08:15DentistOnce');
  await expect(groupOf(page, 'Changed')).toContainText('The snooze becomes 30 min, from 60 min.');
  await expect(groupOf(page, 'Left out')).toContainText('1 alarm that you already have.');
  await page.keyboard.press('Escape');
  await expect(previewOf(page)).toBeHidden();
  expect(await namesIn(phone)).toEqual(['Weekend']);

  await pickBackup(page, sample('blackyhawky.zip'));
  await confirmImport(page);
  await expect(page.getByText('Imported 1 alarm').first()).toBeVisible();
  expect(await namesIn(phone)).toEqual(['Weekend', 'Dentist']);

  await pickBackup(page, sample('blackyhawky.zip'));
  await expect(previewOf(page)).toContainText('Nothing new to import');
  await previewOf(page).getByRole('button', { name: 'Done' }).tap();
  await expect(previewOf(page)).toBeHidden();
});

test('a refused file gets a message that names the cause', async ({ page, phone }) => {
  await phone.open();
  for (const [content, cause] of [
    ['', 'This file is empty'],
    [sample('fossify.json').subarray(0, 200), 'cut off'],
    [{ shopping: [] }, 'not a backup'],
    [{ ...ownBackup(), version: 2 }, 'newer version'],
    [bomb(24, 100), 'too large'],
  ] as const) {
    await pickBackup(page, content);
    await expect(page.getByText(cause).first()).toBeVisible();
  }
  await expect(previewOf(page)).toBeHidden();
  expect(await namesIn(phone)).toEqual([]);
});

test('a ring takes the screen from a preview, which is still good afterwards', async ({ page, phone }) => {
  await phone.open({ tags: { A: 'Sink' }, alarms: [{ name: 'Gym', time: '06:10', nfcRequired: true }] });
  await pickBackup(page, ownBackup());
  await expect(groupOf(page, 'Added')).toContainText('Sink, Küche');
  await phone.advanceTo('06:10:05');
  await expect(page.getByText('Scan your tag to dismiss')).toBeVisible();
  await expect(previewOf(page)).toBeHidden();

  await phone.emitTag('A');
  await confirmImport(page);
  await expect(page.getByText('Imported 4 alarms, 1 tag and 2 mornings').first()).toBeVisible();
  expect((await phone.state()).stats).toMatchObject({ dismissed: 1, created: 4 });
});

test('a long preview with long names fits 320 dp at 200% text, and unfolds in steps', async ({ page, phone }) => {
  await phone.open({ conditions: { hour24: false } });
  const names = ['W'.repeat(45), '👨‍👩‍👧 Schulweg', 'استيقظ للعمل', '<b>Bold</b>'];
  const alarms = Array.from({ length: 60 }, (_, index) => ({ label: names[index % 4], timeInMinutes: 600 + index }));
  await pickBackup(page, fossify(...alarms), `${'backup'.repeat(8)}.json`);

  await groupOf(page, 'Added').getByRole('button', { name: 'Show 50 more' }).tap();
  await groupOf(page, 'Added').getByRole('button', { name: 'Show 5 more' }).tap();
  await expect(groupOf(page, 'Added')).toContainText('10:59 AM<b>Bold</b>');
  await expectPresentable(page);
  await confirmImport(page);
  await expect(page.getByText('Imported 60 alarms').first()).toBeVisible();
});

test('another app sets an alarm once, hears why a bad one is refused, and opens the list', async ({ page, phone }) => {
  await phone.open();
  const ask = async (action, extras = {}) => {
    await page.getByRole('tab', { name: 'Statistics' }).tap();
    const prefixed = Object.entries(extras).map(([key, value]) => [`android.intent.extra.alarm.${key}`, value]);
    const request = { action, extras: Object.fromEntries(prefixed) };
    await page.evaluate((json) => window.simulator.phone.app.request(JSON.parse(json)), JSON.stringify(request));
    await expect(page.getByRole('button', { name: 'Add alarm' })).toBeVisible();
  };

  await ask('SET_ALARM', { HOUR: 7, MINUTES: 15, MESSAGE: 'Train' });
  await expect(page.getByText('Rings in 1 h 15 min').first()).toBeVisible();
  await expect(page.getByRole('button', { name: /07:15.*Train/ }).first()).toBeVisible();
  await ask('SET_ALARM', { HOUR: 7, MINUTES: 15, MESSAGE: 'Train' });
  await ask('SET_ALARM', { HOUR: 24 });
  await expect(page.getByText('No alarm was set: hour must be a whole number from 0 to 23').first()).toBeVisible();
  await ask('SHOW_ALARMS');
  expect(await namesIn(phone)).toEqual(['Train']);
});
