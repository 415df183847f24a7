import type { EngineEvent } from './events';
import type { Occurrence, Sounding } from './state';
import { SECOND } from './time';
import { localOf, newToken, type Turn } from './turn';
import { gainOf, isQuiet } from './volume';
import { spokenTime } from './words';

/** The music comes back after this long, even if the voice never reports its end. */
const LONGEST_SPEECH = 5 * SECOND;

export type Voice = Pick<Sounding, 'announced' | 'speech'>;

function announcementDue(turn: Turn, { settings, since }: Occurrence): number {
  return settings.speakSeconds === 0 ? -1 : Math.floor((turn.now - since) / (settings.speakSeconds * SECOND));
}

/** A fresh ring speaks at once. One that resumes after a kill waits for its next interval. */
export function startVoice(turn: Turn, ring: Occurrence): Voice {
  return { announced: ring.since === turn.now ? -1 : announcementDue(turn, ring), speech: null };
}

export function followVoice(
  turn: Turn,
  ring: Occurrence,
  voice: Voice & Pick<Sounding, 'channel'>,
  event: EngineEvent,
): Voice {
  const { uptime, hour24 } = turn.readings;
  const due = announcementDue(turn, ring);
  if (due > voice.announced && ring.settings.volume > 0 && !isQuiet(turn, ring)) {
    const token = newToken(turn);
    const text = spokenTime(localOf(turn, turn.now), hour24);
    turn.effects.push({ type: 'speak', token, text, channel: voice.channel, gain: gainOf(turn, ring, false) });
    return { announced: due, speech: { token, deadline: uptime + LONGEST_SPEECH } };
  }
  const { speech } = voice;
  const ended = speech && (uptime >= speech.deadline || (event.type === 'speechEnded' && event.token === speech.token));
  return { announced: Math.max(due, voice.announced), speech: ended ? null : speech };
}
