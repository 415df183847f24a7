import type { Status } from '@/engine/status';
import type { Platform, TagReader } from '@/store/ports';

import { listen, type AlarmHost } from './bridge';
import { androidFiles } from './files';
import { androidMusic } from './music';
import { androidPhone } from './phone';

/** The parts of the platform that the Kotlin module provides. */
export function connectNative(native: AlarmHost): Omit<Platform, 'openDatabase' | 'openDatabaseFrom' | 'newId'> {
  const { phone, askFor } = androidPhone(native);
  return {
    host: {
      send: (event) => native.send(JSON.stringify(event)),
      subscribe: (listener) => listen(native, 'onStatus', ({ status }) => listener(JSON.parse(status) as Status)),
    },
    clock: {
      now: () => Date.now(),
      offsetAt: (instant) => native.offsetAt(instant),
      after(ms, callback) {
        const timer = setTimeout(callback, ms);
        return () => clearTimeout(timer);
      },
    },
    phone,
    tags: androidTags(native),
    music: androidMusic(native, () => askFor('music')),
    files: androidFiles(native),
  };
}

function androidTags(native: AlarmHost): TagReader {
  let captor: ((uid: string) => void) | null = null;
  listen(native, 'onTag', ({ uid }) => captor?.(uid));
  return {
    capture(listener) {
      captor = listener;
      native.captureTags(true);
      return () => {
        if (captor !== listener) return;
        captor = null;
        native.captureTags(false);
      };
    },
  };
}
