import type { EngineEvent } from './events';
import { followPlayback, noteFallback, startPlayback, type SoundEvent } from './playback';
import { followVoice, startVoice, type Voice } from './speech';
import type { Live, Occurrence, Sounding } from './state';
import { SECOND } from './time';
import { remember, type Turn } from './turn';
import { borrowVolume, gainOf, holdVolume, returnVolume } from './volume';

/** Android reports no volume changes, so the lock has to look. */
const LOCK_POLL = 250;

/** Makes what the device is doing match the ring, or the lack of one. */
export function driveSound(turn: Turn, ring: Occurrence | undefined, event: EngineEvent): void {
  const heard = turn.readings.mayRing ? ring : undefined;
  const { awake, vibrating } = turn.live;
  if (heard && !awake) turn.effects.push({ type: 'stayAwake', on: true });

  let sounding: Live['sounding'] = null;
  if (heard?.call === 'hushed') sounding = beep(turn);
  else if (heard) sounding = sound(turn, heard, event);
  else silence(turn);
  if (!ring || sounding === 'beeping') returnVolume(turn);

  const vibrate = heard !== undefined && (heard.settings.vibrate || sounding === 'beeping');
  if (vibrate !== vibrating) turn.effects.push({ type: 'vibrate', on: vibrate });
  remember(turn, { sounding, vibrating: vibrate, awake: heard !== undefined });
  if (heard) turn.effects.push({ type: 'tick', afterMs: untilNextTick(turn, heard) });
}

function silence(turn: Turn): void {
  if (turn.live.sounding) turn.effects.push({ type: 'silence' });
}

function beep(turn: Turn): 'beeping' {
  if (turn.live.sounding !== 'beeping') {
    silence(turn);
    turn.effects.push({ type: 'beep' });
  }
  return 'beeping';
}

function sound(turn: Turn, ring: Occurrence, event: EngineEvent): Sounding {
  const { settings, morning, rings } = ring;
  const key = `${morning.id}/${rings}`;
  const { sounding } = turn.live;
  const current = sounding !== 'beeping' && sounding?.key === key ? sounding : null;
  const wanted = current?.channel ?? settings.channel;
  const channel = turn.readings.blocked.includes(wanted) ? 'alarm' : wanted;
  if (current?.channel !== channel)
    return start(turn, ring, { key, channel }, current ?? startVoice(turn, ring), event);

  if (settings.volumeLocked) holdVolume(turn, channel, settings.volume);
  const voice = followVoice(turn, ring, current, event);
  const gain = gainOf(turn, ring, voice.speech !== null);
  if (gain !== current.gain) turn.effects.push({ type: 'setGain', gain });
  const playback = followPlayback(turn, ring, { ...current, gain }, isSoundEvent(event) ? event : null);
  return { ...current, ...voice, gain, playback };
}

function start(
  turn: Turn,
  ring: Occurrence,
  { key, channel }: Pick<Sounding, 'key' | 'channel'>,
  { announced }: Voice,
  event: EngineEvent,
): Sounding {
  silence(turn);
  if (channel !== ring.settings.channel) noteFallback(turn, ring.morning.id, 'channel');
  borrowVolume(turn, channel, ring.settings.volume);
  // The sound goes first and ducks afterwards: starting a voice can take a second.
  const output = { channel, gain: gainOf(turn, ring, false) };
  const playback = startPlayback(turn, ring, output);
  const voice = followVoice(turn, ring, { announced, speech: null, channel }, event);
  const gain = gainOf(turn, ring, voice.speech !== null);
  if (gain !== output.gain) turn.effects.push({ type: 'setGain', gain });
  return { key, channel, gain, playback, ...voice };
}

function isSoundEvent(event: EngineEvent): event is SoundEvent {
  return 'token' in event && event.type !== 'speechEnded';
}

/** Ticks fall on the ring's own seconds, so that other events neither delay them nor make them drift. */
function untilNextTick(turn: Turn, ring: Occurrence): number {
  const { now, readings, live } = turn;
  const sounding = live.sounding === 'beeping' ? null : live.sounding;
  const period = sounding && ring.settings.volumeLocked ? LOCK_POLL : SECOND;
  const waits = [
    period - ((now - ring.since) % period),
    ring.until - now,
    (ring.quietUntil ?? Infinity) - now,
    (sounding?.playback.deadline ?? Infinity) - readings.uptime,
    (sounding?.speech?.deadline ?? Infinity) - readings.uptime,
  ];
  return Math.min(...waits.filter((wait) => wait > 0));
}
