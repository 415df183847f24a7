import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from './theme';
import { useTheme } from './ThemeProvider';

interface Props {
  width: number;
  height: number;
  fill?: ColorName;
  children: ReactNode;
}

/** One tile of a split-flap board. The split runs behind the content, so it never cuts a digit. */
export function Flap({ width, height, fill = 'well', children }: Props): ReactNode {
  const { colors } = useTheme();
  const split = Math.ceil(height / 60);
  return (
    <View style={[styles.flap, { width, height, borderRadius: height / 16, backgroundColor: colors[fill] }]}>
      <View style={[styles.split, { top: (height - split) / 2, height: split, backgroundColor: colors.ground }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  flap: { alignItems: 'center', justifyContent: 'center' },
  split: { position: 'absolute', left: 0, right: 0 },
});
