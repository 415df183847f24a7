import { mdiPlus } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/ui/Button';
import { space } from '@/ui/tokens';

export function RegisterButton({ onPress }: { onPress: () => void }): ReactNode {
  return <Button variant="text" icon={mdiPlus} label="Register tag" onPress={onPress} style={styles.button} />;
}

// The button's icon is 4 smaller than a row's, so this lines up both its icon and its word with theirs.
const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', gap: space.md + 2, marginStart: 2, marginBottom: space.xs },
});
