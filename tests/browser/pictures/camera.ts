import { mkdirSync, writeFileSync } from 'node:fs';
import type { Page } from '@playwright/test';

import { buildFolder } from '../../../scripts/web/build';

/** Longer than any glide, and than a list takes to lay itself out again. */
const SETTLE_MS = 350;

const VIEWS = [
  { width: 390, height: 844, colorScheme: 'light', text: 100 },
  { width: 390, height: 844, colorScheme: 'dark', text: 100 },
  { width: 360, height: 640, colorScheme: 'light', text: 100 },
  { width: 320, height: 640, colorScheme: 'dark', text: 200 },
  { width: 1280, height: 800, colorScheme: 'light', text: 100 },
] as const;

export async function picture(page: Page, path?: string) {
  await page.waitForTimeout(SETTLE_MS);
  return page.screenshot({ path });
}

async function show(page: Page, { width, height, colorScheme, text }: (typeof VIEWS)[number]) {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await page.evaluate((size) => void (document.documentElement.style.fontSize = size), `${text}%`);
}

/** Saves what is on screen in each of the views, side by side, with the wide window at half its size. */
export async function contactSheet(page: Page, name: string, beforeEach?: () => Promise<unknown>) {
  const images = [];
  for (const view of VIEWS) {
    await show(page, view);
    await beforeEach?.();
    const width = view.width > 600 ? view.width / 2 : view.width;
    images.push(`<img width="${width}" src="data:image/png;base64,${(await picture(page)).toString('base64')}">`);
  }
  await show(page, VIEWS[0]);

  const sheet = await page
    .context()
    .browser()
    .newPage({ viewport: { width: 2148, height: 860 }, isMobile: false });
  await sheet.setContent(
    `<body style="display: flex; align-items: start; gap: 8px; background: #888">${images.join('')}`,
  );
  mkdirSync(buildFolder('screenshots'), { recursive: true });
  writeFileSync(buildFolder(`screenshots/${name}.png`), await sheet.screenshot());
  await sheet.close();
}
