import { normaliseUid } from '@/engine/uid';

import { LIMITS, type NfcTag } from '../model';
import { fitLine } from '../text';

const CHANGING_ID = 'as many bank cards and phones do. It could never stop an alarm, so try another.';

export type Reading = { stage: 'refused'; reason: string } | { stage: 'readOnce' | 'confirmed'; uid: string };

/** Registering takes two matching reads. `previous` is what the read before this one gave. */
export function judgeRead(rawUid: string, previous: Reading | null, tags: NfcTag[]): Reading {
  const uid = normaliseUid(rawUid);
  if (previous?.stage === 'readOnce' && previous.uid !== uid) {
    return { stage: 'refused', reason: `The two reads differ. This tag may give a new ID each time, ${CHANGING_ID}` };
  }
  const reason = faultInUid(uid, tags);
  if (reason) return { stage: 'refused', reason };
  return { stage: previous?.stage === 'readOnce' ? 'confirmed' : 'readOnce', uid };
}

export function faultInUid(uid: string, tags: NfcTag[]): string | null {
  if (uid === '') return 'This tag has no ID. Try another.';
  // ISO 14443 reserves four-byte IDs that start with 08 for random ones.
  if (/^08.{6}$/.test(uid)) return `This tag gives a new ID each time, ${CHANGING_ID}`;
  const twin = tags.find((tag) => tag.tagUid === uid);
  if (twin) return `Tag already registered as ${twin.label}`;
  return tags.length >= LIMITS.tags ? `There is room for ${LIMITS.tags} tags. Delete one first.` : null;
}

/** A blank label becomes the first "Tag N" that is free. */
export function labelFor(label: string, tags: NfcTag[]): string {
  let number = tags.length + 1;
  while (tags.some((tag) => tag.label === `Tag ${number}`)) number += 1;
  return fitLine(label, LIMITS.name) || `Tag ${number}`;
}
