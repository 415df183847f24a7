import * as z from 'zod/mini';

import { normaliseUid } from '@/engine/uid';

import { withTags } from '../../alarms/rules';
import { LIMITS, RANGES, type AlarmFields } from '../../model';
import { counted, listed } from '../backup';
import { daysIn, optionalNumber, optionalText, Translation } from './translate';

/** A row of NFC Alarm Clock's table `alarm`. */
export const rowSchema = z.object({
  name: optionalText,
  is_enabled: z.number(),
  hour: z.number(),
  minute: z.number(),
  days: optionalNumber,
  date: optionalText,
  should_repeat: optionalNumber,
  repeat_frequency: optionalNumber,
  repeat_frequency_units: optionalNumber,
  volume: optionalNumber,
  audio_source: optionalText,
  should_vibrate: optionalNumber,
  snooze_duration: optionalNumber,
  max_snooze: optionalNumber,
  should_use_nfc: optionalNumber,
  nfc_tag_id: optionalText,
  should_use_nfc_tag_dismiss_order: optionalNumber,
  nfc_tag_dismiss_order: optionalNumber,
  should_gradually_increase_volume: optionalNumber,
  gradually_increase_volume_wait_time: optionalNumber,
  should_restrict_volume: optionalNumber,
  should_say_current_time: optionalNumber,
  tts_frequency: optionalNumber,
  should_skip_next_alarm: optionalNumber,
  exclude_start_date_time: optionalText,
  should_use_flashlight: optionalNumber,
  should_auto_snooze: optionalNumber,
  should_show_reminder: optionalNumber,
  should_say_name: optionalNumber,
  should_delete_after_dismissed: optionalNumber,
});
type Row = z.infer<typeof rowSchema>;

const SUNDAY = 0;
const EVERY_DAY = 127;
const UNITS: Record<number, string> = { 1: 'minute', 2: 'hour', 3: 'day', 4: 'week', 5: 'month' };
const ORDERS: Record<number, string> = { 1: 'random', 2: 'sequential' };
const LAST_VERSION_IN_MINUTES = 28;
const STEPS_AT_FULL_VOLUME = 15;

/** The app stores the label that the user saw, in English or German. */
const CHANNELS = new Map<string, AlarmFields['outputChannel']>([
  ['Call', 'call'],
  ['Anruf', 'call'],
  ['Media', 'music'],
  ['Medien', 'music'],
  ['Notification', 'notification'],
  ['Benachrichtigung', 'notification'],
  ['Ringtone', 'ringtone'],
  ['Klingelton', 'ringtone'],
]);

const LACKING = [
  ['should_skip_next_alarm', 'the skip of its next ring'],
  ['exclude_start_date_time', 'its excluded times'],
  ['should_use_flashlight', 'the flashlight'],
  ['should_auto_snooze', 'automatic snoozing'],
  ['should_show_reminder', 'its reminder'],
  ['should_say_name', 'its spoken name'],
  ['should_delete_after_dismissed', 'deleting itself'],
] as const;

export function uidsOf(row: Row): string[] {
  return [...new Set((row.nfc_tag_id ?? '').split('||').map(normaliseUid))].filter(Boolean);
}

export function translateRow(row: Row, version: number): Translation {
  const { name, hour, minute, snooze_duration: snooze, max_snooze: snoozeLimit } = row;
  const alarm = new Translation({ name, hour, minute, enabled: !!row.is_enabled, vibrate: row.should_vibrate !== 0 });
  translateSchedule(row, alarm);
  translateSound(row, alarm);
  translateTags(row, alarm);
  alarm.setNumber('snoozeMinutes', snooze && version > LAST_VERSION_IN_MINUTES ? snooze / 60 : snooze);
  if ((snoozeLimit ?? -1) >= 0) alarm.setNumber('snoozeLimit', snoozeLimit);

  const lacking = LACKING.filter(([column]) => row[column]).map(([, words]) => words);
  if (lacking.length > 0) alarm.changes.push(`It loses ${listed(lacking)}.`);
  return alarm;
}

function translateSchedule(row: Row, alarm: Translation): void {
  const every = row.repeat_frequency ?? 1;
  const unit = UNITS[row.repeat_frequency_units ?? 4] ?? 'period';
  alarm.set({ days: daysIn(row.days ?? 0, SUNDAY) });
  if (row.date) {
    const [year = NaN, month = NaN, day = NaN] = row.date.split('-').map(Number);
    alarm.ringOn(year, month, day);
  }
  const { days, date } = alarm.fields;

  if (!row.should_repeat) {
    if (days.length > 0) alarm.switchOff('It rang just once on each of its days, and here days repeat.');
  } else if (every === 1 && unit === 'day') {
    // With a date, that is the day on which it starts.
    alarm.set({ days: daysIn(EVERY_DAY, SUNDAY), date: null, pausedUntil: date });
  } else if (every !== 1 || unit !== 'week') {
    alarm.switchOff(`It repeated every ${every === 1 ? unit : counted(every, unit)}, which this app cannot do.`);
  } else if (date) {
    alarm.switchOff('It had both a date and a weekly repeat, which this app cannot do.');
  }
}

function translateSound(row: Row, alarm: Translation): void {
  alarm.setNumber('volume', row.volume);
  alarm.set({
    outputChannel: CHANNELS.get(row.audio_source ?? '') ?? 'alarm',
    volumeLocked: !!row.should_restrict_volume,
    rampEnabled: !!row.should_gradually_increase_volume,
    speakEnabled: !!row.should_say_current_time,
  });
  const { volume, rampEnabled, speakEnabled } = alarm.fields;
  if (rampEnabled) {
    // It waits so long at each step of the system's volume: 5 s at volume 100 makes 75 s.
    const steps = (STEPS_AT_FULL_VOLUME * volume) / 100;
    alarm.setNumber('rampSeconds', Math.round((row.gradually_increase_volume_wait_time ?? 5) * steps));
  }
  if (!speakEnabled) return;
  if (row.tts_frequency) return alarm.setNumber('speakIntervalSeconds', row.tts_frequency * 60);
  const [, longest] = RANGES.speakIntervalSeconds;
  alarm.set({ speakIntervalSeconds: longest });
  alarm.changes.push(`The time is spoken every ${longest / 60} min, in place of once.`);
}

function translateTags(row: Row, alarm: Translation): void {
  const uids = uidsOf(row);
  const order = row.should_use_nfc_tag_dismiss_order === 0 ? undefined : ORDERS[row.nfc_tag_dismiss_order ?? 0];
  const eitherWillDo = uids.length > 1 && !order;
  alarm.set({ nfcRequired: !!row.should_use_nfc, ...withTags(eitherWillDo ? [] : uids.slice(0, LIMITS.route)) });
  if (!row.should_use_nfc || uids.length === 1) return;

  if (uids.length === 0) alarm.changes.push('It takes any registered tag, in place of any tag at all.');
  else if (eitherWillDo) alarm.changes.push(`It takes any registered tag, in place of one of its ${uids.length}.`);
  else {
    if (order === 'random') alarm.changes.push('Its tags are asked for in a fixed order, in place of a random one.');
    if (uids.length > LIMITS.route) alarm.changes.push(`It keeps the first ${LIMITS.route} of its tags.`);
  }
}
