import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { afterMoment } from '@/ui/afterMoment';

import { useIsRinging } from './RingingLayer';

const DOUBLE_TAP_MS = 400;

/** Takes the second half of a double tap on Dismiss, which would land on some alarm's switch or slider. */
export function TapShield(): ReactNode {
  const ringing = useIsRinging();
  const [up, setUp] = useState(ringing);
  if (ringing && !up) setUp(true);
  useEffect(() => {
    if (ringing || !up) return;
    return afterMoment(DOUBLE_TAP_MS, () => setUp(false));
  }, [ringing, up]);
  return up && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
