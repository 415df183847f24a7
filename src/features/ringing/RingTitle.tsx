import { mdiAlarmMultiple, mdiFlaskOutline, mdiPhoneInTalkOutline, mdiWalk } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OccurrenceView } from '@/engine/status';
import { titleOf } from '@/engine/words';
import { useAppSelector } from '@/store/hooks';
import { selectOccurrences } from '@/store/ringing/selectors';
import { Badge } from '@/ui/Badge';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';

import { waitingText } from './words';

/** Two lines of `display` hold about this many characters at 320 dp. */
const LONG_NAME = 24;

/** The alarm's name, and whatever sets this ring apart. */
export function RingTitle({ occurrence }: { occurrence: OccurrenceView }): ReactNode {
  const waiting = useAppSelector((state) => selectOccurrences(state).filter(({ phase }) => phase === 'queued').length);
  const { name, test, hushed, phase } = occurrence;
  return (
    <View style={styles.title}>
      <Text
        role="heading"
        aria-level={1}
        variant={name.length > LONG_NAME ? 'headline' : 'display'}
        maxScale={1.5}
        color="name"
        center
        style={styles.name}
      >
        {titleOf(name)}
      </Text>
      <View style={styles.badges}>
        {test && <Badge tone="warning" icon={mdiFlaskOutline} label="Test ring" />}
        {phase === 'checking' && <Badge icon={mdiWalk} label="Stay-up check" />}
        {hushed && <Badge icon={mdiPhoneInTalkOutline} label="In a call" />}
        {waiting > 0 && <Badge icon={mdiAlarmMultiple} label={waitingText(waiting)} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { alignSelf: 'stretch', gap: space.sm },
  name: { maxWidth: '100%' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.xs },
});
