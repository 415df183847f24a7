import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { radius, space } from './tokens';
import { TONES, type Tone } from './tones';

interface Props {
  label: string;
  icon?: string;
  tone?: Tone;
}

export function Badge({ label, icon, tone = 'neutral' }: Props): ReactNode {
  const { colors } = useTheme();
  const { fill, ink } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon path={icon} color={ink} size={16} />}
      <Text variant="caption" color={ink} style={styles.text}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.control,
  },
  text: { flexShrink: 1, minWidth: 0 },
});
