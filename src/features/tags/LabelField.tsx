import type { ReactNode } from 'react';

import { LIMITS } from '@/store/model';
import { TextField } from '@/ui/TextField';

interface Props {
  value: string;
  /** What a blank label becomes. */
  placeholder?: string;
  onChange: (label: string) => void;
  onSubmit: () => void;
}

export function LabelField({ onChange, onSubmit, ...field }: Props): ReactNode {
  return (
    <TextField
      {...field}
      label="Label"
      hint="Name its place. A ringing alarm shows this."
      maxLength={LIMITS.name}
      autoFocus
      selectTextOnFocus
      enterKeyHint="done"
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
    />
  );
}
