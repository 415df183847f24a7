import { listenTo } from '../loudness';
import { expect, expectAccessible, test } from './phone';

test('the panel takes a tag alarm through a restart, the volume keys and two tags, with real sound', async ({
  page,
  phone,
}) => {
  await page.setViewportSize({ width: 1100, height: 800 });
  const ears = await listenTo(page);
  const press = (name) =>
    page.getByRole('complementary', { name: 'Simulator' }).getByRole('button', { name, exact: true }).click();
  await phone.open({ panel: true, tags: { A: 'Bathroom' }, alarms: [{ time: '07:00', nfcRequired: true }] });

  await press('Restart');
  await press('Jump to next alarm');
  await ears.expectSound();
  await expect(
    page.getByRole('region', { name: 'Lock screen' }).getByRole('button', { name: /^Snooze/ }),
  ).toBeVisible();
  await expectAccessible(page);

  await press('Volume down');
  await expect(page.getByText('Playing pulse at level 70')).toBeVisible();
  await press('Unlock');
  await press('Tag B');
  expect((await phone.state()).status.feedback.text).toBe('Not the right tag');
  await press('Tag A');
  await ears.expectSilence();

  await phone.reload();
  expect((await phone.state()).stats.dismissed).toBe(1);
});

test('time runs by itself, and on a phone-size window the folded panel covers nothing', async ({ page, phone }) => {
  await phone.open({ panel: true, clockRuns: true, alarms: [{ time: '07:00' }] });
  const [panel, app] = await Promise.all(['.sim-panel', '.sim-app'].map((part) => page.locator(part).boundingBox()));
  expect(panel.height).toBeLessThan(50);
  expect(app.y).toBeGreaterThanOrEqual(panel.y + panel.height);

  await phone.advanceTo('06:59:59');
  await expect.poll(async () => (await phone.output()).level).toBe(80);
});

test('a mistake in the address is named', async ({ page }) => {
  await page.goto('./?hour12=true');
  await expect(page.getByText('The simulated phone has no setting "hour12".')).toBeVisible();
});
