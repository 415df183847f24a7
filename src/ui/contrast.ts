import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';

extend([a11y, mixPlugin]);

export function contrast(color: string, ground: string): number {
  return colord(color).contrast(ground);
}

/** `ground` with a share (0 to 1) of `color` stirred in. */
export function tint(ground: string, color: string, share: number): string {
  return colord(ground).mix(color, share).toHex();
}

/** Black or white, whichever reads better: the better of the two is never under 4.58:1. */
export function inkOn(ground: string): string {
  return contrast('#000000', ground) >= contrast('#ffffff', ground) ? '#000000' : '#ffffff';
}

/** The colour itself if it reaches `ratio` on every ground, or else the nearest lightness of its hue that does. */
export function legible(color: string, grounds: readonly [string, ...string[]], ratio = 4.5): string {
  const solid = colord(color).alpha(1);
  const ink = inkOn(grounds[0]);
  const direction = ink === '#ffffff' ? 1 : -1;
  for (let percent = 0; percent < 100; percent++) {
    const candidate = solid.lighten((direction * percent) / 100).toHex();
    if (grounds.every((ground) => contrast(candidate, ground) >= ratio)) return candidate;
  }
  return ink;
}
