import { mdiAlarm, mdiAlarmSnooze, mdiImport, mdiWalk } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Phase } from '@/engine/state';
import type { OccurrenceView } from '@/engine/status';
import { scanInstruction } from '@/engine/words';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { Alarm } from '@/store/model';
import { selectOccurrenceOf } from '@/store/ringing/selectors';
import { askEngine } from '@/store/ringing/thunks';
import { Banner } from '@/ui/Banner';
import { space } from '@/ui/tokens';

import { useWhen } from './useWhen';

/** The phases in which a morning is under way with the list in view. */
const PAUSES: Partial<Record<Phase, { words: string; icon: string }>> = {
  snoozed: { words: 'Snoozed until', icon: mdiAlarmSnooze },
  resting: { words: 'Stay-up check at', icon: mdiWalk },
  waiting: { words: 'Rings again at', icon: mdiAlarm },
};

function scanPrompt(occurrence: OccurrenceView): string {
  if (occurrence.phase === 'resting') return 'It will ask for your tag again';
  return scanInstruction(occurrence, occurrence.route[occurrence.scanned]);
}

/** What closes a card: its morning so far, or why an import left it off. */
export function CardNotices({ alarm }: { alarm: Alarm }): ReactNode {
  const dispatch = useAppDispatch();
  const { timeOf } = useWhen();
  const occurrence = useAppSelector((state) => selectOccurrenceOf(state, alarm.id));
  const pause = occurrence && PAUSES[occurrence.phase];

  if (occurrence && pause) {
    const dismiss = (): void => void dispatch(askEngine({ type: 'dismiss', occurrenceId: occurrence.id }));
    return (
      <View style={styles.notice}>
        <Banner
          tone="accent"
          icon={pause.icon}
          message={`${pause.words} ${timeOf(occurrence.until)}`}
          detail={occurrence.guarded ? scanPrompt(occurrence) : undefined}
          action={occurrence.actions.includes('dismiss') ? { label: 'Dismiss', onPress: dismiss } : undefined}
        />
      </View>
    );
  }
  if (!alarm.importNote) return null;
  return (
    <View style={styles.notice}>
      <Banner icon={mdiImport} message="Imported switched off" detail={alarm.importNote} />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { padding: space.sm, paddingTop: 0 } });
