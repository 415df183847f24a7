import { tagsOf, withTags } from '@/store/alarms/rules';
import { LIMITS, type AlarmFields } from '@/store/model';

export type Changes = Partial<AlarmFields>;

/** What each part of the sheet is given: the alarm as Done would save it, and the way to change that. */
export interface DraftProps {
  draft: AlarmFields;
  onChange: (changes: Changes) => void;
}

export interface TagDraftProps extends DraftProps {
  /** Goes to Register tag, and makes these changes if that ends with a new tag. */
  onRegister: (changesFor: (tagId: string) => Changes) => void;
}

export function differs(saved: AlarmFields, changes: Changes): boolean {
  return Object.entries(changes).some(([key, value]) => String(value) !== String(saved[key as keyof AlarmFields]));
}

export function hasRoute({ nfcRequired, tagRoute }: AlarmFields): boolean {
  return nfcRequired && tagRoute.length > 0;
}

/** Requires any tag, one tag, or several in order. */
export function requiring(tagIds: string[]): Changes {
  return { nfcRequired: true, ...withTags(tagIds) };
}

/** A route begins with the tag already chosen, and is made up to two from those registered. */
export function startRoute(draft: AlarmFields, registered: string[]): Changes {
  const chosen = tagsOf(draft);
  return requiring([...new Set([...chosen, ...registered])].slice(0, Math.max(2, chosen.length)));
}

/** A tag that was just registered ends the route, or else is the one tag. */
export function takeNewTag(draft: AlarmFields, tagId: string): Changes {
  return requiring(hasRoute(draft) ? [...draft.tagRoute, tagId].slice(0, LIMITS.route) : [tagId]);
}

export function moveEarlier(route: string[], index: number): string[] {
  return [...route.slice(0, index - 1), ...route.slice(index - 1, index + 1).reverse(), ...route.slice(index + 1)];
}
