import {
  mdiAlarm,
  mdiAlertOutline,
  mdiCheck,
  mdiClose,
  mdiNfcVariant,
  mdiSkipNextOutline,
  mdiTrashCanOutline,
} from '@mdi/js';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Instant } from '@/engine/time';
import { formatTime } from '@/engine/words';
import { dateAt } from '@/store/dates';
import { useAppSelector, usePlatform } from '@/store/hooks';
import type { Morning } from '@/store/model';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { relativeDate } from '@/ui/dayNames';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';

import { fallbackTexts, outcomeText, ringText } from './words';

const ICONS = { dismissed: mdiCheck, missed: mdiClose, skipped: mdiSkipNextOutline, deleted: mdiTrashCanOutline };

function iconOf({ outcome, cause }: Morning): string {
  if (cause === 'tag' || cause === 'early') return mdiNfcVariant;
  return outcome === null ? mdiAlarm : ICONS[outcome];
}

export const MorningRow = memo(function MorningRow({ morning }: { morning: Morning }): ReactNode {
  const { offsetAt } = usePlatform().clock;
  const hour24 = useAppSelector((state) => state.phone.hour24);
  const today = useAppSelector((state) => dateAt(state.session.now, offsetAt));
  const timeOf = (instant: Instant): string => formatTime(instant + offsetAt(instant), hour24);
  const missed = morning.outcome === 'missed';
  return (
    <Card accessible role="article" style={styles.card}>
      <View style={styles.heading}>
        <Text variant="headline">{timeOf(morning.dueAt)}</Text>
        <Text variant="label" style={styles.name}>
          {morning.name}
        </Text>
        <Text variant="overline" color="muted">
          {relativeDate(dateAt(morning.dueAt, offsetAt), today)}
        </Text>
      </View>
      <View style={styles.outcome}>
        <Icon path={iconOf(morning)} color={missed ? 'danger' : 'muted'} size={20} />
        <View style={styles.words}>
          <Text variant="caption" color={missed ? 'danger' : 'text'}>
            {outcomeText(morning)}
          </Text>
          <Text variant="caption" color="muted">
            {ringText(morning, timeOf)}
          </Text>
        </View>
      </View>
      {fallbackTexts(morning).map((text) => (
        <View key={text} style={styles.outcome}>
          <Badge tone="warning" icon={mdiAlertOutline} label={text} />
        </View>
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.md,
  },
  name: { flexGrow: 1, maxWidth: '100%' },
  outcome: { flexDirection: 'row', gap: space.sm, marginTop: space.xs },
  words: { flex: 1 },
});
