import { useEffect, useState } from 'react';

import type { MorningQuery } from '@/store/database/mornings';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { Morning } from '@/store/model';
import { loadMornings } from '@/store/statistics/thunks';
import { errorText } from '@/store/text';

interface Mornings {
  /** Null until the first answer. A later query leaves the earlier answer in view until its own arrives. */
  mornings: Morning[] | null;
  fault: string | null;
  retry: () => void;
}

/** The mornings that a query finds, kept up to date as the record changes. */
export function useMornings({ since, limit }: MorningQuery): Mornings {
  const dispatch = useAppDispatch();
  const version = useAppSelector(({ session }) => (session.stage === 'ready' ? session.morningsVersion : null));
  const [mornings, setMornings] = useState<Morning[] | null>(null);
  const [fault, setFault] = useState<string | null>(null);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (version === null) return undefined;
    let wanted = true;
    dispatch(loadMornings({ since, limit })).then(
      (found) => {
        if (!wanted) return;
        setMornings(found);
        setFault(null);
      },
      (error: unknown) => wanted && setFault(errorText(error)),
    );
    return () => void (wanted = false);
  }, [dispatch, version, since, limit, attempt]);

  return { mornings, fault, retry: () => setAttempt(attempt + 1) };
}
