import {
  COUNTS_TRULY,
  ENDS_CLEANLY,
  hold,
  MINUTE,
  NEEDS_ITS_TAG,
  RINGS_ON_TIME,
  RINGS_ONLY_WHEN_DUE,
  SECOND,
  type Scene,
} from './rules';

/** What may have moved a morning on in one step. */
export interface Causes {
  event;
  /** Its alarm was switched off, moved or deleted; or is awaiting Undo. */
  edited: boolean;
  swiped: boolean;
  /** A ring has run out with nobody to keep time. */
  ringLapsed: boolean;
}

/** One morning under way. The engine says what phase it is in, and each change of phase must have its reason. */
export class Morning {
  phase = 'queued';
  held = false;
  outcome: string | null = null;
  /** The phase may not run out before the one, and must have by the other. */
  earliest = Infinity;
  latest = Infinity;
  private stage = '';
  private snoozes = 0;
  private retries = 0;
  private scans: string[] = [];

  constructor(
    private readonly scene: Scene,
    readonly alarm,
    private readonly route: string[][],
    readonly timeout: number,
  ) {}

  /** `claim` is the engine's word on it, if it still has one, and `facts` what it journalled in this step. */
  follow(claim, facts, { event, edited, swiped, ringLapsed }: Causes) {
    const { time, bootedAt } = this.scene;
    const { snoozeLimit, ringAgain, stayUpMinutes } = this.alarm.settings;
    const guarded = this.route.length > 0;
    const property = guarded ? NEEDS_ITS_TAG : RINGS_ON_TIME;
    const tapped = event.occurrenceId === (claim ?? facts[0])?.morning.id || !claim ? event.type : null;
    if (event.type === 'tag') this.scans.push(event.uid);
    const released = guarded ? event.type === 'tag' && this.walked() : tapped === 'dismiss' || edited;
    const ranOut = this.phase === 'ringing' && time >= this.earliest;
    const lapsed =
      this.phase === 'queued'
        ? ringLapsed
        : time - this.earliest >= this.timeout || (ranOut && this.retries === ringAgain);

    for (const { kind, reason } of facts) {
      if (kind === 'snoozed') {
        hold(tapped === 'snooze', COUNTS_TRULY, 'a snooze that nobody asked for');
        hold(++this.snoozes <= (snoozeLimit ?? Infinity), ENDS_CLEANLY, 'a snooze past the limit');
      } else if (kind === 'missed' || kind === 'dismissed' || kind === 'deleted') {
        hold(this.outcome === null, COUNTS_TRULY, 'a morning was counted twice');
        const excused = lapsed || (reason === 'off' && this.earliest < bootedAt);
        if (kind === 'missed') hold(excused, RINGS_ON_TIME, 'a morning was missed before its time was up');
        else hold(released, property, `a morning was ${kind}, and not by its sleeper`);
        this.outcome = kind;
      }
    }
    if (!claim) {
      hold(released || lapsed, property, 'a morning ended for no reason');
      hold(this.outcome !== null, COUNTS_TRULY, 'a morning ended uncounted');
      const checked = stayUpMinutes === 0 || this.phase === 'checking' || time >= this.earliest;
      return hold(checked || lapsed || edited, property, 'a stay-up check was left out');
    }
    hold(!claim.held || (swiped && !guarded), property, 'a morning was put aside');
    hold(claim.snoozes === this.snoozes, COUNTS_TRULY, 'a snooze went uncounted');
    hold(claim.retries <= ringAgain, ENDS_CLEANLY, 'it rings again too often');
    if (this.held && !claim.held) this.latest = Math.max(this.latest, time);
    this.held = claim.held;

    const stage = `${claim.phase} ${claim.snoozes} ${claim.retries}`;
    if (stage === this.stage) return;
    if (claim.phase === 'resting') hold(released, property, 'a ring stopped for no reason');
    else if (this.phase === 'ringing')
      hold(ranOut || tapped === 'snooze' || claim.held, property, 'a ring was cut short');
    else if (this.phase !== 'queued') hold(time >= this.earliest, RINGS_ONLY_WHEN_DUE, `${this.phase} ended early`);
    this.enter(claim.phase);
    Object.assign(this, { stage, retries: claim.retries });
  }

  willRingAgain() {
    const retrying = this.phase === 'ringing' && this.retries < this.alarm.settings.ringAgain;
    return retrying || this.phase === 'snoozed' || this.phase === 'waiting';
  }

  /** A call holds the timeout off for half an hour, and is noticed within a second. */
  allowForCall() {
    if (this.phase === 'ringing') this.latest = this.scene.time + 30 * MINUTE + this.timeout + 10 * SECOND;
  }

  private enter(phase: string) {
    const { time, inCall } = this.scene;
    const { snoozeMinutes, stayUpMinutes } = this.alarm.settings;
    const minutes = { snoozed: snoozeMinutes, waiting: snoozeMinutes, resting: stayUpMinutes, checking: 1 }[phase];
    const length = phase === 'ringing' ? this.timeout : (minutes ?? Infinity) * MINUTE;
    // The wait before ringing again runs from the timeout, however late that was noticed.
    this.earliest = (phase === 'waiting' ? this.earliest : time) + length;
    this.latest = time + length;
    if (phase === 'resting' || this.phase === 'checking') this.scans = [];
    this.phase = phase;
    if (inCall) this.allowForCall();
  }

  /** Whether the scans so far hold the route in order, and end at its end. A check asks for the last tag alone. */
  private walked() {
    const route = this.phase === 'checking' || this.phase === 'resting' ? this.route.slice(-1) : this.route;
    const done = this.scans.reduce((steps, uid) => (route[steps]?.includes(uid) ? steps + 1 : steps), 0);
    const early = this.phase === 'resting' && this.scene.time < this.earliest;
    return !early && done === route.length && route.at(-1)!.includes(this.scans.at(-1)!);
  }
}
