import { mdiContentCopy, mdiTrashCanOutline } from '@mdi/js';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { SwipeDirection, type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon } from '@/ui/Icon';
import { KeepScrolling } from '@/ui/KeepScrolling';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeProvider';
import { radius, space } from '@/ui/tokens';

/** How far a card travels before letting go acts: by then the word behind it can be read. */
const TRAVEL = 96;

const PANELS = {
  copy: { label: 'Duplicate', icon: mdiContentCopy, fill: 'accentSoft', ink: 'accentText', sign: 1 },
  delete: { label: 'Delete', icon: mdiTrashCanOutline, fill: 'dangerSoft', ink: 'danger', sign: -1 },
} as const;

interface Props {
  onCopy: () => void;
  onDelete: () => void;
  children: ReactNode;
}

/** Right copies and left deletes. It never stays open, since the list hands it on to another alarm. */
export function Swipe({ onCopy, onDelete, children }: Props): ReactNode {
  const swipeable = useRef<SwipeableMethods>(null);
  const [moving, setMoving] = useState(false);

  function release(direction: SwipeDirection): void {
    swipeable.current?.close();
    swipeable.current?.reset();
    setMoving(false);
    if (direction === SwipeDirection.LEFT) onDelete();
    else onCopy();
  }
  const behind = (kind: keyof typeof PANELS, shift: SharedValue<number>): ReactNode => (
    <View style={styles[kind]}>{moving && <Panel kind={kind} shift={shift} />}</View>
  );

  return (
    <KeepScrolling>
      <Swipeable
        ref={swipeable}
        leftThreshold={TRAVEL}
        rightThreshold={TRAVEL}
        renderLeftActions={(_, shift) => behind('copy', shift)}
        renderRightActions={(_, shift) => behind('delete', shift)}
        onSwipeableOpenStartDrag={() => setMoving(true)}
        onSwipeableWillOpen={release}
        onSwipeableClose={() => setMoving(false)}
      >
        {children}
      </Swipeable>
    </KeepScrolling>
  );
}

function Panel({ kind, shift }: { kind: keyof typeof PANELS; shift: SharedValue<number> }): ReactNode {
  const { colors } = useTheme();
  const { label, icon, fill, ink, sign } = PANELS[kind];
  const shown = useAnimatedStyle(() => ({ opacity: shift.get() * sign > 0 ? 1 : 0 }));
  const side = sign > 0 ? 'flex-start' : 'flex-end';
  return (
    <Animated.View aria-hidden style={[styles.panel, { backgroundColor: colors[fill], alignItems: side }, shown]}>
      <View style={styles.word}>
        <Icon path={icon} color={ink} />
        <Text variant="label" color={ink} maxScale={1.2}>
          {label}
        </Text>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  copy: { flex: 1 },
  // Swipeable takes this side's travel from the row's `onLayout`, which a browser delivers by timer. The margin gives
  // it travel without that.
  delete: { width: '100%', marginLeft: '100%' },
  panel: { flex: 1, borderRadius: radius.card },
  // Level with the middle of a closed card, so that it is in view on an open one too.
  word: { width: TRAVEL, alignItems: 'center', gap: space.xs, marginTop: 2 * space.xxl },
});
