import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { Phase } from '@/engine/state';
import type { Instant } from '@/engine/time';
import { formatSpan } from '@/engine/words';
import { useAppSelector } from '@/store/hooks';
import { selectOccurrences } from '@/store/ringing/selectors';
import type { RootState } from '@/store/state';
import { relativeDate } from '@/ui/dayNames';
import { FlapClock } from '@/ui/FlapClock';
import { textWidth } from '@/ui/fonts';
import { Text } from '@/ui/Text';
import { ThemeProvider, useTheme } from '@/ui/ThemeProvider';
import { radius, space } from '@/ui/tokens';

import { BoardClock } from './BoardClock';
import { BoardNotes } from './BoardNotes';
import { useWhen } from './useWhen';

const HEADINGS: Partial<Record<Phase, string>> = {
  snoozed: 'Snoozed',
  waiting: 'Rings again',
  resting: 'Stay-up check',
};

interface Coming {
  heading: string;
  name: string;
  at: Instant;
}

/** Whatever sounds next: a morning that is under way, or the first scheduled ring. */
function selectComing(state: RootState): Coming | undefined {
  const coming = selectOccurrences(state).flatMap(({ phase, name, until, test }) => {
    const heading = HEADINGS[phase];
    return heading && !test ? { heading, name, at: until } : [];
  });
  const upcoming = state.status?.upcoming;
  if (upcoming) coming.push({ heading: 'Next alarm', name: upcoming.name, at: upcoming.at });
  return coming.sort((a, b) => a.at - b.at)[0];
}

/** Answers "when, and will it?". */
export function Board({ empty }: { empty?: boolean }): ReactNode {
  return (
    <ThemeProvider scheme="night">
      <Panel>
        {empty ? <BoardClock /> : <NextRing />}
        <BoardNotes empty={empty} />
      </Panel>
    </ThemeProvider>
  );
}

function Panel({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.board, { backgroundColor: colors.ground, borderColor: colors.line }]}>{children}</View>;
}

function NextRing(): ReactNode {
  const { today, hour24, dateOf, clockAt } = useWhen();
  const coming = useAppSelector(selectComing, shallowEqual);
  const now = useAppSelector((state) => state.session.now);
  const allowed = useAppSelector((state) => state.phone.exactAlarms);
  const anyOn = useAppSelector(
    ({ alarms }) => !!coming || Object.values(alarms.entities).some((alarm) => alarm.enabled && !alarm.pendingDelete),
  );

  let headline = anyOn ? 'No ring to come' : 'No alarm is on';
  let caption = 'Switch one on';
  if (coming) {
    headline = allowed ? `in ${formatSpan(coming.at - now)}` : 'Cannot ring';
    caption = [relativeDate(dateOf(coming.at), today), coming.name].filter(Boolean).join(' · ');
  }
  const ink = allowed ? 'accentText' : 'warning';

  return (
    <View style={styles.next}>
      <View style={styles.words}>
        <Text role="heading" aria-level={1} variant="overline" color="muted">
          {coming?.heading ?? 'Next alarm'}
        </Text>
        <Text variant="headline" color={coming ? ink : 'text'}>
          {headline}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {caption}
        </Text>
      </View>
      {coming && <FlapClock {...clockAt(coming.at)} hour24={hour24} size={36} />}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { borderWidth: 1, borderRadius: radius.card },
  next: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm, padding: space.lg },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(128), minWidth: 0 },
});
