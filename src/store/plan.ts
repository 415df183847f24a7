import { PLAN_FORMAT, type Plan, type PlannedAlarm } from '@/engine/plan';

import { scheduleOf, tagsOf } from './alarms/rules';
import { toDay, type IsoDate } from './dates';
import type { Alarm } from './model';
import type { RootState } from './state';
import { selectTags } from './tags/slice';

/** The parts of the state that a plan is made from. */
export function planSources({ alarms, tags, settings }: RootState): unknown[] {
  const { missedTimeoutMinutes, pausedUntil, awayUntil, noticeBefore } = settings;
  return [alarms, tags, missedTimeoutMinutes, pausedUntil, awayUntil, noticeBefore];
}

export function derivePlan(state: RootState, header: Pick<Plan, 'stamp' | 'madeAt' | 'journalId' | 'folded'>): Plan {
  const { alarms, settings } = state;
  return {
    format: PLAN_FORMAT,
    ...header,
    alarms: alarms.ids
      .flatMap((id) => alarms.entities[id] ?? [])
      .map((alarm) => planAlarm(alarm, settings.pausedUntil)),
    tags: selectTags(state).map(({ id, tagUid, label }) => ({ id, uid: tagUid, label })),
    timeoutMinutes: settings.missedTimeoutMinutes,
    awayUntil: settings.awayUntil === null ? null : toDay(settings.awayUntil),
    noticeBefore: settings.noticeBefore,
  };
}

function planAlarm(alarm: Alarm, allPausedUntil: IsoDate | null): PlannedAlarm {
  const pausedUntil = (alarm.pausedUntil ?? '') > (allPausedUntil ?? '') ? alarm.pausedUntil : allPausedUntil;
  const tags = tagsOf(alarm);
  return {
    id: alarm.id,
    revision: alarm.revision,
    enabled: alarm.enabled,
    held: alarm.pendingDelete,
    ...scheduleOf(alarm, pausedUntil),
    settings: {
      name: alarm.name,
      volume: alarm.volume,
      vibrate: alarm.vibrate,
      soundType: alarm.soundType,
      soundRef: alarm.soundRef,
      channel: alarm.outputChannel,
      volumeLocked: alarm.volumeLocked,
      rampSeconds: alarm.rampEnabled ? alarm.rampSeconds : 0,
      speakSeconds: alarm.speakEnabled ? alarm.speakIntervalSeconds : 0,
      snoozeMinutes: alarm.snoozeMinutes,
      snoozeLimit: alarm.snoozeLimit,
      ringAgain: alarm.ringAgain,
      stayUpMinutes: alarm.stayUpMinutes,
      quietWalk: alarm.quietWalk,
      tags: !alarm.nfcRequired ? [] : tags.length > 0 ? tags : 'any',
    },
  };
}
