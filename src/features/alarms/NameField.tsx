import { useEffect, useState, type ReactNode } from 'react';

import { titleOf } from '@/engine/words';
import { SCAN_FIRST } from '@/store/alarms/thunks';
import { useAppSelector } from '@/store/hooks';
import { LIMITS, type Alarm } from '@/store/model';
import { selectIsGuarded } from '@/store/ringing/selectors';
import { fitLine, lengthOf } from '@/store/text';
import { TextField } from '@/ui/TextField';

import type { NameDraft } from './useNameDraft';

export function NameField({ alarm, draft }: { alarm: Alarm; draft: NameDraft }): ReactNode {
  const guarded = useAppSelector((state) => selectIsGuarded(state, alarm.id));
  const [text, setText] = useState(alarm.name);
  useEffect(() => draft.save, [draft]);

  // `maxLength` would count an emoji as two, and could cut one in half.
  const type = (typed: string): void => {
    const name = lengthOf(typed) > LIMITS.name ? fitLine(typed, LIMITS.name) : typed;
    setText(name);
    draft.type(alarm.id, name);
  };
  const limit = lengthOf(text) >= LIMITS.name ? `${LIMITS.name} characters at most` : undefined;
  return (
    <TextField
      label="Name"
      value={text}
      placeholder={titleOf('')}
      hint={guarded ? SCAN_FIRST : limit}
      readOnly={guarded}
      autoComplete="off"
      enterKeyHint="done"
      onChangeText={type}
      onBlur={draft.save}
    />
  );
}
