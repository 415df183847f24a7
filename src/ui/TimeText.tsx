import { mdiMoonWaningCrescent, mdiWhiteBalanceSunny } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { clockFace, type ClockTime } from './clockFace';
import { Icon } from './Icon';
import { Text } from './Text';
import { space } from './tokens';

interface Props extends ClockTime {
  hour24: boolean;
  dimmed?: boolean;
}

// The sun covers the hours at which people get up, so that 5 AM and 5 PM never share a glyph.
const SUN_FROM = 5;

/** An alarm's time, with its AM or PM and a sun or a moon. */
export function TimeText({ hour, minute, hour24, dimmed }: Props): ReactNode {
  const { hours, minutes, period } = clockFace({ hour, minute }, hour24);
  const day = hour >= SUN_FROM && hour < SUN_FROM + 12;
  return (
    <View style={styles.time}>
      <Text variant="time" color={dimmed ? 'outline' : 'time'}>{`${hours}:${minutes}`}</Text>
      <View style={styles.marks}>
        <Icon path={day ? mdiWhiteBalanceSunny : mdiMoonWaningCrescent} size={16} />
        {!!period && (
          <Text variant="cell" maxScale={1.25} color={dimmed ? 'muted' : 'ampm'}>
            {period}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  time: { flexDirection: 'row', gap: space.sm },
  marks: { paddingTop: space.md },
});
