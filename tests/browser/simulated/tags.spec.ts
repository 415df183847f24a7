import { expectPresentable } from '../presentable';
import { button } from './list';
import { expect, test } from './phone';

const openSettings = (page) => page.getByRole('tab', { name: 'Settings' }).tap();
const labelsOf = async (phone) => Object.values((await phone.state()).tags.entities).map(({ label }) => label);

test('registering says what is wrong at each step, and takes two matching reads', async ({ page, phone }) => {
  await phone.open({ tags: { A: 'Bathroom' }, conditions: { nfc: 'none' } });
  await openSettings(page);
  await button(page, 'Register tag').tap();
  await expect(page.getByText('This phone has no NFC').last()).toBeVisible();
  await phone.set({ nfc: 'off' });
  await expect(page.getByText('Turn on NFC', { exact: true })).toBeVisible();
  await button(page, 'Open settings').tap();
  await expect(page.getByText('Hold a tag near the phone')).toBeVisible();

  await phone.emitTag('04:a1:b2:c3:d4:e5:f6');
  await expect(page.getByText('Tag already registered as Bathroom')).toBeVisible();
  await phone.emitTag('08112233');
  await expect(page.getByText(/^This tag gives a new ID each time/)).toBeVisible();
  await phone.emitTag('');
  await expect(page.getByText(/^This tag has no ID/)).toBeVisible();
  await phone.emitTag('B');
  await expect(page.getByText('Scan 2 of 2')).toBeVisible();
  await phone.emitTag('C');
  await expect(page.getByText(/^The two reads differ/)).toBeVisible();
  await expectPresentable(page);

  // The last read is a stray one, which must not replace the tag that is being named.
  for (const tag of ['B', 'B', 'C']) await phone.emitTag(tag);
  await page.getByRole('textbox', { name: 'Label' }).fill(' Front  hall ');
  await expectPresentable(page);
  await button(page, 'Back').tap();
  await button(page, 'Keep editing').tap();
  await page.getByRole('textbox', { name: 'Label' }).press('Enter');
  await expect(button(page, 'Rename Front hall')).toBeVisible();
  expect(Object.values((await phone.state()).tags.entities)[1].tagUid).toBe('04B0B1B2B3B4B5');
});

test('a ring gets the reader during registration, and so does a snooze after it', async ({ page, phone }) => {
  const alarms = ['07:00', '08:00'].map((time) => ({ time, nfcRequired: true }));
  await phone.open({ tags: { A: 'Bathroom' }, alarms });
  await openSettings(page);
  await button(page, 'Register tag').tap();
  await expect(page.getByText('Hold a tag near the phone')).toBeVisible();

  await phone.jump();
  await expect(page.getByText('Scan your tag to dismiss')).toBeVisible();
  await phone.emitTag('A');
  expect((await phone.state()).stats.dismissed).toBe(1);
  await expect(page.getByText('Hold a tag near the phone')).toBeVisible();
  await phone.emitTag('B');
  await expect(page.getByText('Scan 2 of 2')).toBeVisible();

  await phone.jump();
  await button(page, /^Snooze/).tap();
  await expect(page.getByText('Scan 2 of 2')).toBeVisible();
  await button(page, 'Back').tap();
  await expect(button(page, 'Rename Bathroom')).toBeVisible();
  await phone.emitTag('A');
  expect((await phone.state()).stats.dismissed).toBe(2);
});

test('a tag is renamed, and its delete warning names the alarms and what becomes of them', async ({ page, phone }) => {
  await phone.open({
    tags: { A: 'Bathroom', B: 'W'.repeat(40) },
    alarms: [
      { time: '06:30', name: 'Gym', nfcRequired: true, nfcTagId: 'A' },
      { time: '07:15', name: 'Work', nfcRequired: true, nfcTagId: 'A', tagRoute: ['A', 'B'] },
      { time: '09:00', name: 'Lie-in' },
    ],
  });
  await openSettings(page);
  await button(page, /^Rename W/).tap();
  await expect(page.getByRole('textbox', { name: 'Label' })).toBeFocused();
  await expectPresentable(page);
  await page.getByRole('textbox', { name: 'Label' }).fill('Kitchen ☕');
  await button(page, 'Save').tap();

  const dialog = page.getByRole('dialog');
  await button(page, 'Delete Bathroom').tap();
  await expect(dialog).toContainText('This alarm will accept any registered tag:06:30 · Gym');
  await expect(dialog).toContainText('This alarm will drop it from the route:07:15 · Work');
  await expect(dialog).not.toContainText('Lie-in');
  await expectPresentable(page);
  await button(page, 'Cancel').tap();
  expect(await labelsOf(phone)).toEqual(['Bathroom', 'Kitchen ☕']);

  await button(page, 'Delete Bathroom').tap();
  await button(page, 'Delete').tap();
  await button(page, 'Delete Kitchen ☕').tap();
  await expect(dialog).toContainText('These 2 alarms will no longer need a tag:06:30 · Gym07:15 · Work');
  await button(page, 'Delete').tap();
  await phone.reload();
  expect(await labelsOf(phone)).toEqual([]);
  expect(Object.values((await phone.state()).alarms.entities).filter((alarm) => alarm.nfcRequired)).toEqual([]);
});
