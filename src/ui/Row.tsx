import { mdiChevronRight } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { textWidth } from './fonts';
import { RowContent, rowLabel, rowStyle, type RowContentProps } from './RowContent';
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
        <Touchable label={rowLabel(content)} onPress={onPress} disabled={disabled} style={style}>
          <RowContent {...content} chevron={trailing ? undefined : mdiChevronRight} />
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
  // The control drops to a line of its own when less than this is left for the words.
  main: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(112), maxWidth: '100%' },
  beforeControl: { paddingEnd: space.xs },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.sm, maxWidth: '100%' },
});
