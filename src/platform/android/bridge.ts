import type { Stop } from '@/store/ports';

import type { AlarmHost, AlarmHostEvents } from '../../../modules/alarm-host';

export type { AlarmHost, Grant, Page } from '../../../modules/alarm-host';

export function listen<Name extends keyof AlarmHostEvents>(
  native: AlarmHost,
  name: Name,
  listener: AlarmHostEvents[Name],
): Stop {
  const subscription = native.addListener(name, listener);
  return () => subscription.remove();
}
