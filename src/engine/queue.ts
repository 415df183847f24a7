import { miss } from './gate';
import { enter, inPhase, note, ringing, update } from './occurrences';
import type { Occurrence } from './state';
import { MINUTE } from './time';
import type { Turn } from './turn';

/** A call that lasts longer than this has probably been slept through. */
const LONGEST_HUSH = 30 * MINUTE;

/** Sees to it that the head of the queue is ringing, in full or hushed for a call. */
export function advanceQueue(turn: Turn): void {
  const { now, readings } = turn;
  const sounding = inPhase(turn.state, 'ringing', 'queued');
  if (sounding.some(({ test }) => !test)) {
    for (const occurrence of sounding) if (occurrence.test) miss(turn, occurrence, 'blocked');
  }

  let ring = ringing(turn.state);
  if (!ring) {
    const head = inPhase(turn.state, 'queued')[0];
    if (!head) return;
    ring = update(turn, head, { ...enter('ringing', now, head.timeoutMs), sounded: false, call: 'none' });
  }
  if (!readings.mayRing) return;

  if (!ring.sounded) {
    if (ring.rings === 0) note(turn, ring, { kind: 'rang' });
    ring = startAfresh(turn, ring, { sounded: true, quietUntil: null });
  }
  followCall(turn, ring);
}

/** Restarts the ramp, the speech and the timeout. */
function startAfresh(turn: Turn, ring: Occurrence, change: Partial<Occurrence>): Occurrence {
  return update(turn, ring, { ...enter('ringing', turn.now, ring.timeoutMs), rings: ring.rings + 1, ...change });
}

function followCall(turn: Turn, ring: Occurrence): void {
  const { inCall } = turn.readings;
  if (ring.call === 'none' && inCall) {
    update(turn, ring, { call: 'hushed', until: turn.now + LONGEST_HUSH + ring.timeoutMs });
  } else if (ring.call === 'hushed' && (!inCall || turn.now >= ring.until - ring.timeoutMs)) {
    startAfresh(turn, ring, { call: inCall ? 'ignored' : 'none' });
  } else if (ring.call === 'ignored' && !inCall) {
    update(turn, ring, { call: 'none' });
  }
}
