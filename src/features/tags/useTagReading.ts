import { useEffect, useState } from 'react';

import { useAppSelector, usePlatform } from '@/store/hooks';
import { selectOnScreen } from '@/store/ringing/selectors';
import { judgeRead, type Reading } from '@/store/tags/rules';
import { selectTags } from '@/store/tags/slice';

/** Takes the tag reader, and hands it back for as long as an alarm is on screen, since that alarm may need it. */
export function useTagReading(): Reading | null {
  const reader = usePlatform().tags;
  const tags = useAppSelector(selectTags);
  const ringing = useAppSelector((state) => selectOnScreen(state) !== undefined);
  const [reading, setReading] = useState<Reading | null>(null);

  useEffect(() => {
    if (ringing) return;
    // A confirmed tag stays confirmed: the phone often lies on it while the label is typed.
    return reader.capture((uid) =>
      setReading((before) => (before?.stage === 'confirmed' ? before : judgeRead(uid, before, tags))),
    );
  }, [reader, ringing, tags]);

  return reading;
}
