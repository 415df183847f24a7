import type { EngineEvent } from '@/engine/events';
import type { Feature, PhoneState, Platform } from '@/store/ports';

import { startHost } from '../host/startHost';
import { openDatabase, openDatabaseFrom } from '../sqlite/expoSqlite';
import { AudioOutput } from './audioOutput';
import { BrowserDevice, healthOf } from './device';
import { browserFiles } from './files';
import { Library } from './library';
import { offsetAt, readLocale } from './locale';
import { browserMusic } from './music';
import { Nfc } from './nfc';
import { becomeOnlyTab } from './onlyTab';
import { Speaker } from './speaker';
import { Timers } from './timers';
import { canVibrate } from './vibrator';
import { Voice } from './voice';

const PHONE_ONLY: Feature[] = ['channels', 'volumeLock', 'notifications', 'ringsWhenClosed'];

/**
 * Call it once. While the app is open in another tab this calls `onOtherTab`, and resolves when that tab closes.
 * It rejects, with words for the user, on a page that is not served securely.
 */
export async function startBrowserPlatform(onOtherTab: () => void): Promise<Platform> {
  await becomeOnlyTab(onOtherTab);

  const listeners = new Set<(state: PhoneState) => void>();
  const changed = (): void => listeners.forEach((listener) => listener(state()));
  const dispatch = (event: EngineEvent): void => host.dispatch(event);

  const timers = new Timers();
  const output = new AudioOutput();
  const library = new Library();
  const voice = new Voice(changed);
  const nfc = new Nfc((uid) => dispatch({ type: 'tag', uid }), changed);
  const newSpeaker = (): Speaker => new Speaker(output, (ref) => library.read(ref));
  const music = browserMusic(library, newSpeaker());
  const onRingStarted = (): void => music.preview(null);
  const host = startHost(
    new BrowserDevice({ timers, speaker: newSpeaker(), voice, nfc, library, dispatch, onRingStarted }),
  );

  function state(): PhoneState {
    const { hour24, firstDayOfWeek } = readLocale();
    const lacks = PHONE_ONLY.concat(canVibrate() ? [] : 'vibration', voice.isAvailable() ? [] : 'speech');
    const soundNeedsTap = output.needsTap();
    return { ...healthOf(nfc), hour24, firstDayOfWeek, locked: false, musicAccess: 'granted', soundNeedsTap, lacks };
  }
  output.onChange(changed);
  document.addEventListener('visibilitychange', () => document.hidden || changed());

  return {
    host,
    clock: { now: () => Date.now(), offsetAt, after: (ms, callback) => timers.after(ms, callback) },
    phone: {
      state,
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      fix: (what) => void (what === 'nfc' && nfc.start()),
      // The one thing worth asking a browser for is that it never clears the alarms to make room.
      askForNotifications: () => void navigator.storage.persist(),
      onRequest: () => () => {},
    },
    tags: nfc,
    music,
    files: browserFiles,
    openDatabase: () => openDatabase(),
    openDatabaseFrom,
    newId: () => crypto.randomUUID(),
  };
}
