import type { Page } from '@playwright/test';

import { bytesOf } from '@/store/backup/testing/files';

export const previewOf = (page: Page) => page.getByRole('dialog', { name: 'Import preview' });
export const groupOf = (page: Page, name: string) => previewOf(page).getByRole('group', { name });

/** Hands a file to the browser's own picker. */
export async function pickBackup(page: Page, content: unknown, name = 'backup') {
  await page.getByRole('tab', { name: 'Settings' }).tap();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Import a backup/ }).tap();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytesOf(content)) });
}

export const confirmImport = (page: Page) => previewOf(page).getByRole('button', { name: 'Import' }).tap();
