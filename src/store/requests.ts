import * as z from 'zod/mini';

import { selectAlarms } from './alarms/selectors';
import { announce, createAlarm, editAlarm } from './alarms/thunks';
import { dateAt, type IsoDate } from './dates';
import { refuse } from './messages';
import { alarmFieldsSchema, faultIn, LIMITS, type Alarm, type AlarmFields } from './model';
import type { AppRequest } from './ports';
import { selectOccurrenceOf, selectSkippedRing } from './ringing/selectors';
import type { RootState, Thunk } from './state';
import { fitLine } from './text';

const PREFIX = 'android.intent.extra.alarm.';
const DAYS = 'must be from 1 for Sunday to 7 for Saturday';

/** The extras of SET_ALARM that mean something here, without their prefix. */
const extrasSchema = z.object({
  hour: alarmFieldsSchema.shape.hour,
  minutes: z.optional(alarmFieldsSchema.shape.minute),
  message: z.optional(z.string('must be text')),
  days: z.optional(
    z.custom<number[]>((days) => Array.isArray(days) && days.every((day) => [1, 2, 3, 4, 5, 6, 7].includes(day)), DAYS),
  ),
  vibrate: z.optional(z.boolean('must be true or false')),
  ringtone: z.optional(z.string('must be text')),
});

type Wish = Pick<AlarmFields, 'name' | 'hour' | 'minute' | 'days'> & Partial<Pick<AlarmFields, 'vibrate' | 'volume'>>;

/**
 * Carries out what another app asked for, and resolves with the alarm that was set, if any. A request can add an alarm
 * or switch one on, and nothing else, so none can weaken an alarm that needs a tag.
 */
export function handleRequest({ action, extras }: AppRequest): Thunk<Promise<string | null>> {
  return async (dispatch, getState, { platform: { clock } }) => {
    const given = Object.fromEntries(
      Object.keys(extrasSchema.shape).map((name) => [name, extras[PREFIX + name.toUpperCase()] ?? undefined]),
    );
    // With no time, Android means the user to set one in the app.
    if (action !== 'SET_ALARM' || (given.hour === undefined && given.minutes === undefined)) return null;
    const { data } = extrasSchema.safeParse(given);
    if (!data) return dispatch(refuse(`No alarm was set: ${faultIn(extrasSchema, given)}`, null));
    if (getState().session.stage !== 'ready') {
      return dispatch(refuse('No alarm was set: your alarms have not loaded', null));
    }

    const wish = wishIn(data);
    const today = dateAt(clock.now(), clock.offsetAt);
    const twins = selectAlarms(getState()).filter((alarm) => fulfils(alarm, wish) && isFree(alarm, getState(), today));
    const twin = twins.find(({ enabled }) => enabled) ?? twins[0];
    if (!twin) return dispatch(createAlarm(wish));
    if (!twin.enabled) return dispatch(editAlarm(twin.id, { enabled: true })) ? twin.id : null;
    void dispatch(announce(twin.id));
    return twin.id;
  };
}

function wishIn({ hour, minutes = 0, message = '', days = [], vibrate, ringtone }: z.infer<typeof extrasSchema>): Wish {
  return {
    name: fitLine(message, LIMITS.name),
    hour,
    minute: minutes,
    days: [...new Set(days)].map((day) => day - 1).sort(),
    ...(vibrate !== undefined && { vibrate }),
    // Any other ringtone is another app's address, which may not be readable when the alarm is due.
    ...(ringtone === 'silent' && { volume: 0 }),
  };
}

function fulfils(alarm: Alarm, { name, hour, minute, days, vibrate, volume }: Wish): boolean {
  const sameTime = alarm.hour === hour && alarm.minute === minute;
  const sameDays = alarm.date === null && alarm.days.join() === days.join();
  const sameSound = (alarm.volume === 0) === (volume === 0) && alarm.vibrate === (vibrate ?? alarm.vibrate);
  return alarm.name === name && sameTime && sameDays && sameSound;
}

/** One that is paused or skipped, or is spending its only ring right now, would not ring when the user expects. */
function isFree(alarm: Alarm, state: RootState, today: IsoDate): boolean {
  const spent = alarm.days.length === 0 && selectOccurrenceOf(state, alarm.id) !== undefined;
  return !spent && (alarm.pausedUntil ?? today) <= today && selectSkippedRing(state, alarm.id) === null;
}
