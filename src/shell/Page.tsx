import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useIsCovered } from '@/ui/OverlayProvider';

import { Messages, type Place } from './Messages';
import { TapShield } from './TapShield';

/** A route's screen, with the messages over it while it is in front. */
export function Page({ messages, children }: { messages: Place; children: ReactNode }): ReactNode {
  const focused = useIsFocused();
  const covered = useIsCovered();
  return (
    <>
      {children}
      <TapShield />
      {focused && !covered && <Messages place={messages} />}
    </>
  );
}
