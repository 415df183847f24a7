import type { MissReason } from './journal';
import { wantedStep } from './route';
import type { Occurrence } from './state';
import { clockOf, MINUTE, type LocalTime } from './time';

export const WRONG_TAG = 'Not the right tag';

export const MISS_TEXT: Record<MissReason, string> = {
  unanswered: 'It rang, and nobody answered',
  off: 'The phone was off',
  blocked: 'The phone kept it from ringing',
  clock: 'The clock jumped past it',
};

export function titleOf(name: string): string {
  return name.trim() || 'Alarm';
}

/** "06:30" with no marker, or "6:30" and "AM". */
function partsOf(local: LocalTime, hour24: boolean): { digits: string; marker: string | null } {
  const { hour, minute } = clockOf(local);
  const minutes = String(minute).padStart(2, '0');
  if (hour24) return { digits: `${String(hour).padStart(2, '0')}:${minutes}`, marker: null };
  return { digits: `${hour % 12 || 12}:${minutes}`, marker: hour < 12 ? 'AM' : 'PM' };
}

export function formatTime(local: LocalTime, hour24: boolean): string {
  const { digits, marker } = partsOf(local, hour24);
  return marker ? `${digits} ${marker}` : digits;
}

export function spokenTime(local: LocalTime, hour24: boolean): string {
  return `It is ${partsOf(local, hour24).digits.replace(/^0/, '')}`;
}

/** "7 h 12 min", "7 h" or "2 d 5 min": rounded up to the minute, with no zero part. */
export function formatSpan(ms: number): string {
  const minutes = Math.max(1, Math.ceil(ms / MINUTE));
  const parts: [number, string][] = [
    [Math.floor(minutes / 1440), 'd'],
    [Math.floor(minutes / 60) % 24, 'h'],
    [minutes % 60, 'min'],
  ];
  return parts
    .filter(([amount]) => amount > 0)
    .map(([amount, unit]) => `${amount} ${unit}`)
    .join(' ');
}

export function silenceLabel({ volume, vibrate }: { volume: number; vibrate: boolean }): string | null {
  if (volume > 0) return null;
  return vibrate ? 'Vibrate only' : 'Silent';
}

export function snoozeLabel(minutes: number, left: number | null): string {
  return left === null ? `Snooze ${minutes} min` : `Snooze ${minutes} min (${left} left)`;
}

/** How far an occurrence has come, whether the engine or a screen holds it. */
type Progress = Pick<Occurrence, 'phase' | 'scanned'> & { route: readonly unknown[] };

/** What to scan next, with the tag's label if one is given. */
export function scanInstruction({ phase, route, scanned }: Progress, label?: string | null): string {
  let words = 'Scan your tag to dismiss';
  if (phase === 'checking') words = 'Scan your tag to show that you are up';
  else if (route.length > 1) words = `Scan tag ${scanned + 1} of ${route.length}`;
  return label ? `${words}: ${label}` : words;
}

export function tagPrompt(occurrence: Occurrence): string {
  return scanInstruction(occurrence, wantedStep(occurrence)?.label);
}
