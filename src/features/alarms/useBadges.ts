import {
  mdiCalendarBlankOutline,
  mdiMusicNoteOffOutline,
  mdiNfcVariant,
  mdiPause,
  mdiSkipNextOutline,
  mdiVolumeOff,
} from '@mdi/js';

import { silenceLabel } from '@/engine/words';
import { tagsOf } from '@/store/alarms/rules';
import { useAppSelector } from '@/store/hooks';
import type { Alarm } from '@/store/model';
import { selectSkippedRing } from '@/store/ringing/selectors';
import type { RootState } from '@/store/state';
import { dateInSentence, relativeDate } from '@/ui/dayNames';
import type { Tone } from '@/ui/tones';

import { useWhen } from './useWhen';

interface CardBadge {
  label: string;
  icon: string;
  tone: Tone;
}

function tagLabel(state: RootState, alarm: Alarm): string | null {
  if (!alarm.nfcRequired) return null;
  return (
    tagsOf(alarm)
      .flatMap((id) => state.tags.entities[id]?.label ?? [])
      .join(' › ') || 'Any tag'
  );
}

/** All that sets an alarm apart from one that simply rings. */
export function useBadges(alarm: Alarm): CardBadge[] {
  const { today, dateOf } = useWhen();
  const tag = useAppSelector((state) => tagLabel(state, alarm));
  const skipped = useAppSelector((state) => selectSkippedRing(state, alarm.id));
  const { date, pausedUntil, enabled, soundFailed } = alarm;

  const badges: CardBadge[] = [];
  const add = (label: string, icon: string, tone: Tone = 'neutral'): void =>
    void badges.push({ label, icon, tone: enabled ? tone : 'neutral' });
  const silence = silenceLabel(alarm);
  if (tag) add(tag, mdiNfcVariant, 'accent');
  if (date) add(relativeDate(date, today), mdiCalendarBlankOutline);
  if (skipped !== null) add(`Skips ${dateInSentence(dateOf(skipped), today)}`, mdiSkipNextOutline);
  if (pausedUntil && pausedUntil > today) add(`Paused until ${dateInSentence(pausedUntil, today)}`, mdiPause);
  if (silence) add(silence, mdiVolumeOff, 'warning');
  if (soundFailed) add('Music would not play', mdiMusicNoteOffOutline, 'warning');
  return badges;
}
