import {
  DAY,
  hold,
  HOUR,
  localNow,
  MINUTE,
  RINGS_ON_TIME,
  RINGS_ONLY_WHEN_DUE,
  timesShowing,
  type Scene,
} from './rules';

export interface Due {
  local: number;
  time: number;
  /** Skipped, or dated inside a pause. */
  waved?: boolean;
  /** The clock was set past it: for the first time, or `again` after having been set back. */
  jump?: 'first' | 'again';
}

/** When one alarm should fall due. */
export class Calendar {
  alarm;
  on = false;
  next: Due | null = null;
  skip: number | null = null;
  /** Those that have fallen due and that the engine has yet to deal with. */
  pending: Due[] = [];
  /** By local time: until when it cannot fall due again. */
  private readonly done = new Map<number, { until: number; rang: boolean }>();
  private jumped: Due[] = [];

  constructor(private readonly scene: Scene) {}

  follow(alarm) {
    const old = this.alarm;
    this.alarm = alarm;
    if (old?.revision !== alarm.revision) {
      Object.assign(this, { on: alarm.enabled, skip: null, jumped: [] });
      for (const [local, { rang }] of this.done) if (!rang) this.done.delete(local);
    } else if (old.pausedUntil === alarm.pausedUntil || !this.next) return;
    this.lookAhead(this.scene.time);
  }

  pass() {
    while (this.next && this.next.time <= this.scene.time && !this.alarm.held) {
      this.pending.push({ ...this.next, waved: this.isWaved(this.next.local) });
      this.spend(this.next);
      this.jumped = [];
    }
  }

  /** Takes a morning off the calendar. */
  spend({ local, time }: Due) {
    this.done.set(local, { until: time + 3 * HOUR, rang: false });
    if (local === this.skip) this.skip = null;
    this.on &&= this.alarm.days.length > 0;
    this.lookAhead(time);
  }

  /** The clock or the zone has been set. `furthest` is the latest that the clock had shown. */
  jump(from: number, furthest: number) {
    const to = localNow(this.scene);
    for (const { local, waved } of this.jumped.filter(({ local }) => local > to)) {
      this.on = true;
      this.done.delete(local);
      if (waved && !this.isWaved(local)) this.skip = local;
    }
    this.jumped = this.jumped.filter(({ local }) => local <= to);
    for (const local of this.on && !this.alarm.held ? this.locals(from, to) : []) {
      const time = timesShowing(local, this.scene).at(-1)!;
      if (local <= from || time > this.scene.time || this.isDone(local, this.scene.time)) continue;
      this.pending.push({ local, time, waved: this.isWaved(local), jump: local > furthest ? 'first' : 'again' });
      if (this.alarm.days.length === 0 && local > furthest) break;
    }
    this.lookAhead(this.scene.time);
  }

  /** Holds what the engine made of the pending mornings against the rules. Returns the one that rings, if any. */
  settle(
    made: { rings: number; misses: string[]; skips: number; snoozeLost: boolean; dueAt?: number },
    timeout: number,
  ): Due | undefined {
    const { time, bootedAt, clockError } = this.scene;
    const dues = this.pending.splice(0);
    const wanted = dues.filter(({ waved }) => !waved);
    const recent = wanted.findLast((due) => (due.jump ? time - due.time <= 3 * HOUR : time - due.time < timeout));
    const gone = wanted.find((due) => due !== recent || (!due.jump && due.time < bootedAt));
    // An outage is one miss for an alarm, and its snooze may have been that one.
    const lost = made.snoozeLost && !recent ? undefined : gone;
    const reason = lost?.jump ? 'clock' : lost && lost.time < bootedAt ? 'off' : 'blocked';

    hold(made.rings <= (recent ? 1 : 0), RINGS_ONLY_WHEN_DUE, 'an alarm rang that was not due');
    hold(made.misses.length <= (lost ? 1 : 0), RINGS_ON_TIME, 'a miss that no rule allows');
    hold(
      made.misses.every((given) => given === reason),
      RINGS_ON_TIME,
      `a miss for a reason other than ${reason}`,
    );
    hold(made.skips <= dues.length - wanted.length, RINGS_ON_TIME, 'a skip that nobody asked for');
    // A clock that was set back and is put right passes mornings that never were.
    const sure = !dues.some(({ jump }) => jump === 'again');
    hold(made.rings > 0 || !recent || !sure, RINGS_ON_TIME, 'a due alarm did not ring');
    hold(made.misses.length > 0 || !lost || !sure, RINGS_ON_TIME, 'a miss went unrecorded');
    hold(made.skips > 0 || !dues[0]?.waved || !sure, RINGS_ON_TIME, 'a skip went unrecorded');

    // A one-time alarm has one morning, however many of its times the jump passed.
    const repeats = this.alarm.days.length > 0;
    const dealt = (due: Due) => (repeats ? made.dueAt !== undefined : due.time + clockError === made.dueAt);
    for (const due of dues.filter((due) => due.jump && dealt(due))) {
      this.jumped.push(due);
      this.spend(due);
    }
    // A morning that was only missed may ring if the clock is set back before it.
    for (const due of wanted) this.done.delete(due.local);
    if (recent && made.rings > 0) this.done.set(recent.local, { until: time + 3 * HOUR, rang: true });
    for (const [local, { until }] of this.done) if (until < time) this.done.delete(local);
    if (!this.alarm.held) this.lookAhead(time);
    return recent;
  }

  private isWaved(local: number) {
    return local === this.skip || local < (this.alarm.pausedUntil ?? -Infinity) * DAY;
  }

  private isDone(local: number, time: number) {
    return time < (this.done.get(local)?.until ?? -Infinity);
  }

  /** The alarm's local times, from the day before one local time up to another. */
  private *locals(from: number, to: number) {
    const { hour, minute, days, date, pausedUntil } = this.alarm;
    for (let day = date ?? Math.max(Math.floor(from / DAY) - 1, pausedUntil ?? 0); day <= (date ?? day); day++) {
      const local = day * DAY + hour * HOUR + minute * MINUTE;
      if (local > to) return;
      if (days.length === 0 || days.includes((day + 4) % 7)) yield local;
    }
  }

  private lookAhead(after: number) {
    this.next = null;
    for (const local of this.on ? this.locals(localNow(this.scene) - (this.scene.time - after), Infinity) : []) {
      const time = timesShowing(local, this.scene).find((time) => time > after && !this.isDone(local, time));
      if (time !== undefined) return void (this.next = { local, time });
    }
    // With no ring to come, an alarm switches itself off.
    this.on = false;
  }
}
