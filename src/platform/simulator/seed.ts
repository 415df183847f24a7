import { imported } from '@/store/actions';
import { makeAlarm } from '@/store/alarms/rules';
import { selectNextSortOrder } from '@/store/alarms/selectors';
import {
  alarmSchema,
  morningSchema,
  NEW_ALARM,
  type Alarm,
  type Morning,
  type Settings,
  type Stats,
} from '@/store/model';
import type { Thunk } from '@/store/state';

import { TAG_UIDS } from './setup';

export interface Seed {
  /** `time` is "06:30". An alarm's id is "alarm-1", "alarm-2" and so on, unless given. */
  alarms?: (Partial<Alarm> & { time?: string })[];
  /** By letter, which is also the tag's id, with its label. */
  tags?: Partial<Record<keyof typeof TAG_UIDS, string>>;
  /** Dismissed at once by the button, unless said otherwise. */
  mornings?: (Partial<Morning> & Pick<Morning, 'dueAt'>)[];
  settings?: Partial<Settings>;
  stats?: Partial<Stats>;
}

/** Fills the store in one step, as an import does. */
export function seed({ alarms = [], tags = {}, mornings = [], settings, stats }: Seed): Thunk {
  return (dispatch, getState, { platform }) => {
    const state = getState();
    const createdAt = platform.clock.now();
    const firstPlace = selectNextSortOrder(state);
    dispatch(
      imported({
        alarms: alarms.map(({ time = '07:00', ...fields }, index) => {
          const [hour = 0, minute = 0] = time.split(':').map(Number);
          const place = {
            id: `alarm-${state.alarms.ids.length + index + 1}`,
            createdAt,
            sortOrder: firstPlace + index,
          };
          return alarmSchema.parse({ ...makeAlarm({ ...NEW_ALARM, hour, minute }, place), ...fields });
        }),
        tags: Object.entries(tags).map(([id, label]) => ({
          id,
          label,
          createdAt,
          tagUid: TAG_UIDS[id as keyof typeof TAG_UIDS],
        })),
        mornings: mornings.map((fields) =>
          morningSchema.parse({
            id: platform.newId(),
            alarmId: 'alarm-1',
            name: '',
            rangAt: fields.dueAt,
            snoozes: 0,
            outcome: 'dismissed',
            cause: 'button',
            endedAt: fields.dueAt,
            fellBackToTone: false,
            fellBackToAlarmChannel: false,
            ...fields,
          }),
        ),
        settings: settings && { ...state.settings, ...settings },
        stats: stats && { ...state.stats, ...stats },
      }),
    );
  };
}
