import { button, card, summary, top } from '../simulated/list';
import { expect, test } from '../simulated/phone';
import { openTab } from '../simulated/ring';
import { picture } from './camera';
import { SLEEPER } from './sleeper';

test.use({ deviceScaleFactor: 2 });

test('The pictures in the README', async ({ page, phone }) => {
  async function save(name: string, colorScheme: 'light' | 'dark') {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => document.activeElement.blur());
    await picture(page, `docs/screenshots/${name}.png`);
  }
  const work = card(page, '06:30 Work');
  await phone.open(SLEEPER);
  await expect(work).toBeVisible();
  await save('alarms', 'dark');

  await button(work, 'Alarm options').tap();
  await save('options', 'dark');
  await button(page, 'Done').tap();

  await summary(work).tap();
  await expect(async () => {
    await work.evaluate((open) => {
      open.closest('[data-testid]').style.scrollMarginTop = '8px';
      open.closest('[data-testid]').scrollIntoView();
    });
    await picture(page);
    expect(await top(work)).toBe(8);
  }).toPass();
  await save('editor', 'light');

  await openTab(page, 'Statistics');
  await expect(page.getByRole('article').first()).toBeVisible();
  await save('statistics', 'light');

  await phone.jump();
  await save('ringing', 'dark');
});
