import { useEffect, useState } from 'react';

import { usePlatform } from '@/store/hooks';
import type { MusicKind } from '@/store/ports';
import { errorText } from '@/store/text';

import { musicChoice, type Choice } from './choices';

/** Several screens' worth, so that the next page arrives before the end shows. */
const PAGE = 50;

interface Request {
  search: string;
  before: Choice[];
}

export interface MusicPages {
  /** Null until the first page arrives. The old results stay while a new search runs. */
  found: { search: string; choices: Choice[] } | null;
  fault: string | null;
  searchFor(text: string): void;
  loadMore(): void;
  retry(): void;
}

/** Asks the library for a page at a time, so that its size does not matter. */
export function useMusicPages(kind: MusicKind): MusicPages {
  const { music } = usePlatform();
  const [request, setRequest] = useState<Request>({ search: '', before: [] });
  const [answer, setAnswer] = useState<{ request: Request; choices: Choice[] } | null>(null);
  const [failure, setFailure] = useState<{ request: Request; fault: string } | null>(null);

  useEffect(() => {
    let wanted = true;
    const { search, before } = request;
    music.list(kind, { search, offset: before.length, limit: PAGE }).then(
      (page) => wanted && setAnswer({ request, choices: before.concat(page.map((item) => musicChoice(kind, item))) }),
      (error: unknown) => wanted && setFailure({ request, fault: errorText(error) }),
    );
    return () => void (wanted = false);
  }, [music, kind, request]);

  return {
    found: answer && { search: answer.request.search, choices: answer.choices },
    fault: failure?.request === request ? failure.fault : null,
    searchFor: (text) => setRequest({ search: text.trim(), before: [] }),
    loadMore() {
      const full = answer?.request === request && answer.choices.length === request.before.length + PAGE;
      if (full) setRequest({ search: request.search, before: answer.choices });
    },
    retry: () => setRequest({ ...request }),
  };
}
