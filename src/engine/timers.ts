import { wasOffAt, type ClockChange } from './clock';
import { count, miss } from './gate';
import { enter, inPhase, onTimer, ringing, update } from './occurrences';
import type { Occurrence } from './state';
import { MINUTE, SECOND } from './time';
import type { Turn } from './turn';

/** How long a stay-up check waits for its answer. */
const CHECK_WINDOW = MINUTE;

/** The watchdog has a killed process back within this long. */
const RECOVERY = 8 * SECOND;

/** Moves on every occurrence whose phase has run out. */
export function settleTimers(turn: Turn, change: ClockChange | null): void {
  const ring = ringing(turn.state);
  if (ring && ring.until <= turn.now) timeOut(turn, ring, change);
  else if (ring && change?.rebooted) update(turn, ring, { until: turn.now + ring.timeoutMs });

  for (const occurrence of onTimer(turn.state)) {
    if (occurrence.until <= turn.now) wake(turn, occurrence, wasOffAt(turn, occurrence.until, change));
  }
}

function timeOut(turn: Turn, ring: Occurrence, change: ClockChange | null): void {
  const late = turn.now - ring.until;
  // A ring that ran out with nobody to keep time takes its queue with it, or those would sound hours late.
  const lapsed = change?.rebooted === true || late >= (turn.live.awake ? ring.timeoutMs : RECOVERY);
  const reason = !lapsed ? 'unanswered' : change?.rebooted ? 'off' : 'blocked';

  if (ring.retries < ring.settings.ringAgain && !ring.test) {
    const pause = ring.settings.snoozeMinutes * MINUTE;
    update(turn, ring, { ...enter('waiting', ring.until, pause), retries: ring.retries + 1 });
  } else {
    miss(turn, ring, reason);
  }
  if (lapsed) for (const queued of inPhase(turn.state, 'queued')) miss(turn, queued, reason);
}

function wake(turn: Turn, occurrence: Occurrence, off: boolean): void {
  if (off && !occurrence.counted && !occurrence.test) turn.missedWhileOff.push(occurrence.morning.alarmId);
  if (turn.now - occurrence.until >= occurrence.timeoutMs) return miss(turn, occurrence, off ? 'off' : 'blocked');

  const { phase, until, scanned } = occurrence;
  if (phase === 'resting') {
    update(turn, occurrence, enter('checking', turn.now, CHECK_WINDOW));
  } else {
    const woken = off ? count(turn, occurrence, { kind: 'missed', reason: 'off' }) : occurrence;
    // Whoever fails a check walks the whole route again.
    update(turn, woken, { ...enter('queued', until), scanned: phase === 'checking' ? 0 : scanned });
  }
}
