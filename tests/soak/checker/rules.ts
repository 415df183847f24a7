/** The checker is written from docs/ringing.md. It shares no code with the engine, and so has its own constants. */

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The five properties, by number. */
export const RINGS_ON_TIME = 1;
export const RINGS_ONLY_WHEN_DUE = 2;
export const NEEDS_ITS_TAG = 3;
export const ENDS_CLEANLY = 4;
export const COUNTS_TRULY = 5;

export function hold(holds: unknown, property: number, otherwise: string): void {
  if (!holds) throw new Error(`Property ${property}: ${otherwise}`);
}

/** The phone, as a bystander sees it. */
export interface Scene {
  /** Real time, and how far the phone's clock is set from it. */
  time: number;
  clockError: number;
  bootedAt: number;
  inCall: boolean;
  volumes: Record<string, number>;
  offsetAt(instant: number): number;
}

export function localNow(scene: Scene): number {
  const wall = scene.time + scene.clockError;
  return wall + scene.offsetAt(wall);
}

/** The real times at which the phone's clock shows a local time, or first shows a later one if it skips it. */
export function timesShowing(local: number, { offsetAt, clockError }: Scene): number[] {
  const [before, after] = [local - offsetAt(local - DAY), local - offsetAt(local + DAY)];
  if (before === after) return [before - clockError];
  const shown = [before, after].filter((wall) => wall + offsetAt(wall) === local);
  for (let wall = after; shown.length === 0; wall += MINUTE) if (wall + offsetAt(wall) > local) shown.push(wall);
  return shown.map((wall) => wall - clockError);
}

/** The steps of the route that a morning needs, each as the UIDs that pass it. */
export function routeOf(plan, alarm, local: number): string[][] {
  if (plan.awayUntil !== null && local < plan.awayUntil * DAY) return [];
  const { tags } = alarm.settings;
  const steps = tags === 'any' ? [plan.tags] : tags.map((id) => plan.tags.filter((tag) => tag.id === id));
  return steps.filter((step) => step.length > 0).map((step) => step.map(({ uid }) => uid));
}
