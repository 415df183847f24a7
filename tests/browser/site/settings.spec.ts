import { button, expect, test } from './bedside';

test('Settings says what needs the phone, and offers no system page that a browser lacks', async ({ page }) => {
  await page.goto('./');
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await expect(page.getByRole('heading', { name: 'Needs the phone app' })).toBeVisible();
  await expect(page.getByText('Here, keep this tab open and the device awake')).toBeVisible();
  await expect(page.getByText('Tags cannot be read here')).toBeVisible();
  await expect(button(page, /^(Exact timing|Notifications|NFC)/)).toHaveCount(0);
});
