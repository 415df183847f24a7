import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

/** Keeps its children laid out, so that a list holds its place, but out of everyone's reach while `hidden`. */
export function Concealed({ hidden, children }: { hidden: boolean; children: ReactNode }): ReactNode {
  return (
    <View collapsable={false} aria-hidden={hidden} style={[styles.fill, hidden && styles.hidden]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // In a browser only `visibility` takes controls out of the keyboard's order. React Native's types lack it.
  hidden: Platform.select({ web: { visibility: 'hidden' } as ViewStyle, default: { opacity: 0 } }),
});
