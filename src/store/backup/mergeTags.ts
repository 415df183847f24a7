import { LIMITS, type NfcTag } from '../model';
import type { Platform } from '../ports';
import { faultInUid, labelFor } from '../tags/rules';
import { counted, Refusal, type IncomingTag } from './backup';

export interface MergedTags {
  added: NfcTag[];
  /** From the file's key for a tag to its id here. */
  ids: Map<string, string>;
  /** How many there are afterwards. */
  total: number;
  dropped: string[];
}

/** A known UID reuses its tag, under the label that it has here. */
export function mergeTags(incoming: IncomingTag[], present: NfcTag[], { clock, newId }: Platform): MergedTags {
  const all = [...present];
  const ids = new Map<string, string>();
  const unusable = new Set<string>();
  for (const { key, id, tagUid, label, createdAt } of incoming) {
    let tag = all.find((known) => known.tagUid === tagUid);
    if (!tag && faultInUid(tagUid, [])) {
      unusable.add(tagUid);
      continue;
    }
    if (!tag) {
      if (all.length >= LIMITS.tags) throw new Refusal(`Too many tags: there is room for ${LIMITS.tags} in all`);
      tag = {
        id: id === undefined || all.some((known) => known.id === id) ? newId() : id,
        tagUid,
        label: labelFor(label.normalize(), all),
        createdAt: createdAt ?? clock.now(),
      };
      all.push(tag);
    }
    ids.set(key, tag.id);
  }
  const dropped = unusable.size > 0 ? [`${counted(unusable.size, 'tag')} with no ID, or a new one at each scan.`] : [];
  return { added: all.slice(present.length), ids, total: all.length, dropped };
}
