import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { expect, onTestFinished, test } from 'vitest';
import { selectAlarms } from '@/store/alarms/selectors';
import { loadMornings } from '@/store/statistics/thunks';
import { selectTags } from '@/store/tags/slice';
import { Rig, UIDS } from './support/rig';

// The files are what a phone held at 07:00:30 on 11 January 2027. A new format gets new files, and these stay.
const FOLDER = 'tests/fixtures/formats';
const instant = (time: string, day = '01-11') => Date.parse(`2027-${day}T${time}+01:00`);

function phoneWithFormat1() {
  const folder = mkdtempSync(join(tmpdir(), 'alarm-'));
  copyFileSync(`${FOLDER}/database-1.db`, join(folder, 'copy.db'));
  const sqlite = new DatabaseSync(join(folder, 'copy.db'));
  onTestFinished(() => (sqlite.close(), rmSync(folder, { recursive: true })));

  const rig = new Rig({ conditions: { files: { 'Music/Wake/a.mp3': 'ok' } } }, sqlite);
  const { world } = rig.phone;
  for (const file of ['plan', 'state']) world.disk[file] = readFileSync(`${FOLDER}/${file}-1.json`, 'utf8');
  world.time = instant('07:00:30');
  world.volumes.music = 60;
  return rig;
}

test('the engine takes up a morning from the files of format 1, with no app', async () => {
  const rig = phoneWithFormat1();
  rig.phone.wake();
  await rig.wait(0);
  expect(rig.status()!.occurrences).toMatchObject([
    {
      name: 'Everything ⏰',
      phase: 'ringing',
      route: ['Bathroom', 'Küche'],
      scanned: 1,
      snoozesLeft: 2,
      retriesLeft: 1,
    },
    { name: 'Queued', phase: 'queued' },
    { name: 'Snoozed', phase: 'snoozed', until: instant('07:15:10'), guarded: true },
    { name: 'Checked', phase: 'resting', until: instant('07:20:20') },
  ]);
  expect(rig.phone.process!.output.playing).toEqual({
    source: { kind: 'track', ref: 'Music/Wake/a.mp3' },
    channel: 'music',
    gain: 0.1,
  });
  await rig.runUntil(instant('07:01'));
  expect(rig.phone.level).toBe(30);

  await rig.open();
  rig.phone.emitTag(UIDS.C);
  expect([rig.status()!.occurrences[0].name, rig.phone.world.volumes.music]).toEqual(['Queued', 50]);
});

test('a database of format 1 opens whole, and takes in what the engine journalled meanwhile', async () => {
  const rig = phoneWithFormat1();
  const rows = (table: string) => rig.sqlite.prepare(`SELECT id, data FROM ${table}`).all();
  const saved = (table: string) =>
    Object.fromEntries(rows(table).map(({ id, data }) => [id, JSON.parse(String(data))]));
  const [alarms, tags, { settings }] = ['alarms', 'tags', 'singles'].map(saved);

  const store = await rig.open();
  const state = store.getState();
  expect([state.session.fault, rig.message]).toEqual([null, null]);
  expect([state.alarms.entities, state.tags.entities, state.settings]).toEqual([alarms, tags, settings]);
  expect(selectTags(state)).toHaveLength(2);
  expect(state.stats).toMatchObject({ created: 9, missed: 1, dismissed: 1, snoozed: 1 });
  expect(Object.fromEntries(selectAlarms(state).map(({ id, name }) => [name, state.status!.next[id]]))).toEqual({
    Checked: instant('06:50', '01-12'),
    Snoozed: instant('07:15:10'),
    'Everything ⏰': instant('07:00', '01-12'),
    Skipped: instant('09:00', '01-12'),
    Paused: instant('10:00', '01-20'),
    Dated: instant('11:00', '02-01'),
  });
  expect(await store.dispatch(loadMornings())).toMatchObject([
    { name: 'Everything ⏰', rangAt: instant('07:00'), outcome: null },
    { name: 'Snoozed', snoozes: 1, fellBackToTone: true },
    { name: 'Checked', outcome: 'dismissed', cause: 'button' },
    { name: 'Missed', outcome: 'missed', cause: 'unanswered' },
  ]);
});
