import { test as base, expect, type Page } from '@playwright/test';

import { listenTo } from '../loudness';

export { expect };

/** A Monday, so "+" makes an alarm for 07:00. */
export const START = new Date('2027-01-11T06:20:00+01:00');
export const at = (time: string) => new Date(`2027-01-11T${time}+01:00`);

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

export async function addAlarm(page: Page) {
  await button(page, 'Add alarm').tap();
  await expect(page.getByText(/^Rings in/).first()).toBeVisible();
  await waitUntilArmed(page, /"hour":7/);
}

/** The plan is pushed only after the database is written, so a reload from here on loses nothing. */
export function waitUntilArmed(page: Page, pattern: RegExp | string) {
  return expect.poll(() => page.evaluate(() => localStorage.getItem('nfc-alarm-clock/plan'))).toMatch(pattern);
}

export async function expectCounter(page: Page, label: string) {
  await page.getByRole('tab', { name: 'Statistics' }).tap();
  await expect(page.getByLabel(label, { exact: true })).toBeVisible();
}

/** Gives the page a Web NFC reader, and returns a way to hold a tag to it. */
export async function supplyNfc(page: Page) {
  await page.addInitScript(() => {
    window.readers = new Set();
    window.NDEFReader = class {
      async scan({ signal }) {
        window.readers.add(this);
        signal.addEventListener('abort', () => window.readers.delete(this));
      }
    };
  });
  return async (serialNumber: string) => {
    await expect.poll(() => page.evaluate(() => window.readers.size)).toBe(1);
    await page.evaluate((event) => [...window.readers][0].onreading(event), { serialNumber });
  };
}

/** Every test fails on an uncaught error in the page, and on any request outside the origin of its first. */
export const test = base.extend<{ ears: Awaited<ReturnType<typeof listenTo>> }>({
  page: async ({ page, context }, use) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.stack));
    page.on('console', (message) => /Content.Security.Policy/.test(message.text()) && faults.push(message.text()));
    const origins = new Set();
    context.on('request', (request) => request.url().startsWith('data:') || origins.add(new URL(request.url()).origin));
    await use(page);
    expect(faults).toEqual([]);
    expect([...origins].slice(1)).toEqual([]);
  },
  ears: async ({ page }, use) => use(await listenTo(page)),
});
