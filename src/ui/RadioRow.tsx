import { mdiRadioboxBlank, mdiRadioboxMarked } from '@mdi/js';
import type { ReactNode } from 'react';
import { RowContent, rowLabel, rowStyle, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface Props extends Pick<RowContentProps, 'label' | 'hint' | 'value'> {
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
}

/** Put a set of these in a view with `role="radiogroup"` and an `aria-label`. */
export function RadioRow({ selected, onPress, disabled, ...content }: Props): ReactNode {
  return (
    <Touchable
      role="radio"
      label={rowLabel(content)}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={rowStyle}
    >
      <RowContent
        {...content}
        icon={selected ? mdiRadioboxMarked : mdiRadioboxBlank}
        iconColor={selected ? 'accentText' : 'outline'}
      />
    </Touchable>
  );
}
