/**
 * A browser has no time since boot that counts sleep, so this stands in for it. It follows the wall clock forwards,
 * which makes a sleeping laptop a late wake-up and not a clock change, and it holds its place when the clock goes back.
 */
export interface Uptime {
  /** The wall clock at the latest reading. */
  wall: number;
  /** How far the clock has gone back, in all. */
  lost: number;
}

export function advance({ wall, lost }: Uptime, now: number): Uptime {
  return { wall: now, lost: lost + Math.max(0, wall - now) };
}

export function uptimeOf({ wall, lost }: Uptime): number {
  return wall + lost;
}
