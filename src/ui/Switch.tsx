import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SwitchTrack } from './SwitchTrack';
import { radius, space } from './tokens';
import { Touchable } from './Touchable';

export interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Switch({ label, value, onChange, disabled }: SwitchProps): ReactNode {
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <SwitchTrack value={value} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { paddingHorizontal: space.sm, borderRadius: radius.round, alignSelf: 'center' },
});
