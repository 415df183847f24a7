import type { Page } from '@playwright/test';

import { button } from './list';
import { expect } from './phone';

export const words = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const snooze = (page: Page) => button(page, /^Snooze/);

/** The ringing screen's heading: the alarm's name, or "Alarm". */
export const ringOf = (page: Page, name = 'Alarm') => page.getByRole('heading', { name, exact: true });

export const toggle = (page: Page, name: string) => page.getByRole('switch', { name: new RegExp(`^${name}`) });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).tap();

export async function tapTimes(page: Page, name: string, times: number) {
  for (let tap = 0; tap < times; tap++) await button(page, name).tap();
}

/** Opens the only alarm's options, makes the changes and saves them. */
export async function setOptions(page: Page, change: () => Promise<unknown>) {
  await button(page, 'Alarm options').tap();
  await change();
  await button(page, 'Done').tap();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Opens Statistics and finds counters such as "Dismissed: 1". */
export async function expectCounters(page: Page, ...counters: string[]) {
  await openTab(page, 'Statistics');
  for (const counter of counters) await expect(page.getByLabel(counter, { exact: true })).toBeVisible();
}
