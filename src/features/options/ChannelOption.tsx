import { mdiChevronDown, mdiChevronUp, mdiTuneVariant } from '@mdi/js';
import { useState, type ReactNode } from 'react';

import { CHANNELS, type Channel } from '@/engine/plan';
import { useAppSelector } from '@/store/hooks';
import { RadioRow } from '@/ui/RadioRow';
import { RowContent, rowLabel, rowStyle } from '@/ui/RowContent';
import { Touchable } from '@/ui/Touchable';

import type { DraftProps } from './draft';
import { Indent } from './Option';

/** Each hint says when the channel can go unheard. */
const WORDS: Record<Channel, { label: string; hint: string }> = {
  alarm: { label: 'Alarm', hint: 'The safest. Unheard only if Do Not Disturb blocks alarms' },
  call: { label: 'Call', hint: 'Some phones play it faintly, through the earpiece' },
  music: { label: 'Music', hint: 'Unheard if it goes to headphones or a Bluetooth speaker' },
  notification: { label: 'Notification', hint: 'Muted by silent mode or Do Not Disturb; Alarm then takes over' },
  ringtone: { label: 'Ringtone', hint: 'Muted whenever incoming calls are; Alarm then takes over' },
};

export function ChannelOption({ draft, onChange }: DraftProps): ReactNode {
  const [open, setOpen] = useState(false);
  const lacking = useAppSelector((state) => state.phone.lacks.includes('channels'));
  const row = {
    label: 'Output channel',
    value: WORDS[draft.outputChannel].label,
    hint: lacking ? 'Needs the phone app' : undefined,
  };
  return (
    <>
      <Touchable label={rowLabel(row)} aria-expanded={open} onPress={() => setOpen(!open)} style={rowStyle}>
        <RowContent icon={mdiTuneVariant} {...row} chevron={open ? mdiChevronUp : mdiChevronDown} />
      </Touchable>
      {open && (
        <Indent role="radiogroup" aria-label={row.label}>
          {CHANNELS.map((outputChannel) => (
            <RadioRow
              key={outputChannel}
              {...WORDS[outputChannel]}
              selected={draft.outputChannel === outputChannel}
              onPress={() => onChange({ outputChannel })}
            />
          ))}
        </Indent>
      )}
    </>
  );
}
