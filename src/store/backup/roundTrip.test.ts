import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DISMISSALS, MISS_REASONS } from '@/engine/journal';
import { CHANNELS, SOUND_TYPES } from '@/engine/plan';

import { imported } from '../actions';
import { withTags } from '../alarms/rules';
import { copyAlarm, createAlarm } from '../alarms/thunks';
import { toIsoDate } from '../dates';
import { alarmFieldsSchema, DEFAULT_APPEARANCE, LIMITS, RANGES } from '../model';
import { changeSettings } from '../settings/thunks';
import { registerTag } from '../tags/thunks';
import { MOST_BYTES } from './backup';
import { MOST_MORNINGS } from './format';
import { ownBackup } from './testing/files';
import { install } from './testing/install';

const within = ([min, max]: readonly [number, number]) => fc.integer({ min, max });
const each = (keys: string[], arbitrary) => Object.fromEntries(keys.map((key) => [key, arbitrary]));
const record = (model) => fc.record<any>(model, { noNullPrototype: true });
const text = fc.oneof(fc.string(), fc.string({ unit: 'grapheme', maxLength: 45 })).map((raw) => raw.normalize());
/** From a month before the phone's today to a year after it. */
const date = fc.option(within([20_800, 21_200]).map(toIsoDate), { freq: 2 });
const instant = within([0, 2 ** 42]);
const count = fc.nat(5000);

const { missedTimeoutMinutes, snoozeLimit, ...ranges } = RANGES;
const alarmModel = {
  ...Object.fromEntries(Object.entries(ranges).map(([key, range]) => [key, within(range)])),
  ...each(
    ['enabled', 'vibrate', 'nfcRequired', 'rampEnabled', 'volumeLocked', 'speakEnabled', 'quietWalk'],
    fc.boolean(),
  ),
  ...each(['soundRef', 'soundLabel'], fc.option(fc.string({ unit: 'grapheme' }))),
  ...each(['date', 'pausedUntil'], date),
  name: text,
  days: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
  soundType: fc.constantFrom(...SOUND_TYPES),
  outputChannel: fc.constantFrom(...CHANNELS),
  snoozeLimit: fc.option(within(snoozeLimit)),
  tagRoute: fc.shuffledSubarray([0, 1, 2, 3, 4]),
};

const life = record({
  labels: fc.array(text, { maxLength: 5 }),
  alarms: fc.array(fc.tuple(record(alarmModel), fc.constantFrom('alone', 'twin', 'copy')), { maxLength: 6 }),
  settings: record({
    ...each(Object.keys(DEFAULT_APPEARANCE), fc.stringMatching(/^#[0-9A-Fa-f]{6}$/)),
    ...each(['altRingScreen', 'noticeBefore'], fc.boolean()),
    ...each(['pausedUntil', 'awayUntil'], date),
    missedTimeoutMinutes: within(missedTimeoutMinutes),
  }),
  stats: record({ ...each(['dismissed', 'snoozed', 'missed', 'created', 'deleted'], count), since: instant }),
  mornings: fc.array(
    record({
      ...each(['id', 'alarmId'], fc.uuid()),
      ...each(['fellBackToTone', 'fellBackToAlarmChannel'], fc.boolean()),
      ...each(['dueAt', 'endedAt'], instant),
      name: text,
      rangAt: fc.option(instant),
      snoozes: count,
      outcome: fc.constantFrom('dismissed', 'missed', 'skipped', 'deleted'),
      cause: fc.option(fc.constantFrom(...DISMISSALS, ...MISS_REASONS)),
    }),
  ),
});

test('the generated alarms vary in every field', () => {
  expect([...Object.keys(alarmModel), 'nfcTagId'].sort()).toEqual(Object.keys(alarmFieldsSchema.shape).sort());
});

test('any export comes back the same on an empty install, and a second time adds nothing', async () => {
  const roundTrip = async ({ labels, alarms, settings, stats, mornings }) => {
    const old = await install();
    const tagIds = [];
    for (const label of labels) tagIds.push(await old.run(registerTag(`04A1B2C3D4E50${tagIds.length}`, label)));
    for (const [alarm, company] of alarms) {
      const route = alarm.tagRoute.flatMap((index) => tagIds[index] ?? []);
      const fields = { ...alarm, ...withTags(route), nfcRequired: alarm.nfcRequired && tagIds.length > 0 };
      const id = await old.run(createAlarm(fields));
      expect(id, old.rig.message).not.toBeNull();
      if (company !== 'alone') await old.run(company === 'twin' ? createAlarm(fields) : copyAlarm(id));
    }
    await old.run(changeSettings(settings));
    await old.run(imported({ alarms: [], tags: [], mornings, stats }));
    const file = await old.export();

    const fresh = await install();
    for (let times = 0; times < 2; times++) {
      await fresh.import(file);
      await fresh.restart();
      expect(await fresh.everything()).toEqual(await old.everything());
    }
  };
  await fc.assert(fc.asyncProperty(life, roundTrip), { numRuns: 100 });
});

test('a backup of format 1 opens whole', async () => {
  const app = await install();
  const preview = await app.import(ownBackup());
  expect(preview.dropped).toEqual([]);
  expect(app.alarms().map(({ name }) => name)).toEqual(['Work', 'Frühstück 🥐', 'Flight', '']);
  const { format, version, exportedAt, ...saved } = ownBackup();
  expect(await app.everything()).toMatchObject(saved);
});

test('a morning that is still under way stays out of the file', async () => {
  const app = await install();
  await app.run(createAlarm({ hour: 6, minute: 1 }));
  await app.rig.wait(70_000);
  expect((await app.everything()).mornings).toHaveLength(1);
  expect(JSON.parse(await app.export()).mornings).toEqual([]);
});

test('the fullest install still writes a file that can be imported, and says what it left out', async () => {
  const backup = ownBackup();
  const name = '🥐'.repeat(LIMITS.name);
  const many = (length, model) => Array.from({ length }, () => ({ ...model, name, id: crypto.randomUUID() }));
  const app = await install();
  await app.import({ ...backup, alarms: many(LIMITS.alarms, backup.alarms[0]), mornings: [] });
  await app.run(imported({ alarms: [], tags: [], mornings: many(MOST_MORNINGS + 1, backup.mornings[0]) }));
  expect(Buffer.byteLength(await app.export())).toBeLessThan(MOST_BYTES);
  expect(app.rig.message).toBe('Backup saved, with the newest 30,000 mornings');
});
