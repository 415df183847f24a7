import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Flap } from './Flap';
import { Icon } from './Icon';
import { Text } from './Text';
import { size, space } from './tokens';
import type { Action } from './tones';

interface Props {
  icon: string;
  message: string;
  detail?: string;
  action?: Action;
}

export function EmptyState({ icon, message, detail, action }: Props): ReactNode {
  return (
    <View style={styles.empty}>
      <Flap width={88} height={104} fill="accentSoft">
        <Icon path={icon} color="accentText" size={52} />
      </Flap>
      <Text variant="headline" center style={styles.text}>
        {message}
      </Text>
      {!!detail && (
        <Text color="muted" center style={styles.text}>
          {detail}
        </Text>
      )}
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'center',
    gap: space.lg,
    width: '100%',
    maxWidth: size.dialog,
    padding: space.xl,
  },
  text: { maxWidth: '100%' },
});
