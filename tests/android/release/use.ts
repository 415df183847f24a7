import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Script } from 'node:vm';
import { startProcess } from './runtime';

const TAG = '04A1B2C3D4E5F6';
const at = (time) => Date.parse(`2027-01-11T${time}+01:00`);

/** Jest runs the sources, with Reanimated and SQLite mocked. This runs what Metro made of them, libraries and all. */
export function useRelease(text: string): void {
  const script = new Script(text, { filename: 'index.android.bundle' });

  async function withAlarm() {
    const process = startProcess(script);
    const app = process.open('main');
    await process.show();
    await app.press('Add alarm');
    assert.equal(process.phone.world.armed.ring, at('07:00'));
    return { ...process, app };
  }

  test('the release starts, and a tag alarm rings over the lock screen, is dismissed and is counted', async () => {
    const { app, phone, bridge, open, show, sleep } = await withAlarm();
    await app.press('Alarm options', 'Require NFC to dismiss');
    for (let reads = 0; reads < 2; reads++) {
      bridge.emit('onTag', { uid: TAG });
      await show();
    }
    await app.press('Bathroom', 'Save', 'Done');
    await sleep(at('07:00'));
    const lockScreen = open('ringing');
    await show();
    assert(phone.level > 0);
    assert(lockScreen.words().includes('Bathroom'));

    phone.emitTag(TAG);
    await show();
    assert.equal(phone.level, 0);
    lockScreen.close();
    await app.press('Statistics');
    assert(app.words().includes('Dismissed: 1'));
  });

  test('a sheet that was left open comes back only once the Activity over the lock screen has gone', async () => {
    const { app, open, show, sleep } = await withAlarm();
    const sheetShows = () => app.words().some((word) => word.startsWith('Require NFC to dismiss'));
    await app.press('Alarm options');
    await sleep(at('07:00'));
    const lockScreen = open('ringing');
    await show();
    await lockScreen.press('Snooze');
    assert(!sheetShows());
    lockScreen.close();
    await show();
    assert(sheetShows());
  });

  test('a request for an alarm is carried out while the app is behind the lock screen, and gets no frame', async () => {
    const { phone, bridge, open, settle } = startProcess(script);
    const extras = { 'android.intent.extra.alarm.HOUR': 6, 'android.intent.extra.alarm.MINUTES': 30 };
    bridge.requests.push(JSON.stringify({ action: 'SET_ALARM', extras }));
    open('main');
    await settle();
    assert.equal(phone.world.armed.ring, at('06:30'));
  });

  test('a backup is exported, and another install imports it', async () => {
    let saved = '';
    const from = await withAlarm();
    from.native.createDocument = async () => 'content://backup';
    from.native.writeDocument = async (_, written) => void (saved = written);
    await from.app.press('Settings', 'Export');

    const to = startProcess(script);
    to.native.pickDocument = async () => 'content://backup';
    to.native.describeDocument = async () => ({ name: 'backup.json', size: null });
    to.native.readDocument = async () => new TextEncoder().encode(saved);
    const app = to.open('main');
    await to.show();
    await app.press('Settings', 'Import', 'Import');
    assert.equal(to.phone.world.armed.ring, at('07:00'));
  });

  test('the other screens open', async () => {
    const { app } = await withAlarm();
    await app.press('Sound', 'Tracks');
    assert(app.words().includes('Folders'));
    await app.press('Settings', 'Appearance');
    assert(app.words().some((word) => word.startsWith('Reset colors')));
  });
}
