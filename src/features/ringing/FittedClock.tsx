import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/store/hooks';
import { space } from '@/ui/tokens';

import { LEAST_CLOCK, RingClock } from './RingClock';

/** How many times its size the clock is tall, for each line of tiles. */
const LINE = 1.17;
/** What AM or PM takes under the digits, at its largest. */
const MARKER = 54;

interface Props {
  width: number;
  height: number;
  onCramped: () => void;
}

/** As large as the words around it allow: stacked if it can be, or else on one line. */
export function FittedClock({ width, height, onCramped }: Props): ReactNode {
  const marker = useAppSelector((state) => (state.phone.hour24 ? 0 : MARKER));
  const tallest = Math.min(width / 1.7, height / 4) * 2 * LINE + marker;
  const [room, setRoom] = useState(tallest);
  const oneLine = (room - marker) / LINE;
  const stacked = oneLine / 2 >= LEAST_CLOCK;
  return (
    <View
      style={[styles.room, { flexBasis: tallest }]}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height - marker < LEAST_CLOCK * LINE ? onCramped() : setRoom(layout.height)
      }
    >
      <View style={styles.centred}>
        <RingClock size={stacked ? oneLine / 2 : Math.min(oneLine, (width - 2 * space.lg) / 2.9)} stacked={stacked} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexShrink: 1 },
  centred: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
