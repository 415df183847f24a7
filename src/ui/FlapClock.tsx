import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { clockFace, type ClockTime } from './clockFace';
import { Flap } from './Flap';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { space } from './tokens';

interface Props extends ClockTime {
  hour24: boolean;
  /** The digits' font size. The clock is 2.9 times as wide, or 1.4 times when stacked. */
  size: number;
  /** Hours above minutes. */
  stacked?: boolean;
}

/** The time on split-flap tiles. It belongs on the night theme's ground. */
export function FlapClock({ hour, minute, hour24, size, stacked }: Props): ReactNode {
  const { colors } = useTheme();
  const face = clockFace({ hour, minute }, hour24);
  const small = size < 64;
  const gap = Math.round(size / 24);
  const height = Math.round(size * 1.14);
  const dot = { width: size / 11, height: size / 11, backgroundColor: colors.accent };
  const pair = (digits: string): ReactNode => (
    <View style={[styles.row, { gap }]}>
      {[...digits.padStart(stacked ? 2 : 1, ' ')].map((digit, place) => (
        <Flap key={place} width={Math.round(size * 0.65)} height={height}>
          {/* Barlow's digits sit 0.05 em below the middle of their line. */}
          <Text
            variant="time"
            color="time"
            allowFontScaling={false}
            style={{ fontSize: size, lineHeight: height, top: -size * 0.05 }}
          >
            {digit}
          </Text>
        </Flap>
      ))}
    </View>
  );
  return (
    <View accessible role="img" aria-label={face.text} style={small ? styles.small : styles.large}>
      <View style={[!stacked && styles.row, { gap }]}>
        {pair(face.hours)}
        {!stacked && (
          <View style={{ gap: size / 5 }}>
            <View style={dot} />
            <View style={dot} />
          </View>
        )}
        {pair(face.minutes)}
      </View>
      {!!face.period && (
        <Text variant={small ? 'overline' : 'headline'} maxScale={1.5} color="ampm">
          {face.period}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  small: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  large: { alignItems: 'center', gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
});
