import { mdiMinus, mdiPlus } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { radius, space } from './tokens';

interface Props {
  label: string;
  /** In rising order; Infinity can stand for "no limit". */
  values: readonly number[];
  /** It may lie between two of `values`, as an imported one can. */
  value: number;
  format: (value: number) => string;
  onChange: (value: number) => void;
  disabled?: boolean;
}

export function Stepper({ label, values, value, format, onChange, disabled }: Props): ReactNode {
  const { colors } = useTheme();
  const step = (verb: string, icon: string, next: number | undefined): ReactNode => (
    <IconButton
      icon={icon}
      ink="text"
      label={`${verb} ${label}`}
      disabled={disabled || next === undefined}
      onPress={() => onChange(next ?? value)}
    />
  );
  return (
    <View role="group" aria-label={label} style={[styles.stepper, { backgroundColor: colors.well }]}>
      {step('Decrease', mdiMinus, values.filter((each) => each < value).pop())}
      <Text variant="cell" aria-live="polite" center style={styles.value}>
        {format(value)}
      </Text>
      {step(
        'Increase',
        mdiPlus,
        values.find((each) => each > value),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    marginVertical: space.xs,
    marginEnd: space.sm,
    borderRadius: radius.control,
  },
  value: { minWidth: 56, flexShrink: 1 },
});
