import { mdiAccountVoice, mdiLockOutline, mdiTrendingUp } from '@mdi/js';
import type { ReactNode } from 'react';

import { useAppSelector } from '@/store/hooks';
import { RANGES } from '@/store/model';
import { Divider } from '@/ui/Divider';

import { formatSeconds, secondsWithin } from './amounts';
import type { DraftProps } from './draft';
import { Amount, Note, Option } from './Option';

export function SoundOptions({ draft, onChange }: DraftProps): ReactNode {
  const lacks = useAppSelector((state) => state.phone.lacks);
  const timeout = useAppSelector((state) => state.settings.missedTimeoutMinutes);
  return (
    <>
      <Option
        icon={mdiTrendingUp}
        label="Gradual volume"
        hint="Starts softly and grows"
        value={draft.rampEnabled}
        onChange={(rampEnabled) => onChange({ rampEnabled })}
      >
        <Amount
          label="Ramp time"
          values={secondsWithin(RANGES.rampSeconds)}
          value={draft.rampSeconds}
          format={formatSeconds}
          onChange={(rampSeconds) => onChange({ rampSeconds })}
        />
        {draft.rampSeconds >= timeout * 60 && (
          <Note
            message="It would stop before reaching full volume"
            detail={`The missed timeout is ${timeout} min. Shorten the ramp, or raise the timeout in Settings.`}
          />
        )}
      </Option>
      <Divider />
      <Option
        icon={mdiLockOutline}
        label="Lock volume"
        hint={lacks.includes('volumeLock') ? 'Needs the phone app' : 'It cannot be turned down'}
        value={draft.volumeLocked}
        onChange={(volumeLocked) => onChange({ volumeLocked })}
      />
      <Divider />
      <Option
        icon={mdiAccountVoice}
        label="Speak time"
        hint={
          lacks.includes('speech') ? 'Needs an offline voice, and none is installed' : 'A voice says what time it is'
        }
        value={draft.speakEnabled}
        onChange={(speakEnabled) => onChange({ speakEnabled })}
      >
        <Amount
          label="Interval"
          values={secondsWithin(RANGES.speakIntervalSeconds)}
          value={draft.speakIntervalSeconds}
          format={formatSeconds}
          onChange={(speakIntervalSeconds) => onChange({ speakIntervalSeconds })}
        />
      </Option>
    </>
  );
}
