import { mdiAlarmSnooze, mdiEyeOutline, mdiRepeat, mdiWalk } from '@mdi/js';
import type { ReactNode } from 'react';

import { QUIET_WALK } from '@/engine/actions';
import { SECOND } from '@/engine/time';
import { RANGES } from '@/store/model';
import { Divider } from '@/ui/Divider';

import { formatSeconds, wholeNumbers } from './amounts';
import type { TagDraftProps } from './draft';
import { Amount, Option } from './Option';
import { RouteOption } from './RouteOption';

/** Where each amount starts when its toggle is turned on. */
const FIRST = { snoozeLimit: 3, ringAgain: 2, stayUpMinutes: 5 };

export function GettingUpOptions({ draft, onChange, onRegister }: TagDraftProps): ReactNode {
  return (
    <>
      <Option
        icon={mdiAlarmSnooze}
        label="Snooze limit"
        hint={draft.snoozeLimit === 0 ? 'It cannot be snoozed at all' : 'Only so many each morning'}
        value={draft.snoozeLimit !== null}
        onChange={(on) => onChange({ snoozeLimit: on ? FIRST.snoozeLimit : null })}
      >
        <Amount
          label="Snoozes"
          values={wholeNumbers(...RANGES.snoozeLimit)}
          value={draft.snoozeLimit ?? 0}
          format={String}
          onChange={(snoozeLimit) => onChange({ snoozeLimit })}
        />
      </Option>
      <Divider />
      <Option
        icon={mdiRepeat}
        label="Ring again"
        hint={`If nobody answers, it waits one snooze (${draft.snoozeMinutes} min) and rings again`}
        value={draft.ringAgain > 0}
        onChange={(on) => onChange({ ringAgain: on ? FIRST.ringAgain : 0 })}
      >
        <Amount
          label="Extra rings"
          values={wholeNumbers(1, RANGES.ringAgain[1])}
          value={draft.ringAgain}
          format={String}
          onChange={(ringAgain) => onChange({ ringAgain })}
        />
      </Option>
      <Divider />
      <Option
        icon={mdiEyeOutline}
        label="Stay-up check"
        hint={`Asks for ${draft.nfcRequired ? 'the tag' : 'a tap'} a little later, and rings if you are back asleep`}
        value={draft.stayUpMinutes > 0}
        onChange={(on) => onChange({ stayUpMinutes: on ? FIRST.stayUpMinutes : 0 })}
      >
        <Amount
          label="Check after"
          values={wholeNumbers(1, RANGES.stayUpMinutes[1])}
          value={draft.stayUpMinutes}
          format={(minutes) => `${minutes} min`}
          onChange={(stayUpMinutes) => onChange({ stayUpMinutes })}
        />
      </Option>
      <Divider />
      <RouteOption draft={draft} onChange={onChange} onRegister={onRegister} />
      <Divider />
      <Option
        icon={mdiWalk}
        label="Quiet while I walk"
        hint={`One tap lowers the sound for ${formatSeconds(QUIET_WALK / SECOND)}, once per ring`}
        value={draft.quietWalk}
        onChange={(quietWalk) => onChange({ quietWalk })}
      />
    </>
  );
}
