import { allowedActions } from './actions';
import type { Notice } from './effects';
import { answerable, snoozesLeft } from './occurrences';
import { isGuarded } from './route';
import { wantsTag } from './scan';
import type { Occurrence, UpcomingRing } from './state';
import { localOf, remember, type Turn } from './turn';
import { withinLead } from './upcoming';
import { formatTime, snoozeLabel, tagPrompt, titleOf } from './words';

/** Android drops an app's notifications beyond a few dozen, and the ringing one must never be among those. */
const MOST_NOTICES = 10;

/** Tells the host what to show, and whether to listen for tags, if either has changed. */
export function showNotices(turn: Turn): void {
  const { state, live } = turn;
  const soon = withinLead(turn).slice(0, 1);
  const notices = answerable(state)
    .slice(0, MOST_NOTICES)
    .map((occurrence) => occurrenceNotice(turn, occurrence))
    .concat(soon.map((ring) => upcomingNotice(turn, ring)));
  const shown = JSON.stringify(notices);
  const reader = wantsTag(turn);
  if (shown !== live.notices) turn.effects.push({ type: 'notices', notices });
  if (reader !== live.reader) turn.effects.push({ type: 'reader', on: reader });
  remember(turn, { notices: shown, reader });
}

function occurrenceNotice(turn: Turn, occurrence: Occurrence): Notice {
  const { morning, phase, settings, test } = occurrence;
  const kind = phase === 'ringing' ? 'ringing' : phase === 'checking' ? 'check' : 'snoozed';
  const until = formatTime(localOf(turn, occurrence.until), turn.readings.hour24);
  const situation =
    kind === 'ringing'
      ? 'Ringing'
      : kind === 'check'
        ? 'Are you still up?'
        : `${phase === 'snoozed' ? 'Snoozed until' : test ? 'Rings at' : 'Rings again at'} ${until}`;
  const labels = {
    snooze: snoozeLabel(settings.snoozeMinutes, snoozesLeft(occurrence)),
    quiet: 'Quiet while I walk',
    dismiss: kind === 'check' ? 'I am up' : 'Dismiss',
  };
  return {
    id: morning.id,
    kind,
    title: test ? `Test: ${titleOf(morning.name)}` : titleOf(morning.name),
    text: !isGuarded(occurrence)
      ? situation
      : kind === 'snoozed'
        ? `${situation}. ${tagPrompt(occurrence)}`
        : tagPrompt(occurrence),
    needsTag: occurrence.route.length > 0,
    actions: allowedActions(occurrence).map((type) => ({
      label: labels[type],
      event: { type, occurrenceId: morning.id },
    })),
  };
}

function upcomingNotice(turn: Turn, { alarmId, name, at, local, needsTag }: UpcomingRing): Notice {
  return {
    id: `upcoming:${alarmId}`,
    kind: 'upcoming',
    title: titleOf(name),
    text: `Rings at ${formatTime(local, turn.readings.hour24)}`,
    needsTag,
    actions: [{ label: 'Skip', event: { type: 'skip', alarmId, at } }],
  };
}
