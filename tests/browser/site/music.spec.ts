import { copyFile, mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { WaveFile } from 'wavefile';

import { addAlarm, button, expect, START, test, waitUntilArmed } from './bedside';

/** Far quieter than any bundled tone, so that the level at the output tells the music from a fallback. */
const AMPLITUDE = 0.1;

function hum() {
  const wave = new WaveFile();
  const samples = Array.from({ length: 8000 }, (_, n) => 32767 * AMPLITUDE * Math.sin((2 * Math.PI * n) / 20));
  wave.fromScratch(1, 8000, '16', samples);
  return wave.toBuffer();
}

async function pick(page, name, path) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, name).tap();
  await (await chooser).setFiles(path);
}

for (const { tab, add, good, bad, refusal, title } of [
  { tab: 'Tracks', add: 'Add a track', good: 'Hum.wav', bad: 'Notes/Cut.mp3', refusal: /cannot play/, title: 'Hum' },
  { tab: 'Folders', add: 'Add a folder', good: 'Morning', bad: 'Notes', refusal: /holds no music/, title: 'Morning' },
]) {
  test(`music picked under ${tab} survives a reload and rings`, async ({ page, ears }, info) => {
    const home = info.outputPath('music');
    for (const folder of ['Morning/Early', 'Notes']) await mkdir(join(home, folder), { recursive: true });
    await writeFile(join(home, 'Notes/Cut.mp3'), 'not music');
    await writeFile(join(home, 'Hum.wav'), hum());
    await copyFile(join(home, 'Hum.wav'), join(home, 'Morning/Early/Hum.wav'));

    await page.clock.install({ time: START });
    await page.goto('./');
    await addAlarm(page);
    await button(page, /^Sound/).tap();
    await page.getByRole('tab', { name: tab }).tap();
    await pick(page, add, join(home, bad));
    await expect(page.getByRole('alert')).toHaveText(refusal);
    await pick(page, add, join(home, good));
    await waitUntilArmed(page, `"soundRef":"${title}`);
    await rm(home, { recursive: true });

    await page.reload();
    await button(page, /^Edit 07:00/).tap();
    await button(page, new RegExp(`^Sound, ${title}`)).tap();
    await expect(page.getByRole('radio', { name: new RegExp(`^${title}(,|$)`) })).toBeChecked();
    await button(page, `Preview ${title}`).tap();
    await expect.poll(ears.peak).toBeGreaterThan(0);
    await button(page, 'Back').tap();
    await ears.expectSilence();

    await page.clock.fastForward('40:00');
    await expect(button(page, 'Dismiss')).toBeVisible();
    await expect.poll(ears.peak).toBeGreaterThan(AMPLITUDE / 4);
    // The tone would take over after 2 s.
    await page.waitForTimeout(3000);
    await expect.poll(ears.peak).toBeGreaterThan(AMPLITUDE / 4);
    expect(await ears.peak()).toBeLessThan(AMPLITUDE * 1.5);
  });
}

test('the options say which of them a browser cannot carry out', async ({ page }) => {
  await page.goto('./');
  await button(page, 'Add alarm').tap();
  await button(page, 'Alarm options').tap();
  await expect(page.getByRole('switch', { name: 'Lock volume, Needs the phone app' })).toBeVisible();
  await expect(button(page, 'Output channel, Alarm, Needs the phone app')).toBeVisible();

  const tag = page.getByRole('switch', { name: 'Require NFC to dismiss, This phone has no NFC' });
  await tag.tap();
  await expect(page.getByText(/^Tags need the phone app/)).toBeVisible();
  await button(page, 'Back').tap();
  await expect(tag).not.toBeChecked();
});
