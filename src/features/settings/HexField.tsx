import { useState, type ReactNode } from 'react';

import { TextField } from '@/ui/TextField';

import { readHex } from './colors';

interface Props {
  label: string;
  value: string;
  hint: string;
  onChange: (color: string) => void;
}

/** Six digits take effect as they are typed. Three wait for the end of the edit, as they may be half of six. */
export function HexField({ label, value, hint, onChange }: Props): ReactNode {
  const [draft, setDraft] = useState<{ text: string; of: string; refused?: boolean } | null>(null);
  // A swatch or Reset colors changes the value under a draft, which then no longer counts.
  if (draft && draft.of !== value) setDraft(null);

  const type = (text: string): void => {
    const color = /[0-9a-f]{6}/i.test(text) ? readHex(text) : null;
    setDraft({ text, of: color ?? value });
    if (color) onChange(color);
  };
  const finish = (): void => {
    if (!draft) return;
    const color = readHex(draft.text);
    setDraft(color ? null : { ...draft, refused: true });
    if (color) onChange(color);
  };
  return (
    <TextField
      label={label}
      value={draft?.text ?? value}
      hint={hint}
      error={draft?.refused ? `Not saved. Use six of 0 to 9 and A to F, like ${value}` : null}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      onChangeText={type}
      onBlur={finish}
    />
  );
}
