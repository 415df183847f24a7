import { useState, type ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useAppSelector } from '@/store/hooks';
import { space } from '@/ui/tokens';

import { BottomBar } from './BottomBar';
import type { LayoutProps } from './layout';
import { QuietWalk } from './QuietWalk';
import { RingClock } from './RingClock';
import { RingEnding } from './RingEnding';
import { RingTitle } from './RingTitle';
import { SwipeHint } from './SwipeHint';
import { TagPrompt } from './TagPrompt';
import { useSwipe } from './useSwipe';
import { snoozesLeftText } from './words';

/** The smallest digits worth stacking. Under it they go on one line. */
const LEAST_STACKED = 88;
/** What AM or PM takes under the digits, at its largest. */
const MARKER = 54;

export function SwipeLayout(props: LayoutProps): ReactNode {
  const { occurrence, width, height, disabled, onAction } = props;
  const { actions, route, snoozeMinutes, snoozesLeft } = occurrence;
  const offer = (type: 'dismiss' | 'snooze'): (() => void) | undefined =>
    actions.includes(type) ? () => onAction(type) : undefined;
  const [dismiss, snooze] = [offer('dismiss'), offer('snooze')];
  const atTop = route.length === 0;
  const swipe = useSwipe({ enabled: !disabled, travel: height / 4, atTop, onUp: dismiss, onDown: snooze });
  return (
    <>
      {/* Outside the swipe's area, so that it can scroll when the text is large. */}
      {!atTop && (
        <ScrollView tabIndex={0} style={styles.prompt} contentContainerStyle={styles.promptContent}>
          <TagPrompt occurrence={occurrence} compact />
          <RingEnding occurrence={occurrence} />
        </ScrollView>
      )}
      <GestureDetector gesture={swipe.gesture}>
        <View collapsable={false} style={styles.area}>
          {dismiss && (
            <SwipeHint
              direction="up"
              action="Dismiss"
              words="Swipe up to dismiss"
              disabled={disabled}
              onActivate={dismiss}
            />
          )}
          <View style={styles.track}>
            <Animated.View style={[styles.handle, { transform: [{ translateY: swipe.translateY }] }]}>
              <FittedClock width={width} height={height} />
              <RingTitle occurrence={occurrence} />
              {atTop && <RingEnding occurrence={occurrence} />}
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
    </>
  );
}

/** As large as the words around it allow. Stacked, the clock is 2.4 times as tall as its size; on one line, 1.2. */
function FittedClock({ width, height }: Pick<LayoutProps, 'width' | 'height'>): ReactNode {
  const marker = useAppSelector((state) => (state.phone.hour24 ? 0 : MARKER));
  const tallest = Math.min(width / 1.8, height / 5.2) * 2.4 + marker;
  const [room, setRoom] = useState(tallest);
  const stackedSize = (room - marker) / 2.4;
  const stacked = stackedSize >= LEAST_STACKED;
  const size = stacked ? stackedSize : Math.min(2 * stackedSize, (width - 2 * space.lg) / 2.9);
  return (
    <View
      style={[styles.clock, { flexBasis: tallest, minHeight: 56 + marker }]}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
    >
      <View style={styles.centred}>
        <RingClock size={size} stacked={stacked} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 0, flexShrink: 0, maxHeight: '36%' },
  promptContent: { gap: space.sm, paddingVertical: space.sm },
  area: { flex: 1, gap: space.sm, userSelect: 'none' },
  // The clock slides away behind the labels, and never over them.
  track: { flex: 1, overflow: 'hidden' },
  handle: { flex: 1, justifyContent: 'center', gap: space.md },
  clock: { flexShrink: 1 },
  centred: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
