import { DEFAULT_APPEARANCE } from '@/store/model';

import { expectPresentable } from '../presentable';
import { button, choice } from './list';
import { expect, test } from './phone';
import { openTab, ringOf, toggle, words } from './ring';

test('Colours change the preview at once, outlive a restart, and can be reset', async ({ phone, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await phone.open({ alarms: [{ name: 'Gym' }] });
  const openAppearance = async () => {
    await openTab(page, 'Settings');
    await button(page, /^Appearance/).tap();
  };
  await openAppearance();
  await choice(page, 'Teal').tap();
  await choice(page, 'Name color').tap();
  const hex = page.getByRole('textbox', { name: 'Name hex value' });
  await hex.fill('');
  await hex.pressSequentially('ffcc00');
  await expect(words(page, 'Wake up')).toHaveCSS('color', 'rgb(255, 204, 0)');

  await hex.fill('#12x');
  await hex.press('Enter');
  await expect(page.getByRole('alert')).toContainText('Not saved');
  await choice(page, 'Pink').tap();
  await expect(hex).toHaveValue('#F45FA8');
  await hex.fill('#004');
  await hex.press('Enter');
  await expect(words(page, /so that it stays readable/)).toBeVisible();
  await expectPresentable(page);
  await toggle(page, 'Alternative ringing screen').tap();

  await phone.reload();
  await openAppearance();
  expect((await phone.state()).settings).toMatchObject({ themeColor: '#12B5B0', nameColor: '#000044' });
  await button(page, 'Reset colors').tap();
  await expect(choice(page, 'Default')).toBeChecked();
  expect((await phone.state()).settings).toMatchObject(DEFAULT_APPEARANCE);
  await phone.jump();
  await expect(ringOf(page, 'Gym')).toBeVisible();
  await expect(words(page, 'Swipe up to dismiss')).toBeVisible();
});

test('Each permission row says how it stands and leads to its fix, and the notice can be asked for', async ({
  phone,
  page,
}) => {
  const refused = { exactAlarms: false, notifications: false, fullScreen: false, backgroundAllowed: false };
  await phone.open({
    alarms: [{ time: '08:00' }],
    conditions: { ...refused, alarmsAudible: false, nfc: 'off', musicAccess: 'refused' },
  });
  await openTab(page, 'Settings');
  await expect(button(page, /^Appearance/)).toBeVisible();
  await expectPresentable(page);
  for (const [row, before, after] of [
    ['Exact timing', 'Off', 'Allowed'],
    ['Notifications', 'Off', 'Allowed'],
    ['Over the lock screen', 'Off', 'Allowed'],
    ['Battery use', 'Restricted', 'Allowed'],
    ['Do Not Disturb', 'Blocking', 'Not blocking'],
    ['NFC', 'Off', 'On'],
    ['Music', 'Off', 'Allowed'],
  ]) {
    await button(page, new RegExp(`^${row}, ${before},`)).tap();
    await expect(button(page, `${row}, ${after}`)).toBeVisible();
  }

  await toggle(page, 'Notice an hour before').tap();
  await phone.advanceTo('07:00');
  expect((await phone.world()).notices).toMatchObject([{ actions: [{ label: 'Skip' }] }]);
});
