import { mdiAlertOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { useTheme } from '@/ui/ThemeProvider';

export function Loading(): ReactNode {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label="Loading" size="large" color={colors.accent} style={styles.fill} />;
}

interface Props {
  message: string;
  cause: string | null;
  onRetry: () => void;
}

export function Failed({ message, cause, onRetry }: Props): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon={mdiAlertOutline}
        message={message}
        detail={`Nothing was deleted. The cause: ${cause}`}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
