import { chromium } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import { findChromium } from '../setup/tools.mjs';
import { FAVICON, PICTURES } from './icon';

async function main(): Promise<void> {
  writeFileSync('public/icon.svg', FAVICON);
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const [name, { pixels, svg }] of Object.entries(PICTURES)) {
    const path = `assets/icons/${name}.png`;
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
    await page.screenshot({ path, omitBackground: true });
    console.log(path);
  }
  await browser.close();
}

void main();
