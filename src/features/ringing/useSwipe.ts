import { useState } from 'react';
import { Animated, Platform } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';

/** The system's own swipes start at the top and bottom edges. */
const EDGE = 64;
/** How much of the finger's travel the clock follows in a direction that does nothing. */
const RESISTANCE = 0.1;

interface Options {
  enabled: boolean;
  /** How far the finger has to go. */
  travel: number;
  onUp?: () => void;
  onDown?: () => void;
}

interface Swipe {
  gesture: ReturnType<typeof usePanGesture>;
  translateY: Animated.Value;
}

/** A vertical drag that acts when it is let go far enough away. A short flick, however fast, only springs back. */
export function useSwipe({ enabled, travel, onUp, onDown }: Options): Swipe {
  const [translateY] = useState(() => new Animated.Value(0));
  const actionFor = (distance: number): Options['onUp'] => (distance < 0 ? onUp : onDown);
  const gesture = usePanGesture({
    enabled,
    runOnJS: true,
    maxPointers: 1,
    hitSlop: { top: -EDGE, bottom: -EDGE },
    onUpdate: ({ translationY }) => translateY.setValue(translationY * (actionFor(translationY) ? 1 : RESISTANCE)),
    onDeactivate: ({ translationY, canceled }) => {
      if (!canceled && Math.abs(translationY) >= travel) actionFor(translationY)?.();
      Animated.spring(translateY, { toValue: 0, bounciness: 4, useNativeDriver: Platform.OS !== 'web' }).start();
    },
  });
  return { gesture, translateY };
}
