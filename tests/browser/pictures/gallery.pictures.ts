import { MINUTE, SECOND } from '@/engine/time';
import { sample } from '@/store/backup/testing/files';

import { pickBackup } from '../backups';
import { button, chip, choice, summary } from '../simulated/list';
import { test } from '../simulated/phone';
import { openTab, snooze, toggle } from '../simulated/ring';
import { contactSheet } from './camera';
import { SLEEPER } from './sleeper';

const TWELVE_HOURS = { hour24: false, firstDayOfWeek: 0 };
const LONG = 'Take the dog out 🐕 before the school run';
const HEBREW = 'קום כבר, האוטובוס יוצא בשבע';
const tags = { A: 'Bathroom', B: 'Coffee machine in the kitchen downstairs' };
const files = { 'Music/Morning/First Light.mp3': 'ok', [`Music/${LONG}.mp3`]: 'ok', 'Download/Cut.mp3': 'corrupt' };

const toTop = (target) => () => target.first().evaluate((element) => element.scrollIntoView());

test('The list and the editor', async ({ page, phone }) => {
  await phone.open({ conditions: TWELVE_HOURS });
  await contactSheet(page, 'list-empty');
  await button(page, 'Add alarm').tap();
  await contactSheet(page, 'list-new-alarm');
  await contactSheet(page, 'editor-foot', toTop(page.getByText('Exact time')));
  await chip(page, 'On a date').tap();
  await contactSheet(page, 'editor-date');
  await button(page, 'Close').tap();
  await button(page, /^Test this alarm/).tap();
  await phone.advance(10 * SECOND);
  await contactSheet(page, 'ring-test');
  await button(page, 'Dismiss').tap();
  await button(page, 'Duplicate').tap();
  await button(page, 'Delete').tap();
  await page.getByRole('switch').first().tap();
  await contactSheet(page, 'list-off-and-undo');
});

test('The states of a card and the board', async ({ page, phone }) => {
  await phone.open({
    tags,
    conditions: TWELVE_HOURS,
    settings: { noticeBefore: true },
    alarms: [
      { name: LONG, days: [1, 2], nfcRequired: true, nfcTagId: 'A', tagRoute: ['A', 'B'] },
      { name: HEBREW, time: '22:45', days: [1], volume: 0, pausedUntil: '2027-01-20' },
      { time: '12:00', days: [0, 6], soundFailed: true, enabled: false, importNote: 'It rang every other week.' },
    ],
  });
  await contactSheet(page, 'list-badges');
  await phone.jump();
  await contactSheet(page, 'ring-route');
  await snooze(page).tap();
  await contactSheet(page, 'list-snoozed');
  await button(page, 'Alarm options').first().tap();
  await contactSheet(page, 'options-guarded');
  await button(page, 'Close').tap();
  await phone.set({ exactAlarms: false, batteryPercent: 9, notifications: false });
  await phone.seed({ settings: { awayUntil: '2027-01-15' } });
  await contactSheet(page, 'list-not-ready');
});

test('Options, tags and sounds', async ({ page, phone }) => {
  await phone.open({
    alarms: [{ name: LONG }],
    conditions: { files, musicAccess: 'unasked', grantsMusicAccess: false },
  });
  await button(page, 'Alarm options').tap();
  await contactSheet(page, 'options-plain');
  await toggle(page, 'Require NFC').tap();
  await contactSheet(page, 'tag-prompt');
  await phone.set({ nfc: 'off' });
  await contactSheet(page, 'tag-nfc-off');
  await phone.set({ nfc: 'on' });
  await phone.emitTag('C');
  await contactSheet(page, 'tag-second-read');
  await phone.emitTag('C');
  await contactSheet(page, 'tag-label');
  await button(page, 'Save').tap();
  await toggle(page, 'Gradual volume').tap();
  await contactSheet(page, 'options-tag', toTop(toggle(page, 'Require NFC')));
  await button(page, /^Output channel/).tap();
  await contactSheet(page, 'options-channels', toTop(button(page, /^Output channel/)));
  await phone.seed({ tags });
  for (const name of ['Snooze limit', 'Ring again', 'Stay-up check', 'Tag route']) await toggle(page, name).tap();
  await contactSheet(page, 'options-getting-up', toTop(toggle(page, 'Snooze limit')));
  await button(page, 'Done').tap();

  await summary(page).tap();
  await button(page, /^Sound/).tap();
  await contactSheet(page, 'sound-tones');
  await openTab(page, 'Tracks');
  await contactSheet(page, 'sound-refused');
  await button(page, 'Open settings').tap();
  await choice(page, /^Cut,/).tap();
  await contactSheet(page, 'sound-tracks');
});

test('Ringing', async ({ page, phone }) => {
  await phone.open({
    tags,
    alarms: [
      { stayUpMinutes: 5 },
      { time: '08:00', name: HEBREW, nfcRequired: true, nfcTagId: 'A', quietWalk: true, snoozeLimit: 1, ringAgain: 2 },
      { time: '08:00', name: 'Gym', snoozeLimit: 0 },
    ],
  });
  await phone.jump();
  await contactSheet(page, 'ring-plain');
  await phone.seed({ settings: { altRingScreen: true } });
  await contactSheet(page, 'ring-swipe');
  await button(page, /^Dismiss/).press('Enter');
  await phone.advance(5 * MINUTE);
  await contactSheet(page, 'ring-stay-up');
  await button(page, 'I am up').tap();
  await phone.jump();
  await contactSheet(page, 'ring-swipe-tag');
  await phone.seed({ settings: { altRingScreen: false } });
  await phone.do('lock');
  await contactSheet(page, 'ring-locked');
  await button(page, 'Unlock to scan').tap();
  await button(page, 'Quiet while I walk').tap();
  await phone.emitTag('B');
  await contactSheet(page, 'ring-wrong-tag');
  await phone.advance(MINUTE);
  await phone.set({ nfc: 'off' });
  await contactSheet(page, 'ring-nfc-off');
});

test('Statistics, settings and backups', async ({ page, phone }) => {
  await phone.open(SLEEPER);
  await openTab(page, 'Statistics');
  await contactSheet(page, 'statistics');
  await contactSheet(page, 'statistics-mornings', toTop(page.getByRole('article')));
  await button(page, 'Reset').tap();
  await contactSheet(page, 'statistics-reset');
  await button(page.getByRole('dialog'), 'Reset').tap();
  await contactSheet(page, 'statistics-empty');

  await phone.set({ notifications: false });
  await openTab(page, 'Settings');
  await contactSheet(page, 'settings');
  await contactSheet(page, 'settings-foot', toTop(page.getByRole('heading', { name: 'Permissions' })));
  await button(page, 'Delete Bathroom').tap();
  await contactSheet(page, 'settings-delete-tag');
  await button(page, 'Cancel').tap();
  await pickBackup(page, sample('nfc-alarm-clock-45.zip'), 'alarms.zip');
  await contactSheet(page, 'settings-import');
  await button(page, 'Close').tap();
  await button(page, /^Appearance/).tap();
  await phone.failWrites('the disk is full');
  await choice(page, 'Teal').tap();
  await contactSheet(page, 'appearance-not-saved');
});

test('The shipped site, on a first visit', async ({ page }) => {
  await page.goto(process.env.URL_OF_site);
  await button(page, 'Add alarm').waitFor();
  await contactSheet(page, 'site-empty');
  await button(page, 'Add alarm').tap();
  await button(page, /^Sound/).tap();
  await openTab(page, 'Folders');
  await contactSheet(page, 'site-folders');
  await button(page, 'Back').tap();
  await summary(page).tap();
  await contactSheet(page, 'site-list');
  await button(page, 'Alarm options').tap();
  await contactSheet(page, 'site-options');
  await toggle(page, 'Require NFC').tap();
  await contactSheet(page, 'site-no-nfc');
  await page.reload();
  await openTab(page, 'Settings');
  await contactSheet(page, 'site-settings', toTop(page.getByRole('heading', { name: 'Tags' })));
});
