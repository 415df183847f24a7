import { expectPresentable } from '../presentable';
import { button } from './list';
import { expect, swipe, test } from './phone';

const tab = (page, name) => page.getByRole('tab', { name });
const choice = (page, title) => page.getByRole('radio', { name: new RegExp(`^${title},`) });
const previewing = (phone) => expect.poll(async () => (await phone.output()).previewing);

const files = { 'Music/Morning/Sun.mp3': 'ok', [`Music/${'W'.repeat(40)}.mp3`]: 'ok', 'Download/Cut.mp3': 'corrupt' };

async function openPicker(page) {
  await button(page, /^Edit 07:00/).tap();
  await button(page, /^Sound/).tap();
}

test('a tone needs no permission, and its preview stops on leaving, at a ring and on choosing', async ({
  page,
  phone,
}) => {
  await phone.open({ alarms: [{ days: [1, 2] }], conditions: { musicAccess: 'unasked' } });
  await openPicker(page);
  await expect(choice(page, 'Pulse')).toBeChecked();
  await button(page, 'Preview Dawn').tap();
  await previewing(phone).toEqual({ soundType: 'default', soundRef: 'dawn' });
  await expectPresentable(page);
  await button(page, 'Stop Dawn').tap();
  await previewing(phone).toBeNull();
  await button(page, 'Preview Bells').tap();
  await previewing(phone).toMatchObject({ soundRef: 'bells' });
  await button(page, 'Back').tap();
  await previewing(phone).toBeNull();

  await button(page, /^Sound/).tap();
  await button(page, 'Preview Bells').tap();
  await phone.jump();
  await previewing(phone).toBeNull();
  await button(page, 'Dismiss').tap();
  await button(page, 'Preview Bells').tap();
  await choice(page, 'Siren').tap();
  await expect(button(page, /^Sound, Siren/)).toBeVisible();
  await previewing(phone).toBeNull();
  await phone.jump();
  expect((await phone.output()).playing.source).toEqual({ kind: 'tone', tone: 'siren' });
  expect((await phone.world()).musicAccess).toBe('unasked');
});

test('music is asked for, refused, allowed, searched and chosen', async ({ page, phone }) => {
  await phone.open({ alarms: [{}], conditions: { files, musicAccess: 'unasked', grantsMusicAccess: false } });
  await openPicker(page);
  await tab(page, 'Tracks').tap();
  await expect(page.getByText('Music access is off — using default tone')).toBeVisible();
  expect((await phone.world()).musicAccess).toBe('refused');
  await button(page, 'Open settings').tap();

  await choice(page, 'Cut').tap();
  await expect(page.getByText(/^This track cannot be played/)).toBeVisible();
  await expectPresentable(page);
  const search = page.getByRole('searchbox', { name: 'Search tracks' });
  await search.fill('moon');
  await expect(page.getByText('No tracks match “moon”')).toBeVisible();
  await search.fill('sU');
  await expect(page.getByRole('radio')).toHaveCount(1);
  await choice(page, 'Sun').tap();

  await button(page, /^Sound, Sun/).tap();
  await expect(choice(page, 'Sun')).toBeChecked();
  await tab(page, 'Folders').tap();
  await choice(page, 'Music/Morning').tap();
  await expect(button(page, /^Sound, Music\/Morning/)).toBeVisible();
  await phone.jump();
  expect((await phone.output()).playing.source).toEqual({ kind: 'track', ref: 'Music/Morning/Sun.mp3' });
});

test('of 20,000 tracks only a screenful is drawn, and scrolling and searching reach the rest', async ({
  page,
  phone,
}) => {
  const many = Array.from({ length: 20_000 }, (_, n) => [`Music/Song ${String(n).padStart(5, '0')}.mp3`, 'ok']);
  await phone.open({ alarms: [{}], conditions: { files: Object.fromEntries(many) } });
  await openPicker(page);
  await tab(page, 'Tracks').tap();
  await expect(choice(page, 'Song 00000')).toBeVisible();
  await swipe(choice(page, 'Song 00007'), { dy: -400 });
  await expect(page.getByRole('radio', { name: /^Song 00000/ })).not.toBeInViewport();

  await page.mouse.move(150, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(choice(page, 'Song 001\\d\\d').first()).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0] });
  expect(await page.getByRole('radio').count()).toBeLessThan(50);

  await page.getByRole('searchbox', { name: 'Search tracks' }).fill('19999');
  await choice(page, 'Song 19999').tap();
  await expect(button(page, /^Sound, Song 19999/)).toBeVisible();
});
