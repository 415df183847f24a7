import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/ui/ThemeProvider';
import { space } from '@/ui/tokens';

export function RouteProgress({ steps, done }: { steps: number; done: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Tags scanned"
      aria-valuemin={0}
      aria-valuemax={steps}
      aria-valuenow={done}
      aria-valuetext={`${done} of ${steps}`}
      style={styles.steps}
    >
      {Array.from({ length: steps }, (_, step) => (
        <View
          key={step}
          style={[
            styles.step,
            { borderColor: step <= done ? colors.accent : colors.outline },
            step < done && { backgroundColor: colors.accent },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: space.xs },
  step: { width: 48, height: 12, borderWidth: 2 },
});
