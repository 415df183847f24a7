import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from './tokens';

/** Lies over its parent, as wide as a screen's content. Taps beside its children pass through. */
export function Floating({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }): ReactNode {
  return (
    <View style={styles.layer}>
      <View style={[styles.column, style]}>{children}</View>
    </View>
  );
}

/** For messages over whatever has its main button at the bottom. */
export function FloatingTop({ children }: { children: ReactNode }): ReactNode {
  const { top } = useSafeAreaInsets();
  return <Floating style={{ padding: space.sm, paddingTop: top + space.sm }}>{children}</Floating>;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, alignItems: 'center', pointerEvents: 'box-none' },
  column: { flex: 1, width: '100%', maxWidth: size.content, pointerEvents: 'box-none' },
});
