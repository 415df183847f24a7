import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/ThemeProvider';
import { radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

interface Props {
  label: string;
  /** For a choice that must not outshine the way to end the ring. */
  tonal?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A button that can be read without glasses. */
export function RingButton({ tonal, ...control }: Props): ReactNode {
  const { colors } = useTheme();
  const ink = tonal ? 'accentText' : 'onAccent';
  const backgroundColor = tonal ? colors.accentSoft : colors.accent;
  return (
    <Touchable {...control} ink={ink} style={[ringButtonShape, { backgroundColor }]}>
      <Text variant="headline" maxScale={1.4} color={ink} center>
        {control.label}
      </Text>
    </Touchable>
  );
}

export const ringButtonShape = StyleSheet.create({
  shape: {
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 288,
    minHeight: 60,
    paddingHorizontal: space.sm,
    borderRadius: radius.card,
  },
}).shape;
