import type { ReactNode } from 'react';

import * as screens from './laterScreens';

export interface LaterProps {
  children: (later: typeof screens) => ReactNode;
  /** Only fetches them ahead of need, and says nothing if that fails. */
  quiet?: boolean;
}

/** On a phone every screen is in the one bundle. */
export function Later({ children }: LaterProps): ReactNode {
  return children(screens);
}
