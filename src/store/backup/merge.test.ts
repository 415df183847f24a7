import { expect, test } from 'vitest';

import { DAY, MINUTE } from '@/engine/time';

import { UIDS } from '../../../tests/support/rig';
import { createAlarm, deleteAlarm, editAlarm } from '../alarms/thunks';
import { askEngine } from '../ringing/thunks';
import { changeSettings } from '../settings/thunks';
import { deleteTag, registerTag } from '../tags/thunks';
import { blackyHawky, fossify, nfcAlarmClock, ownBackup, sample } from './testing/files';
import { install } from './testing/install';
import { applyImport } from './thunks';

const namesIn = (app) => app.alarms().map(({ name }) => name);

test.each(['nfc-alarm-clock-45.zip', 'nfc-alarm-clock-27.zip', 'fossify.json', 'blackyhawky.zip'])(
  '%s adds nothing the second time',
  async (name) => {
    const app = await install();
    await app.import(sample(name));
    const once = await app.everything();
    expect(once.alarms).not.toEqual([]);
    await app.import(sample(name));
    expect(app.rig.message).toBe('Nothing new to import');
    expect(await app.everything()).toEqual(once);
  },
);

test('an alarm is skipped only if its name, time and days all match', async () => {
  const app = await install();
  await app.run(createAlarm({ name: 'Work', hour: 7, minute: 0, days: [1, 2, 3, 4, 5], volume: 33 }));
  const preview = await app.import(fossify({}, { label: 'Gym' }, { timeInMinutes: 421 }, { days: 15 }));
  expect(app.alarms().map(({ volume }) => volume)).toEqual([33, 80, 80, 80]);
  expect(preview.dropped).toContain('1 alarm that you already have.');
});

test('a dated alarm differs from one on another date, and is still known once its own has passed', async () => {
  const app = await install();
  const on = (day) => blackyHawky({ year: 2027, month: 0, day });
  await app.import(on(12));
  await app.import(on(13));
  await app.rig.wait(3 * DAY);
  await app.import(on(12));
  expect(app.alarms().map(({ date }) => date)).toEqual(['2027-01-12', '2027-01-13']);
});

test('restoring keeps an edit made since, and brings back a deleted twin', async () => {
  const app = await install();
  const ids = [];
  for (const name of ['Edited', 'Twin', 'Twin']) ids.push(await app.run(createAlarm({ name })));
  const file = await app.export();
  await app.run(editAlarm(ids[0], { name: 'Since', hour: 9 }));
  await app.run(deleteAlarm(ids[2]));
  await app.import(file);
  // Past the time for Undo: the deletion must not take the restored alarm with it.
  await app.rig.wait(5000);
  await app.import(file);
  expect(namesIn(app)).toEqual(['Since', 'Twin', 'Twin']);
});

test('an old backup’s alarm on a date that has passed arrives off, and says why', async () => {
  const app = await install();
  await app.rig.wait(100 * DAY);
  await app.import(ownBackup());
  expect(app.alarms()[2]).toMatchObject({ name: 'Flight', enabled: false, importNote: 'Its date has passed.' });
});

test('a known UID reuses its tag and keeps its label', async () => {
  const app = await install();
  const sink = await app.run(registerTag(UIDS.A, 'Sink'));
  await app.import(ownBackup());
  expect(app.tags().map(({ label }) => label)).toEqual(['Sink', 'Küche']);
  expect(app.alarms()[0].tagRoute).toEqual([sink, app.tags()[1].id]);
});

test('a used install keeps the settings that were changed, and takes the higher of each counter', async () => {
  const app = await install();
  await app.run(changeSettings({ missedTimeoutMinutes: 30 }));
  for (let made = 0; made < 5; made++) await app.run(createAlarm());
  const preview = await app.import(ownBackup());
  await app.import(ownBackup());
  expect(app.state().settings).toMatchObject({ missedTimeoutMinutes: 30, themeColor: '#2F80ED' });
  expect(app.state().stats).toMatchObject({ created: 5, dismissed: 1, snoozed: 1, missed: 1 });
  expect(preview.changed).toEqual([
    'Settings from the backup: the theme color, the ringing screen and the notice before an alarm.',
    'The counters rise to the backup’s 1 dismissed, 1 snoozed and 1 missed. They are not added to those here.',
  ]);
  expect(preview.dropped).toEqual(['Settings that stay as they are here: the missed timeout.']);
});

test.each(['ringing', 'snoozed'])('no import frees a %s alarm that waits for its tag', async (phase) => {
  const app = await install();
  await app.run(registerTag(UIDS.A, 'Sink'));
  await app.run(createAlarm({ name: 'Gym', hour: 6, minute: 1, days: [1, 2], nfcRequired: true, snoozeMinutes: 1 }));
  const file = JSON.parse(await app.export());
  const before = app.alarms();
  await app.rig.wait(70_000);
  if (phase === 'snoozed')
    await app.run(askEngine({ type: 'snooze', occurrenceId: app.rig.status().occurrences[0].id }));

  Object.assign(file.alarms[0], { nfcRequired: false, enabled: false });
  Object.assign(file.tags[0], { tagUid: UIDS.B });
  Object.assign(file.settings, { awayUntil: '2027-02-01', pausedUntil: '2027-02-01', missedTimeoutMinutes: 5 });
  await app.import(file);
  expect(app.tags().map(({ tagUid }) => tagUid)).toEqual([UIDS.A, UIDS.B]);
  await app.rig.wait(7 * MINUTE);
  app.rig.phone.emitTag(UIDS.B);
  await app.rig.wait(0);

  expect(app.rig.status().occurrences).toMatchObject([{ phase: 'ringing', guarded: true }]);
  expect(app.alarms()).toEqual(before);
  expect(app.state().settings).toMatchObject({ awayUntil: null, pausedUntil: null });
});

test('a preview that has gone stale applies to what is there when it is confirmed', async () => {
  const app = await install();
  const tag = await app.run(registerTag(UIDS.A, 'Sink'));
  const preview = await app.preview(sample('nfc-alarm-clock-45.zip'));
  await app.run(deleteTag(tag));
  await app.run(createAlarm({ name: 'Pills', hour: 21, days: [0, 1, 2, 3, 4, 5, 6] }));
  await Promise.all([app.run(applyImport(preview)), app.run(applyImport(preview))]);
  await app.restart();
  expect(namesIn(app)).toEqual(['Pills', 'Work', 'Frühstück']);
  expect(app.tags()).toMatchObject([{ label: 'Bathroom', id: app.alarms()[1].nfcTagId }]);
});

test('the limits hold, also if they are reached while the preview is open', async () => {
  const app = await install();
  const preview = await app.preview(fossify(...Array(1000).fill({})));
  await app.run(createAlarm());
  expect(await app.run(applyImport(preview))).toBe(false);
  expect(app.rig.message).toBe('Too many alarms: the list holds 1,000 alarms at most');

  for (let made = 0; made < 99; made++) await app.run(registerTag(`04${1000 + made}00`, ''));
  expect(await app.preview(ownBackup())).toBeNull();
  expect(app.rig.message).toBe('Too many tags: there is room for 100 in all');
  expect([app.alarms().length, app.tags().length]).toEqual([1, 99]);
});

test('a write that fails part of the way says so, and leaves nothing half imported', async () => {
  const app = await install();
  const before = await app.everything();
  app.rig.sqlite.exec(`CREATE TRIGGER full BEFORE INSERT ON mornings BEGIN SELECT RAISE(ABORT, 'disk full'); END`);
  expect(await app.run(applyImport(await app.preview(ownBackup())))).toBe(false);
  expect(app.rig.message).toBe('The import is not saved yet: disk full');
  await app.restart();
  expect(await app.everything()).toEqual(before);
});

test('on a phone with no NFC an alarm loses its tag, and the user is told before and after', async () => {
  const app = await install({ nfc: 'none' });
  const preview = await app.import(nfcAlarmClock({ should_use_nfc: 1, nfc_tag_id: UIDS.A }));
  expect(preview.arrivals[0].changes).toEqual(['It needs no tag, since this phone has no NFC.']);
  expect(app.rig.message).toBe('Imported 1 alarm and 1 tag. This phone has no NFC, so 1 alarm no longer needs a tag');
  expect(app.alarms()[0].nfcRequired).toBe(false);
});
