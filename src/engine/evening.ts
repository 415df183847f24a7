import { findProblems, PROBLEMS, type Health } from './readiness';
import { DAY, dayOf, HOUR, type Instant } from './time';
import { findAlarm, save, type Turn } from './turn';
import { formatTime } from './words';

const EVENING = 21 * HOUR;

/** Later than this after 21:00 the user is asleep, or it is another day. */
const EVENING_LENGTH = 6 * HOUR;

/** When the next ring's readiness check is due: at the last 21:00 before it. Null once it has run. */
export function inspectionAt(turn: Turn): Instant | null {
  const ring = turn.state.upcoming[0];
  if (!ring || ring.at === turn.state.inspectedFor) return null;
  const evening = dayOf(ring.local - EVENING - 1) * DAY + EVENING;
  return ring.at - (ring.local - evening);
}

export function inspectIfDue(turn: Turn): void {
  const at = inspectionAt(turn);
  const ring = turn.state.upcoming[0];
  if (at === null || !ring || turn.now < at || turn.now >= at + EVENING_LENGTH) return;
  const settings = findAlarm(turn, ring.alarmId)?.settings;
  if (!settings) return;
  save(turn, { inspectedFor: ring.at });
  turn.effects.push({ type: 'inspect', sound: { soundType: settings.soundType, soundRef: settings.soundRef } });
}

export function reportProblems(turn: Turn, health: Health): void {
  const ring = turn.state.upcoming[0];
  const alarm = ring && findAlarm(turn, ring.alarmId);
  if (!ring || !alarm) return;
  const problems = findProblems(health, { volume: alarm.settings.volume, needsTag: ring.needsTag });
  if (problems.length === 0) return;
  turn.effects.push({
    type: 'alert',
    id: 'problem',
    kind: 'problem',
    title: `Check your ${formatTime(ring.local, turn.readings.hour24)} alarm`,
    text: problems.map((problem) => `${PROBLEMS[problem]}.`).join(' '),
  });
}
