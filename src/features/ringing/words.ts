import type { OccurrenceView } from '@/engine/status';
import { scanInstruction } from '@/engine/words';
import type { PhoneState } from '@/store/ports';

export function tagInstruction(occurrence: OccurrenceView, nfc: PhoneState['nfc']): string {
  if (nfc === 'none') return 'This phone has no NFC';
  return nfc === 'off' ? 'Turn on NFC to dismiss' : scanInstruction(occurrence);
}

export function snoozesLeftText(left: number): string {
  if (left === 0) return 'No snoozes left';
  return left === 1 ? '1 snooze left' : `${left} snoozes left`;
}

/** What becomes of a ring that nobody answers, where that is worth knowing. `time` is when it runs out. */
export function endingText({ phase, hushed, guarded, retriesLeft }: OccurrenceView, time: string): string | null {
  if (phase === 'checking') return null;
  if (hushed) return 'Rings in full when your call ends';
  if (retriesLeft === 0) return guarded ? `Stops by itself at ${time}` : null;
  return `Stops at ${time}, then rings ${retriesLeft === 1 ? 'once more' : `${retriesLeft} more times`}`;
}

export function waitingText(count: number): string {
  return count === 1 ? 'Another alarm is waiting' : `${count} more alarms are waiting`;
}
