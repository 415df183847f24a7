import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';
import { space } from './tokens';

interface Props {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: Props): ReactNode {
  return (
    <View>
      <Text role="heading" aria-level={2} variant="overline" color="muted" style={styles.title}>
        {title}
      </Text>
      <Card>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
});
