import type { ReactNode } from 'react';

import type { AppStore } from '@/store/createStore';

import { Providers } from './Providers';
import { RingingLayer } from './RingingLayer';
import { useStatusIcons } from './useStatusIcons';

/** All of the app that may show over the lock screen. */
export function LockScreenApp({ store }: { store: AppStore }): ReactNode {
  useStatusIcons(true);
  return (
    <Providers store={store}>
      <RingingLayer />
    </Providers>
  );
}
