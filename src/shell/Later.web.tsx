import { useEffect, useState, type ReactNode } from 'react';

import { errorText } from '@/store/text';

import type { LaterProps } from './Later';
import { Failed } from './waiting';

let fetched: Parameters<LaterProps['children']>[0] | undefined;

/** In a browser these screens are a script of their own, which the list does not wait for. */
export function Later({ children, quiet }: LaterProps): ReactNode {
  const [screens, setScreens] = useState(fetched);
  const [cause, setCause] = useState<string | null>(null);
  useEffect(() => {
    if (screens || cause !== null) return;
    const load = (): void =>
      void import('./laterScreens').then(
        (module) => setScreens((fetched = module)),
        (error: unknown) => setCause(errorText(error)),
      );
    if (!quiet) return load();
    // Nobody is waiting for it, so the list is painted first.
    requestAnimationFrame(() => setTimeout(load));
  }, [screens, cause, quiet]);

  if (screens) return children(screens);
  if (cause === null || quiet) return null;
  return <Failed message="This screen could not be fetched" cause={cause} onRetry={() => setCause(null)} />;
}
