import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { afterMoment } from './afterMoment';

/** A value that eases to `target` whenever that changes, for transforms and opacity. */
export function useGlide(target: number, duration: number, from = target): Animated.Value {
  const [value] = useState(() => new Animated.Value(from));
  useEffect(() => {
    const glide = Animated.timing(value, {
      toValue: target,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    glide.start();
    // In a browser the glide goes by the date, and would stall half way if the clock were set back.
    const cancelEnd = afterMoment(duration + 100, () => value.setValue(target));
    return () => {
      cancelEnd();
      glide.stop();
    };
  }, [value, target, duration]);
  return value;
}
