import type { ReactNode } from 'react';
import { RowContent, rowLabel, rowStyle, type RowContentProps } from './RowContent';
import type { SwitchProps } from './Switch';
import { SwitchTrack } from './SwitchTrack';
import { Touchable } from './Touchable';

type Props = SwitchProps & Pick<RowContentProps, 'icon' | 'hint'>;

export function SwitchRow({ value, onChange, disabled, ...content }: Props): ReactNode {
  return (
    <Touchable
      role="switch"
      label={rowLabel(content)}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={rowStyle}
    >
      <RowContent {...content} iconColor={value ? 'accentText' : 'muted'} />
      <SwitchTrack value={value} />
    </Touchable>
  );
}
