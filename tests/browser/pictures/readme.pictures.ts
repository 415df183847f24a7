import { button, card, summary } from '../simulated/list';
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
  await work.evaluate((open) => open.parentElement.closest('[data-testid]').scrollIntoView());
  await page.mouse.move(200, 20);
  await page.mouse.wheel(0, -8);
  await page.mouse.move(0, 0);
  await save('editor', 'light');

  await openTab(page, 'Statistics');
  await expect(page.getByRole('article').first()).toBeVisible();
  await save('statistics', 'light');

  await phone.jump();
  await save('ringing', 'dark');
});
