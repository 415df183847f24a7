import type { ReactNode } from 'react';

/** Wrap a sideways gesture in this, so that a vertical drag over it still scrolls. Android does so by itself. */
export function KeepScrolling({ children }: { children: ReactNode }): ReactNode {
  return children;
}
