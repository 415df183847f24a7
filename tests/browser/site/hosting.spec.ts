import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildFolder } from '../../../scripts/web/build';
import { addServiceWorker } from '../../../scripts/web/offline';
import { serve } from '../../../scripts/web/serve';
import { expectAccessible } from '../gestures';
import { addAlarm, button, expect, expectCounter, START, test } from './bedside';

const cached = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test('a second tab waits, and takes over the alarms when the first closes', async ({ page, context }) => {
  await page.clock.install({ time: START });
  await page.goto('./');
  await addAlarm(page);
  const second = await context.newPage();
  await second.goto('./');
  await expect(second.getByText('open in another tab')).toBeVisible();
  await expectAccessible(second);

  await page.goto('about:blank');
  await expectCounter(second, 'Created: 1');
});

test('served from a subfolder, the site installs, and then starts and rings with its server gone', async ({
  page,
  ears,
}, info) => {
  cpSync(buildFolder('site'), info.outputPath('some/folder'), { recursive: true });
  const server = await serve(info.outputPath());
  await page.clock.install({ time: START });
  await page.goto(`${server.url}some/folder/`);
  await addAlarm(page);
  await cached(page);
  const session = await page.context().newCDPSession(page);
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  server.close();
  await page.goto(`${server.url}some/folder/index.html`);
  await expectCounter(page, 'Created: 1');
  await page.clock.fastForward('40:00');
  await ears.expectSound();
  await expect(button(page, 'Dismiss')).toBeVisible();
});

test('a new version takes over once the app has been closed, and clears the old one away', async ({ page }, info) => {
  const folder = info.outputPath('site');
  cpSync(buildFolder('site'), folder, { recursive: true });
  const server = await serve(folder);
  await page.goto(server.url);
  await cached(page);

  const index = join(folder, 'index.html');
  writeFileSync(index, readFileSync(index, 'utf8').replace('<html', '<html data-new'));
  addServiceWorker(folder);
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');

  await expect(async () => {
    await page.goto('about:blank');
    await page.waitForTimeout(300);
    await page.goto(server.url);
    expect(await page.locator('html[data-new]').count()).toBe(1);
  }).toPass();
  expect(await page.evaluate(() => caches.keys())).toHaveLength(1);
  server.close();
});

test('in dark mode the page is dark before any script has run', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.route('**/*.js', (route) => route.abort());
  await page.goto('./');
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(20, 21, 24)');
});

test('the shipped site holds nothing of the simulator or the simulated phone', () => {
  const folder = buildFolder('site');
  const scripts = readdirSync(folder).filter((file) => file.endsWith('.js'));
  const code = scripts.map((file) => readFileSync(join(folder, file), 'utf8')).join();
  expect(code.includes('open in another tab')).toBe(true);
  expect(['emitTag', 'sim-panel', 'beforeFirstUnlock'].filter((word) => code.includes(word))).toEqual([]);
});
