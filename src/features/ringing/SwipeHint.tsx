import { mdiChevronDown, mdiChevronUp } from '@mdi/js';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

interface Props {
  direction: 'up' | 'down';
  /** What a screen reader says first. */
  action: string;
  words: string;
  detail?: string;
  disabled: boolean;
  onActivate: () => void;
}

const hasMouse = (): boolean => Platform.OS === 'web' && matchMedia('(pointer: fine)').matches;

/** A button for a keyboard, a mouse or a screen reader. A finger passes through it, or fumbling would end the ring. */
export function SwipeHint({ direction, action, words, detail, disabled, onActivate }: Props): ReactNode {
  const up = direction === 'up';
  const ink = up ? 'accentText' : 'text';
  return (
    <Touchable
      label={[action, words, detail].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={onActivate}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => disabled || onActivate()}
      style={[styles.hint, !hasMouse() && styles.untouchable]}
    >
      {up && <Icon path={mdiChevronUp} color={ink} size={40} />}
      <Text variant="headline" maxScale={1.5} color={ink} center>
        {words}
      </Text>
      {!!detail && (
        <Text variant="caption" maxScale={1.5} color="muted" center>
          {detail}
        </Text>
      )}
      {!up && <Icon path={mdiChevronDown} color={ink} size={40} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({ hint: { alignItems: 'center' }, untouchable: { pointerEvents: 'none' } });
