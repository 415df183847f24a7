import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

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
    const end = setTimeout(() => value.setValue(target), duration + 100);
    return () => {
      clearTimeout(end);
      glide.stop();
    };
  }, [value, target, duration]);
  return value;
}
