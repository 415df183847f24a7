import type { IsoDate } from '../dates';
import { NEW_SETTINGS, type Settings, type Stats } from '../model';
import type { RootState } from '../state';
import { listed } from './backup';

/** `value` is absent where nothing changes. */
export interface Merged<Value> {
  value?: Value;
  changed: string[];
  dropped: string[];
}

const SETTING_NAMES: Record<keyof Settings, string> = {
  themeColor: 'the theme color',
  nameColor: 'the name color',
  daysColor: 'the days color',
  timeColor: 'the time color',
  ampmColor: 'the AM/PM color',
  altRingScreen: 'the ringing screen',
  missedTimeoutMinutes: 'the missed timeout',
  noticeBefore: 'the notice before an alarm',
  pausedUntil: 'the pause of all alarms',
  awayUntil: 'being away from your tags',
};

const COUNTERS = ['dismissed', 'snoozed', 'missed', 'created', 'deleted'] as const;

/**
 * A setting is taken unless the user has changed it here. A pause or a trip is taken only into an empty list: it would
 * silence the alarms that are here, or free them from their tags.
 */
export function mergeSettings(incoming: Settings, { settings, alarms }: RootState, today: IsoDate): Merged<Settings> {
  const lifts = (key: keyof Settings): key is 'pausedUntil' | 'awayUntil' =>
    key === 'pausedUntil' || key === 'awayUntil';
  const differing = (Object.keys(SETTING_NAMES) as (keyof Settings)[]).filter((key) => incoming[key] !== settings[key]);
  const taken = differing.filter(
    (key) => settings[key] === NEW_SETTINGS[key] && !(lifts(key) && alarms.ids.length > 0),
  );
  const kept = differing.filter((key) => !taken.includes(key) && incoming[key] !== NEW_SETTINGS[key]);

  const sentence = (start: string, keys: (keyof Settings)[]): string[] => {
    const inForce = keys.filter((key) => !lifts(key) || (incoming[key] ?? '') > today);
    return inForce.length > 0 ? [`${start} ${listed(inForce.map((key) => SETTING_NAMES[key]))}.`] : [];
  };
  const change = Object.fromEntries(taken.map((key) => [key, incoming[key]]));
  return {
    value: taken.length > 0 ? { ...settings, ...change } : undefined,
    changed: sentence('Settings from the backup:', taken),
    dropped: sentence('Settings that stay as they are here:', kept),
  };
}

/** A backup and a phone may have counted the same mornings, so the two are never added up: the higher one stands. */
export function mergeStats(incoming: Stats, stats: Stats): Merged<Stats> {
  const rising = COUNTERS.filter((counter) => incoming[counter] > stats[counter]);
  const unused = COUNTERS.every((counter) => stats[counter] === 0);
  if (rising.length === 0) return { value: unused ? incoming : undefined, changed: [], dropped: [] };

  const value = { ...stats, since: unused ? incoming.since : Math.min(stats.since, incoming.since) };
  for (const counter of rising) value[counter] = incoming[counter];
  const counts = listed(rising.map((counter) => `${value[counter]} ${counter}`));
  const changed = `The counters rise to the backup’s ${counts}.${unused ? '' : ' They are not added to those here.'}`;
  return { value, changed: [changed], dropped: [] };
}
