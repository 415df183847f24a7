import { expect, test } from 'vitest';
import { HOUR, MINUTE, SECOND } from '@/engine/time';
import { Rig, UIDS } from '../../tests/support/rig';
import { selectAlarms } from './alarms/selectors';
import { createAlarm, editAlarm } from './alarms/thunks';
import { selectOnScreen } from './ringing/selectors';
import { load } from './start';
import { loadMornings, resetStatistics } from './statistics/thunks';
import { registerTag } from './tags/thunks';

const refuseWrites = (rig, table) =>
  rig.sqlite.exec(`CREATE TRIGGER full BEFORE INSERT ON ${table} BEGIN SELECT RAISE(FAIL, 'the disk is full'); END`);

async function withAlarm(fields = {}, options = {}) {
  const rig = new Rig(options);
  const store = await rig.open();
  const id = store.dispatch(createAlarm({ name: 'work', ...fields }));
  await rig.wait(0);
  return { rig, store, id };
}

test('a change that cannot be written shows the cause and no toast, and is written and armed once it can be', async () => {
  const rig = new Rig();
  const store = await rig.open();
  refuseWrites(rig, 'alarms');
  store.dispatch(createAlarm());
  await rig.wait(SECOND);
  expect(store.getState().session.fault).toBe('the disk is full');
  expect([rig.message, rig.phone.world.armed.ring]).toEqual([null, undefined]);

  rig.sqlite.exec('DROP TRIGGER full');
  await rig.wait(5 * SECOND);
  expect(store.getState().session.fault).toBeNull();
  expect(rig.phone.world.armed.ring).toBe(Date.parse('2027-01-11T07:00+01:00'));
});

test('a plan that the host cannot save is reported and pushed again', async () => {
  let full = false;
  const beforeWrite = () => {
    if (full) throw new Error('no space');
  };
  const { rig, store, id } = await withAlarm({}, { hooks: { beforeWrite } });
  full = true;
  store.dispatch(editAlarm(id, { minute: 30 }));
  await rig.wait(SECOND);
  expect([store.getState().session.fault, rig.message]).toEqual(['no space', 'Rings in 1 h']);

  full = false;
  await rig.wait(5 * SECOND);
  rig.phone.kill();
  await rig.wait(HOUR + 30 * MINUTE);
  expect(rig.phone.level).toBe(80);
});

test('a dismissal whose counter could not be written is counted once after a kill', async () => {
  const { rig, store } = await withAlarm();
  await rig.wait(HOUR);
  refuseWrites(rig, 'singles');
  rig.phone.press({ type: 'dismiss', occurrenceId: selectOnScreen(store.getState()).id });
  await rig.wait(SECOND);
  rig.phone.kill();
  rig.sqlite.exec('DROP TRIGGER full');

  const reopened = await rig.open();
  expect(reopened.getState().stats.dismissed).toBe(1);
  expect(await reopened.dispatch(loadMornings())).toMatchObject([{ outcome: 'dismissed', cause: 'button' }]);
  expect(rig.status().journal.entries).toEqual([]);
});

test('an edit that races the end of a one-time alarm keeps it on for its new time', async () => {
  const { rig, store, id } = await withAlarm();
  await rig.wait(HOUR);
  const ring = selectOnScreen(store.getState());
  store.dispatch(editAlarm(id, { hour: 8 }));
  rig.phone.press({ type: 'dismiss', occurrenceId: ring.id });
  await rig.wait(HOUR);
  expect(rig.phone.level).toBe(80);
  expect(store.getState().stats.dismissed).toBe(1);
});

test('switching a tag alarm off just as it falls due does not free it', async () => {
  const { rig, store, id } = await withAlarm();
  store.dispatch(registerTag(UIDS.A, ''));
  store.dispatch(editAlarm(id, { nfcRequired: true }));
  await rig.wait(HOUR - 1);
  store.dispatch(editAlarm(id, { enabled: false }));
  rig.phone.world.time += 1;
  await rig.wait(SECOND);
  expect(selectAlarms(store.getState())[0].enabled).toBe(false);
  expect(selectOnScreen(store.getState())).toMatchObject({ phase: 'ringing', guarded: true });
});

test('a damaged row blocks no other, is reported, and stays in the database', async () => {
  const { rig, store } = await withAlarm();
  const broken = store.dispatch(createAlarm({ name: 'broken' }));
  await rig.wait(0);
  rig.phone.kill();
  rig.sqlite.prepare(`UPDATE alarms SET data = '{"hour": 99' WHERE id = ?`).run(broken);

  const reopened = await rig.open();
  expect(selectAlarms(reopened.getState()).map(({ name }) => name)).toEqual(['work']);
  expect(rig.message).toContain('1 saved item is damaged');
  expect(rig.sqlite.prepare('SELECT count(*) AS n FROM alarms').get().n).toBe(2);
});

test('an alarm whose tag is damaged asks for any other, and can still be edited', async () => {
  const { rig, store, id } = await withAlarm();
  const lost = store.dispatch(registerTag(UIDS.A, ''));
  store.dispatch(registerTag(UIDS.B, ''));
  store.dispatch(editAlarm(id, { nfcRequired: true, nfcTagId: lost }));
  await rig.wait(0);
  rig.phone.kill();
  rig.sqlite.prepare(`UPDATE tags SET data = '' WHERE id = ?`).run(lost);

  const reopened = await rig.open();
  expect(selectAlarms(reopened.getState())[0]).toMatchObject({ nfcRequired: true, nfcTagId: null });
  expect(reopened.dispatch(editAlarm(id, { volume: 50 }))).toBe(true);
});

test('a database from a newer version is left alone, and its alarms still ring', async () => {
  const { rig } = await withAlarm();
  rig.phone.kill();
  rig.sqlite.exec('PRAGMA user_version = 99');
  const store = await rig.open();
  expect(store.getState().session).toMatchObject({ stage: 'failed', fault: expect.stringContaining('newer version') });
  await rig.wait(HOUR);
  expect(selectOnScreen(store.getState()).name).toBe('work');

  rig.sqlite.exec('PRAGMA user_version = 1');
  const loading = store.dispatch(load());
  // Retry leaves the screen at once: a second load could put older data over the first one's.
  expect(store.getState().session).toMatchObject({ stage: 'loading', fault: null });
  await loading;
  expect(selectAlarms(store.getState())).toHaveLength(1);
});

test('an alarm that needs a tag loses the requirement on a device with no NFC, and the user is told', async () => {
  const { rig, store, id } = await withAlarm();
  store.dispatch(registerTag(UIDS.A, ''));
  store.dispatch(editAlarm(id, { nfcRequired: true }));
  await rig.wait(0);
  rig.phone.kill();
  rig.phone.set({ nfc: 'none' });
  expect(selectAlarms((await rig.open()).getState())[0].nfcRequired).toBe(false);
  expect(rig.message).toBe('This phone has no NFC, so 1 alarm no longer needs a tag');
});

test('mornings are kept for two years, and Reset clears them with the counters', async () => {
  const { rig, store } = await withAlarm();
  const insert = rig.sqlite.prepare(`INSERT INTO mornings (id, alarmId, name, dueAt) VALUES (?, '', ?, ?)`);
  for (const day of ['2025-01-05', '2025-01-12']) insert.run(day, day, Date.parse(day));
  await rig.wait(HOUR);
  rig.phone.press({ type: 'dismiss', occurrenceId: selectOnScreen(store.getState()).id });
  expect((await store.dispatch(loadMornings())).map(({ name }) => name)).toEqual(['work', '2025-01-12']);

  store.dispatch(resetStatistics());
  expect(await store.dispatch(loadMornings())).toEqual([]);
  rig.phone.kill();
  expect((await rig.open()).getState().stats).toMatchObject({ dismissed: 0, created: 0, since: rig.phone.now() });
});
