import { button, expect, test } from './bedside';

test('the board asks for a tap until it has had one, and that tap moves nothing', async ({ page }) => {
  await page.goto('./');
  await expect(page.getByText('Rings only while this tab is open')).toBeVisible();
  await button(page, 'Add alarm').tap();
  await expect(page.getByText(/^Rings in \d+ (h|min)/)).toBeVisible();

  // Looking at a page through Playwright counts as a tap, so the page says when it has drawn the list.
  await page.addInitScript(() => {
    const look = () => (document.querySelector('[role=slider]') ? console.log('drawn') : setTimeout(look, 50));
    look();
  });
  await Promise.all([page.waitForEvent('console', (message) => message.text() === 'drawn'), page.reload()]);
  const slider = page.getByRole('slider');
  await expect(page.getByText('Tap anywhere to turn the sound on')).toBeVisible();
  const before = await slider.boundingBox();
  await page.getByRole('heading', { name: 'Next alarm' }).tap();
  await expect(page.getByText('Rings only while this tab is open')).toBeVisible();
  expect(await slider.boundingBox()).toEqual(before);
});
