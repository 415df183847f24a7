import type { ReactNode } from 'react';

import * as screens from './laterScreens';

export interface LaterProps {
  children: (later: typeof screens) => ReactNode;
}

/** On a phone every screen is in the one bundle. */
export function Later({ children }: LaterProps): ReactNode {
  return children(screens);
}
