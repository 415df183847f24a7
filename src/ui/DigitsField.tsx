import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from './ThemeProvider';
import { radius, size } from './tokens';
import { typeProps } from './typography';

interface Props {
  label: string;
  text: string;
  /** Null when the text is not a valid value. */
  parse: (text: string) => number | null;
  onChange: (value: number) => void;
  onInvalid: (invalid: boolean) => void;
}

/** Two typed digits. One alone waits for Enter or for leaving, so that typing 18 never sets 1 on the way. */
export function DigitsField({ label, text, parse, onChange, onInvalid }: Props): ReactNode {
  const { colors } = useTheme();
  // A draft belongs to the value that it was typed over: a tap in the grid replaces it.
  const [draft, setDraft] = useState<{ typed: string; over: string } | null>(null);
  if (draft && draft.over !== text) setDraft(null);
  const type = typeProps('cell');

  const commit = (typed: string): void => {
    const value = parse(typed);
    onInvalid(value === null);
    if (value !== null) onChange(value);
  };
  const finish = (): void => {
    if (draft?.typed.length === 1) commit(draft.typed);
    setDraft(null);
  };
  return (
    <TextInput
      {...type}
      aria-label={label}
      value={draft?.typed ?? text}
      inputMode="numeric"
      maxLength={2}
      selectTextOnFocus
      selectionColor={colors.accent}
      onChangeText={(typed) => {
        setDraft({ typed, over: text });
        if (typed.length === 2) commit(typed);
      }}
      onBlur={finish}
      style={[
        type.style,
        styles.field,
        { color: colors.text, borderColor: colors.outline, outlineColor: colors.accent },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    width: size.target,
    minHeight: size.target,
    padding: 0,
    textAlign: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
