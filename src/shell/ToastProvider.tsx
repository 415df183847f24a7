import { createContext, useEffect, useState, type ReactNode } from 'react';

import { useAppSelector } from '@/store/hooks';
import { selectOnScreen } from '@/store/ringing/selectors';
import type { Message, RootState } from '@/store/state';

const SHOWN_MS = { plain: 3000, warning: 6000 };

export const ToastContext = createContext<Message | null>(null);

/** The ringing screen answers scans itself, and has no room for news of other alarms. A fault outdates good news. */
function selectIsMuted(state: RootState): boolean {
  const { latest } = state.messages;
  if (state.session.fault !== null && latest?.tone === 'plain') return true;
  return !!selectOnScreen(state) && (latest?.tone === 'plain' || latest?.text === state.status?.feedback?.text);
}

/** Times the latest message in one place, so that it carries over from one screen or sheet to the next. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const { latest, serial } = useAppSelector((state) => state.messages);
  const muted = useAppSelector(selectIsMuted);
  const [expired, setExpired] = useState(0);
  if (muted && expired !== serial) setExpired(serial);

  useEffect(() => {
    if (!latest) return;
    const timer = setTimeout(() => setExpired(serial), SHOWN_MS[latest.tone]);
    return () => clearTimeout(timer);
  }, [latest, serial]);

  return <ToastContext value={serial === expired ? null : latest}>{children}</ToastContext>;
}
