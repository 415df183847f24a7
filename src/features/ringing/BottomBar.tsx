import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Instant } from '@/engine/time';
import { snoozeLabel } from '@/engine/words';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeProvider';
import { radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import type { LayoutProps } from './layout';
import { useSecondsUntil } from './useNow';
import { snoozesLeftText } from './words';

/** Snooze; or in its place, why there is none, or a stay-up check's countdown. */
export function BottomBar({ occurrence, disabled, onAction }: LayoutProps): ReactNode {
  const { colors } = useTheme();
  const { phase, until, test, actions, snoozeMinutes, snoozesLeft } = occurrence;
  if (!actions.includes('snooze')) {
    return (
      <View style={[styles.bar, styles.plain, { borderColor: colors.line }]}>
        {phase === 'checking' ? (
          <Countdown until={until} />
        ) : (
          <Text variant="headline" maxScale={1.5} color="muted" center>
            {test ? 'A test has no snooze' : snoozesLeftText(0)}
          </Text>
        )}
      </View>
    );
  }
  const words = snoozeLabel(snoozeMinutes, null);
  const left = snoozesLeft === null ? null : snoozesLeftText(snoozesLeft);
  return (
    <Touchable
      label={left ? `${words}, ${left}` : words}
      disabled={disabled}
      onPress={() => onAction('snooze')}
      style={[styles.bar, styles.button, { backgroundColor: colors.well, borderColor: colors.outline }]}
    >
      <Text variant="display" center>
        {words}
      </Text>
      {left && (
        <Text variant="caption" maxScale={1.3} color="muted" center>
          {left}
        </Text>
      )}
    </Touchable>
  );
}

function Countdown({ until }: { until: Instant }): ReactNode {
  const seconds = useSecondsUntil(until);
  return (
    <Text role="timer" variant="display" color="warning" center>
      {`Rings in ${seconds} s`}
    </Text>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 88, justifyContent: 'center', padding: space.sm },
  button: { borderWidth: 1, borderRadius: radius.card },
  plain: { borderTopWidth: 1 },
});
