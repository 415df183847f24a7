import type { Plan, RingSettings } from './plan';
import type { Occurrence, TagStep } from './state';
import { dayOf, type LocalTime } from './time';
import { normaliseUid } from './uid';

/** The tags that a morning at this local time needs, in order. None while the user is away. */
export function routeFor(plan: Plan, settings: RingSettings, local: LocalTime): TagStep[] {
  if (plan.awayUntil !== null && dayOf(local) < plan.awayUntil) return [];
  const steps =
    settings.tags === 'any'
      ? [{ label: null, tags: plan.tags }]
      : settings.tags.map((id) => {
          const tags = plan.tags.filter((tag) => tag.id === id);
          return { label: tags[0]?.label ?? null, tags };
        });
  return steps
    .filter((step) => step.tags.length > 0)
    .map(({ label, tags }) => ({ label, uids: tags.map((tag) => normaliseUid(tag.uid)) }));
}

/** Whether only a tag can end it. A test takes the tag too, but does not insist. */
export function isGuarded(occurrence: Occurrence): boolean {
  return occurrence.route.length > 0 && !occurrence.test;
}

export function wantedStep(occurrence: Occurrence): TagStep | undefined {
  return occurrence.route[occurrence.scanned];
}
