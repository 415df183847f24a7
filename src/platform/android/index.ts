import { uuid } from 'expo';

import type { Platform } from '@/store/ports';

import native from '../../../modules/alarm-host';
import { openDatabase, openDatabaseFrom } from '../sqlite/expoSqlite';
import { connectNative } from './connectNative';

export function createAndroidPlatform(): Platform {
  return { ...connectNative(native), openDatabase, openDatabaseFrom, newId: uuid.v4 };
}
