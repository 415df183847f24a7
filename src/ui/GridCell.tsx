import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { radius } from './tokens';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  text: string;
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
}

/** One choice in a picker's grid. The gaps between tiles belong to the targets, so no tap is lost. */
export function GridCell({ text, selected, ...rest }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable role="radio" aria-checked={selected} style={styles.cell} {...rest}>
      <View style={[styles.tile, !rest.disabled && { backgroundColor: selected ? colors.accent : colors.well }]}>
        <Text variant="cell" color={selected && !rest.disabled ? 'onAccent' : 'text'}>
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  tile: { flexGrow: 1, margin: 2, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
