import type { SystemVolume } from './events';
import type { Channel } from './plan';
import type { Occurrence } from './state';
import { SECOND } from './time';
import { save, type Turn } from './turn';

const RAMP_FLOOR = 5;

/** The share of the level that is left under the voice, and on a quiet walk. */
const DUCKED = 0.25;
const QUIET = 0.1;

/** The system step for a volume. Phones have as few as seven, and any volume above 0 must be audible. */
function stepFor(volume: number, { min, max }: SystemVolume): number {
  return Math.max(min, volume > 0 ? 1 : 0, Math.round((volume / 100) * max));
}

/** Sets a channel to the ring's volume, having saved the value to put back. */
export function borrowVolume(turn: Turn, channel: Channel, volume: number): void {
  if (turn.state.borrowed?.channel !== channel) {
    returnVolume(turn);
    // If the last ring's restore is still owed, what the channel shows now is that ring's volume and not the user's.
    const { owed } = turn.state;
    const restore = owed.find((effect) => effect.type === 'setVolume' && effect.channel === channel);
    const step = restore?.type === 'setVolume' ? restore.step : turn.readings.volumes[channel].step;
    save(turn, { borrowed: { channel, step }, owed: owed.filter((effect) => effect !== restore) });
  }
  turn.effects.push({ type: 'setVolume', channel, step: stepFor(volume, turn.readings.volumes[channel]) });
}

export function returnVolume(turn: Turn): void {
  const { borrowed, owed } = turn.state;
  if (borrowed) save(turn, { borrowed: null, owed: owed.concat({ type: 'setVolume', ...borrowed }) });
}

/** The volume lock. The ramp lives in the player's gain, so this brings back the current level and not the final one. */
export function holdVolume(turn: Turn, channel: Channel, volume: number): void {
  const system = turn.readings.volumes[channel];
  const step = stepFor(volume, system);
  if (system.step !== step) turn.effects.push({ type: 'setVolume', channel, step });
}

export function isQuiet(turn: Turn, { quietUntil }: Occurrence): boolean {
  return quietUntil !== null && turn.now < quietUntil;
}

/** The level as a share of the alarm's volume: 0.5 when 30 s into a ramp of 60 s. */
export function gainOf(turn: Turn, ring: Occurrence, ducked: boolean): number {
  const { volume, rampSeconds } = ring.settings;
  if (volume === 0) return 0;
  const seconds = Math.floor((turn.now - ring.since) / SECOND);
  const ramp = rampSeconds === 0 ? 1 : Math.min(1, Math.max(RAMP_FLOOR / volume, seconds / rampSeconds));
  if (isQuiet(turn, ring)) return Math.min(ramp, QUIET);
  return ducked ? ramp * DUCKED : ramp;
}
