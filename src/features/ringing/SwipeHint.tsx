import { mdiChevronDown, mdiChevronUp } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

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

/** A button for a keyboard or a screen reader. A finger passes through it, or fumbling for the phone would end the ring. */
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
      style={styles.hint}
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

const styles = StyleSheet.create({ hint: { alignItems: 'center', pointerEvents: 'none' } });
