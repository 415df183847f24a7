import { guardFor } from './catchUp';
import type { Feedback } from './effects';
import { finishIfSpent, release } from './gate';
import { ringAfter } from './nextRing';
import { answerable, update } from './occurrences';
import { routeFor, wantedStep } from './route';
import type { Occurrence, UpcomingRing } from './state';
import { MINUTE } from './time';
import { findAlarm, newMorning, record, remember, setCursor, type Turn } from './turn';
import { normaliseUid } from './uid';
import { withinLead } from './upcoming';
import { formatTime, tagPrompt, WRONG_TAG } from './words';

/** A phone that lingers on the tag reads it again. That must not also end an alarm that is yet to ring. */
const LINGER = MINUTE;

/** Those that a scan can serve, in the order in which it does. Never a queued one. */
function awaitingTag(turn: Turn): Occurrence[] {
  return answerable(turn.state).filter(({ route }) => route.length > 0);
}

function earlyRings(turn: Turn): UpcomingRing[] {
  return turn.state.occurrences.length > 0 ? [] : withinLead(turn).filter(({ needsTag }) => needsTag);
}

export function wantsTag(turn: Turn): boolean {
  return awaitingTag(turn).length > 0 || earlyRings(turn).length > 0;
}

/** The one tag check. A scan serves one occurrence at most. */
export function scan(turn: Turn, rawUid: string): void {
  const uid = normaliseUid(rawUid);
  const waiting = awaitingTag(turn);
  const served = waiting.find((occurrence) => wantedStep(occurrence)?.uids.includes(uid));
  if (served) return advanceRoute(turn, served);

  const first = waiting[0];
  if (!first) return scanEarly(turn, uid);
  const justScanned = first.phase !== 'checking' && first.route[first.scanned - 1]?.uids.includes(uid);
  tell(turn, justScanned ? { kind: 'nextTag', text: tagPrompt(first) } : { kind: 'wrongTag', text: WRONG_TAG });
}

function advanceRoute(turn: Turn, occurrence: Occurrence): void {
  remember(turn, { scannedAt: turn.readings.uptime });
  const scanned = occurrence.scanned + 1;
  if (scanned < occurrence.route.length) {
    return tell(turn, { kind: 'nextTag', text: tagPrompt(update(turn, occurrence, { scanned })) });
  }
  release(turn, occurrence, 'tag');
  tell(turn, { kind: 'accepted', text: occurrence.phase === 'checking' ? 'Check passed' : 'Alarm dismissed' });
}

/** Someone who is up before the alarm ends that morning with any one of its tags, and has no stay-up check. */
function scanEarly(turn: Turn, uid: string): void {
  const { plan, live, readings } = turn;
  const rings = earlyRings(turn);
  if (!plan || rings.length === 0 || (live.scannedAt !== null && readings.uptime - live.scannedAt < LINGER)) return;

  for (const ring of rings) {
    const alarm = findAlarm(turn, ring.alarmId);
    const cursor = turn.state.cursors[ring.alarmId];
    if (!alarm || !cursor || !routeFor(plan, alarm.settings, ring.local).some(({ uids }) => uids.includes(uid)))
      continue;

    record(turn, { kind: 'dismissed', how: 'early', morning: newMorning(turn, alarm.id, ring.name, ring.at) });
    const next = ringAfter(alarm, ring, turn.offsetAt);
    const guards = cursor.guards.filter(({ until }) => until > turn.now).concat(guardFor(ring, ring.at, false));
    setCursor(turn, alarm.id, { ...cursor, next, guards, displaced: undefined });
    finishIfSpent(turn, alarm.id);
    remember(turn, { scannedAt: readings.uptime });
    return tell(turn, { kind: 'accepted', text: `The ${formatTime(ring.local, readings.hour24)} alarm is dismissed` });
  }
  tell(turn, { kind: 'wrongTag', text: WRONG_TAG });
}

function tell(turn: Turn, feedback: Feedback): void {
  remember(turn, { feedback: { ...feedback, serial: (turn.live.feedback?.serial ?? 0) + 1 } });
  turn.effects.push({ type: 'feedback', ...feedback });
}
