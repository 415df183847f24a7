import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { size, space } from './tokens';
import type { Action } from './tones';

interface Props {
  title: string;
  message?: string;
  onClose: () => void;
  closeLabel?: string;
  confirm?: Action & { danger?: boolean; disabled?: boolean };
  children?: ReactNode;
}

/** Open for as long as it is rendered. */
export function Dialog({ title, message, onClose, closeLabel = 'Cancel', confirm, children }: Props): ReactNode {
  return (
    <Overlay
      label={title}
      onClose={onClose}
      docked={false}
      maxWidth={size.dialog}
      header={null}
      footer={
        <View style={styles.actions}>
          <Button variant="text" ink="text" label={closeLabel} onPress={onClose} />
          {confirm && (
            <Button
              variant={confirm.danger ? 'danger' : 'filled'}
              label={confirm.label}
              disabled={confirm.disabled}
              onPress={confirm.onPress}
            />
          )}
        </View>
      }
    >
      <View style={styles.body}>
        <Text role="heading" aria-level={2} variant="headline">
          {title}
        </Text>
        {!!message && <Text color="muted">{message}</Text>}
        {children}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md, padding: space.xl, paddingBottom: space.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm, padding: space.lg },
});
