import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import type { ColorName } from './theme';
import { size, space } from './tokens';

export interface RowContentProps {
  label: string;
  icon?: string;
  iconColor?: ColorName;
  /** A line under the label. */
  hint?: string;
  value?: string;
}

/** What every kind of row shows. The value drops under the label when the two do not fit. */
export function RowContent({
  label,
  icon,
  iconColor,
  hint,
  value,
  chevron,
}: RowContentProps & { chevron?: string }): ReactNode {
  return (
    <>
      {icon && <Icon path={icon} color={iconColor} />}
      <View style={styles.words}>
        <View style={styles.line}>
          <Text style={styles.text}>{label}</Text>
          {!!value && (
            <Text variant="label" color="muted" style={styles.text}>
              {value}
            </Text>
          )}
        </View>
        {!!hint && (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        )}
      </View>
      {chevron && (
        <View style={!!value && !!hint && styles.besideValue}>
          <Icon path={chevron} size={20} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  besideValue: { alignSelf: 'flex-start', paddingTop: 2 },
  text: { maxWidth: '100%' },
});

export const rowStyle = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.row,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: 0,
  },
}).row;

/** A row's accessible name: all of its words, in the order shown. */
export const rowLabel = ({ label, value, hint }: RowContentProps): string =>
  [label, value, hint].filter(Boolean).join(', ');
