import { mdiChevronRight } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { RowContent, rowStyle, type RowContentProps } from './RowContent';
import { space } from './tokens';
import { Touchable } from './Touchable';

interface Props extends RowContentProps {
  onPress?: () => void;
  disabled?: boolean;
  /** A control of its own, beside the row's target and never inside it. */
  trailing?: ReactNode;
}

export function Row({ onPress, disabled, trailing, ...content }: Props): ReactNode {
  const style = [rowStyle, styles.main, !!trailing && styles.beforeControl];
  return (
    <View style={styles.line}>
      {onPress ? (
        <Touchable
          label={[content.label, content.value].filter(Boolean).join(', ')}
          accessibilityHint={content.hint}
          onPress={onPress}
          disabled={disabled}
          style={style}
        >
          <RowContent {...content} />
          {!trailing && <Icon path={mdiChevronRight} size={20} />}
        </Touchable>
      ) : (
        <View style={style}>
          <RowContent {...content} />
        </View>
      )}
      {!!trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  main: { flexGrow: 1, flexShrink: 1, flexBasis: 'auto', maxWidth: '100%' },
  beforeControl: { paddingEnd: space.xs },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.sm, maxWidth: '100%' },
});
