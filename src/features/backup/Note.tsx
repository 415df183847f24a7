import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import type { ColorName } from '@/ui/theme';
import { space } from '@/ui/tokens';

interface Props {
  icon: string;
  iconColor?: ColorName;
  title?: string;
  text: string;
}

export function Note({ icon, iconColor, title, text }: Props): ReactNode {
  return (
    <View style={styles.note}>
      <Icon path={icon} color={iconColor} size={20} />
      <View style={styles.words}>
        {!!title && <Text variant="label">{title}</Text>}
        <Text variant="caption" color={title ? 'muted' : 'text'}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm },
  words: { flex: 1 },
});
