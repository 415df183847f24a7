import type { Locator, Page } from '@playwright/test';

/** An alarm's card, by its time and name. */
export const card = (page: Page, title: string) => page.getByRole('group', { name: title, exact: true });

export const summary = (within: Page | Locator) => within.getByRole('button', { name: /^Edit / });

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

export const choice = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

export const chip = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });

export const top = async (target: Locator) => Math.round((await target.boundingBox()).y);

export const alarmsOf = async (phone) => {
  const { alarms } = await phone.state();
  return alarms.ids.map((id) => alarms.entities[id]);
};

export const WEEKDAYS = [1, 2, 3, 4, 5];

export const many = (count: number) => Array.from({ length: count }, (_, index) => ({ name: `No. ${index + 1}` }));
