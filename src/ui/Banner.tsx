import { mdiAlertOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { textWidth } from './fonts';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { radius, space } from './tokens';
import { TONES, type Action, type Tone } from './tones';

interface Props {
  message: string;
  detail?: string;
  tone?: Tone;
  icon?: string;
  action?: Action;
}

export function Banner({ message, detail, tone = 'warning', icon = mdiAlertOutline, action }: Props): ReactNode {
  const { colors } = useTheme();
  const { fill, ink } = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[fill] }]}
    >
      <View style={styles.message}>
        <Icon path={icon} color={ink} />
        <View style={styles.words}>
          <Text variant="label">{message}</Text>
          {!!detail && <Text variant="caption">{detail}</Text>}
        </View>
      </View>
      {action && <Button variant="text" ink={ink} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.card,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: textWidth(210),
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
});
