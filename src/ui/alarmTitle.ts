import { clockFace, type ClockTime } from './clockFace';

/** "06:30 · Gym", or the time alone. */
export function alarmTitle(alarm: ClockTime & { name: string }, hour24: boolean): string {
  return [clockFace(alarm, hour24).text, alarm.name].filter(Boolean).join(' · ');
}
