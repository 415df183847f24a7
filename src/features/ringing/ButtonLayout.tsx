import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MINUTE } from '@/engine/time';
import { dateAt } from '@/store/dates';
import { usePlatform } from '@/store/hooks';
import { longDate } from '@/ui/dayNames';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeProvider';
import { radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { BottomBar } from './BottomBar';
import type { LayoutProps } from './layout';
import { QuietWalk } from './QuietWalk';
import { RingButton } from './RingButton';
import { LEAST_CLOCK, RingClock } from './RingClock';
import { RingEnding } from './RingEnding';
import { RingTitle } from './RingTitle';
import { TagPrompt } from './TagPrompt';
import { useNow } from './useNow';

/** Under this height, the date and the tag's emblem give way to the controls. */
const ROOMY = 720;
/** Under this one, a phone on its side has the clock beside the controls. */
const SIDEWAYS = 528;

export function ButtonLayout(props: LayoutProps): ReactNode {
  const { occurrence, width, height } = props;
  const compact = height < ROOMY;
  const sideways = width > height && height < SIDEWAYS;
  return (
    <>
      <View style={[styles.fill, sideways && styles.sideways]}>
        <ScrollView tabIndex={0} style={sideways ? styles.fill : styles.heading} contentContainerStyle={styles.group}>
          {!compact && <Today />}
          <RingClock size={Math.min((width - 2 * space.lg) / 2.9, 144, Math.max(LEAST_CLOCK, height / 6))} />
          <RingTitle occurrence={occurrence} />
        </ScrollView>
        <ScrollView tabIndex={0} style={sideways ? styles.fill : styles.controls} contentContainerStyle={styles.group}>
          {occurrence.route.length > 0 && <TagPrompt occurrence={occurrence} compact={compact} />}
          {occurrence.actions.includes('dismiss') && <Dismiss {...props} />}
          <RingEnding occurrence={occurrence} />
          <QuietWalk {...props} />
        </ScrollView>
      </View>
      <BottomBar {...props} />
    </>
  );
}

function Today(): ReactNode {
  const { clock } = usePlatform();
  return (
    <Text variant="overline" color="muted" center>
      {longDate(dateAt(useNow(MINUTE), clock.offsetAt))}
    </Text>
  );
}

function Dismiss({ occurrence, height, disabled, onAction }: LayoutProps): ReactNode {
  const { colors } = useTheme();
  const label = occurrence.phase === 'checking' ? 'I am up' : 'Dismiss';
  const control = { label, disabled, onPress: () => onAction('dismiss') };
  // A test of a tag alarm takes either, and the tag leads.
  if (occurrence.route.length > 0) return <RingButton tonal {...control} />;
  const across = height < ROOMY ? 144 : 168;
  return (
    <Touchable
      {...control}
      ink="onAccent"
      style={[styles.disc, { width: across, height: across, backgroundColor: colors.accent }]}
    >
      <Text variant="display" maxScale={1.1} color="onAccent" center>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideways: { flexDirection: 'row', gap: space.sm, marginBottom: space.md },
  // When room runs out, the heading scrolls first, down to its digits. The way to end the ring stays in sight.
  heading: { flexShrink: 1000, minHeight: 108 },
  controls: { marginTop: space.md, marginBottom: space.lg },
  group: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
  disc: { borderRadius: radius.round },
});
