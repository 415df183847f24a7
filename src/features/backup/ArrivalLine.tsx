import { mdiNfcVariant } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { titleOf } from '@/engine/words';
import { tagsOf } from '@/store/alarms/rules';
import { dateAt } from '@/store/dates';
import { useAppSelector, usePlatform } from '@/store/hooks';
import type { Alarm, NfcTag } from '@/store/model';
import { Badge } from '@/ui/Badge';
import { clockFace } from '@/ui/clockFace';
import { dateInSentence, repeatName, shortDate } from '@/ui/dayNames';
import { textWidth } from '@/ui/fonts';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';

interface Props {
  alarm: Alarm;
  /** Those that arrive with it. */
  newTags: NfcTag[];
}

/** An alarm that is about to be added, as a line of a departure board. */
export function ArrivalLine({ alarm, newTags }: Props): ReactNode {
  const { hour24, firstDayOfWeek, nfc } = useAppSelector((state) => state.phone);
  const tags = useAppSelector((state) => state.tags.entities);
  const { clock } = usePlatform();
  const today = dateAt(clock.now(), clock.offsetAt);
  const { name, days, date, pausedUntil, enabled, nfcRequired } = alarm;
  const labels = tagsOf(alarm).map((id) => (tags[id] ?? newTags.find((tag) => tag.id === id))?.label);
  const pause = pausedUntil && pausedUntil > today ? `, from ${dateInSentence(pausedUntil, today)}` : '';

  return (
    <View style={styles.line}>
      <Text variant="headline" color={enabled ? 'text' : 'muted'} style={{ minWidth: textWidth(hour24 ? 60 : 92) }}>
        {clockFace(alarm, hour24).text}
      </Text>
      <View style={styles.words}>
        <Text variant="label" color={enabled ? 'text' : 'muted'} style={styles.name}>
          {titleOf(name)}
        </Text>
        <Text variant="caption" color="muted">
          {(date ? shortDate(date, today) : repeatName(days, firstDayOfWeek)) + pause}
        </Text>
      </View>
      {nfcRequired && nfc !== 'none' && (
        <Badge tone="accent" icon={mdiNfcVariant} label={labels.join(', ') || 'Any tag'} />
      )}
      {!enabled && <Badge label="Off" />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(96), maxWidth: '100%' },
  // Keeps a right-to-left name over its days, and not at the far edge.
  name: { alignSelf: 'flex-start', maxWidth: '100%' },
});
