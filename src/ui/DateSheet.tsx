import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DatePicker } from './DatePicker';
import { Sheet } from './Sheet';
import { space } from './tokens';

interface Props {
  title: string;
  subtitle: string;
  /** The button that takes the date away. It shows only when there is one. */
  clearLabel: string;
  /** 'YYYY-MM-DD', as is `min`. */
  value: string | null;
  min: string;
  firstDay: number;
  onChange: (date: string | null) => void;
  onClose: () => void;
}

/** A tap on a day chooses it and closes the sheet. */
export function DateSheet({ title, subtitle, clearLabel, onChange, onClose, ...picker }: Props): ReactNode {
  const choose = (date: string | null): void => {
    onChange(date);
    onClose();
  };
  const clear = picker.value === null ? undefined : { label: clearLabel, onPress: () => choose(null) };
  return (
    <Sheet title={title} subtitle={subtitle} action={clear} onClose={onClose}>
      <View style={styles.picker}>
        <DatePicker label={title} {...picker} onChange={choose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { padding: space.sm } });
