import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { space } from '@/ui/tokens';

import { BottomBar } from './BottomBar';
import { ButtonLayout } from './ButtonLayout';
import { FittedClock } from './FittedClock';
import type { LayoutProps } from './layout';
import { QuietWalk } from './QuietWalk';
import { RingEnding } from './RingEnding';
import { RingTitle } from './RingTitle';
import { SwipeHint } from './SwipeHint';
import { TagPrompt } from './TagPrompt';
import { useSwipe } from './useSwipe';
import { snoozesLeftText } from './words';

/** A screen that is swiped cannot also scroll, so where its words leave no room for the clock, the buttons stand in. */
export function SwipeLayout(props: LayoutProps): ReactNode {
  const { occurrence, width, height, disabled, onAction } = props;
  const { actions, route, snoozeMinutes, snoozesLeft } = occurrence;
  const [cramped, setCramped] = useState(false);
  const offer = (type: 'dismiss' | 'snooze'): (() => void) | undefined =>
    actions.includes(type) ? () => onAction(type) : undefined;
  const [dismiss, snooze] = [offer('dismiss'), offer('snooze')];
  const swipe = useSwipe({ enabled: !disabled, travel: height / 4, onUp: dismiss, onDown: snooze });
  if (cramped) return <ButtonLayout {...props} />;
  return (
    <GestureDetector gesture={swipe.gesture}>
      <View collapsable={false} style={styles.area}>
        {route.length > 0 && <TagPrompt occurrence={occurrence} compact />}
        {dismiss && (
          <SwipeHint
            direction="up"
            action="Dismiss"
            words="Swipe up to dismiss"
            disabled={disabled}
            onActivate={dismiss}
          />
        )}
        <RingEnding occurrence={occurrence} />
        <View style={styles.track}>
          <Animated.View style={[styles.handle, { transform: [{ translateY: swipe.translateY }] }]}>
            <FittedClock width={width} height={height} onCramped={() => setCramped(true)} />
            <RingTitle occurrence={occurrence} />
          </Animated.View>
        </View>
        <QuietWalk {...props} />
        {snooze ? (
          <SwipeHint
            direction="down"
            action="Snooze"
            words={`Swipe down to snooze ${snoozeMinutes}\u00A0min`}
            detail={snoozesLeft === null ? undefined : snoozesLeftText(snoozesLeft)}
            disabled={disabled}
            onActivate={snooze}
          />
        ) : (
          <BottomBar {...props} />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, gap: space.md, userSelect: 'none' },
  // The clock slides away behind the labels, and never over them.
  track: { flex: 1, overflow: 'hidden' },
  handle: { flex: 1, justifyContent: 'center', gap: space.sm },
});
