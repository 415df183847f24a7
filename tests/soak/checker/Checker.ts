import { Calendar } from './Calendar';
import { Morning } from './Morning';
import {
  COUNTS_TRULY,
  ENDS_CLEANLY,
  hold,
  HOUR,
  MINUTE,
  NEEDS_ITS_TAG,
  RINGS_ON_TIME,
  RINGS_ONLY_WHEN_DUE,
  routeOf,
  type Scene,
} from './rules';

/** Follows one phone, and throws at the first thing that the rules of ringing do not allow. */
export class Checker {
  readonly calendars = new Map<string, Calendar>();
  readonly mornings = new Map<string, Morning>();
  readonly counts = { dismissed: 0, snoozed: 0, missed: 0, skipped: 0, deleted: 0 };
  /** How many times an alarm fell due and the engine was held to account for it. */
  fellDue = 0;
  /** Nothing is late before this time: the phone is off, stopped or dozing, or its process has just died. */
  excusedUntil = 0;
  plan;
  private readonly volumes: Record<string, number[]>;
  private readonly plans = new Map<string, unknown>();
  private readonly announced = new Set<string>();
  private testRinging = false;
  private furthest = 0;
  private seq = 0;
  private seenAt = 0;

  constructor(private readonly scene: Scene) {
    this.volumes = Object.fromEntries(Object.entries(scene.volumes).map(([channel, step]) => [channel, [step]]));
  }

  /** Time has passed, and all the while the phone's output was this. */
  pass(output: { sounding: boolean; vibrating: boolean; awake: boolean }) {
    const { time } = this.scene;
    if (time === this.seenAt) return;
    this.seenAt = time;
    const calm = time > this.excusedUntil;
    for (const calendar of this.calendars.values()) {
      calendar.pass();
      hold(!calm || calendar.pending.every((due) => due.waved || due.time === time), RINGS_ON_TIME, 'an alarm is late');
    }

    let ringing = false;
    let queued = false;
    for (const morning of this.mornings.values()) {
      if (morning.held) continue;
      const rings = morning.phase === 'ringing';
      ringing ||= rings;
      queued ||= morning.phase === 'queued';
      const latest = Math.max(morning.latest, this.excusedUntil + (rings ? morning.timeout : 0));
      hold(time <= latest, rings ? ENDS_CLEANLY : RINGS_ON_TIME, `${morning.phase} has gone on too long`);
    }
    hold(ringing || !queued, RINGS_ON_TIME, 'the queue is waiting for nothing');
    if (ringing) return hold(!calm || (output.sounding && output.awake), RINGS_ON_TIME, 'a ring is silent');
    if (this.testRinging) return;
    hold(!output.sounding && !output.vibrating && !output.awake, ENDS_CLEANLY, 'a ring outlasted its morning');
    for (const channel in calm ? this.volumes : {}) {
      const step = this.scene.volumes[channel];
      hold(this.volumes[channel].includes(step), ENDS_CLEANLY, `the ${channel} volume was not put back`);
      if (this.volumes[channel].length > 1) this.volumes[channel] = [step];
    }
  }

  /** In mid-ring, the user's change stands or gives way to the old volume, depending on the channel. */
  volumeSet(channel: string, step: number) {
    const ringing = this.testRinging || [...this.mornings.values()].some(({ phase }) => phase === 'ringing');
    this.volumes[channel] = ringing || this.scene.time <= this.excusedUntil ? [...this.volumes[channel], step] : [step];
  }

  callStarted() {
    for (const morning of this.mornings.values()) morning.allowForCall();
  }

  /** The clock or the zone has just been set. It showed `from` before. */
  jumped(from: number) {
    this.furthest = Math.max(this.furthest, from);
    for (const calendar of this.calendars.values()) calendar.jump(from, this.furthest);
  }

  offered(plan) {
    this.plans.set(plan.stamp, plan);
  }

  /** The engine has taken a step, and `state` is what it saved. */
  stepped(event, state) {
    const facts = state.journal.entries.filter(({ seq, morning }) => seq > this.seq && morning);
    this.seq = state.journal.last;
    const claims = state.occurrences.filter(({ test }) => !test);
    const testLapsed = this.testRinging;
    this.testRinging = state.occurrences.some(({ test, phase }) => test && phase === 'ringing');
    const plan = this.plans.get(state.planStamp) ?? this.plan;
    const planned = (id) => plan.alarms.find((alarm) => alarm.id === id);

    for (const [id, calendar] of this.calendars) {
      if (calendar.alarm.held && planned(id)?.held === false) {
        calendar.alarm = { ...calendar.alarm, held: false };
        calendar.pass();
      }
      this.settle(calendar, claims, facts, event);
    }
    for (const { morning } of claims) hold(this.mornings.has(morning.id), RINGS_ONLY_WHEN_DUE, 'a stray ring');

    const { time } = this.scene;
    const ranOut = [...this.mornings.values()].some(({ phase, earliest }) => phase === 'ringing' && earliest <= time);
    const ringLapsed = (ranOut || testLapsed) && time <= this.excusedUntil;
    for (const [id, morning] of this.mornings) {
      const now = planned(morning.alarm.id);
      const moved = now?.hour !== morning.alarm.hour || now?.minute !== morning.alarm.minute;
      const causes = { event, edited: plan !== this.plan && (moved || !now.enabled), swiped: now?.held, ringLapsed };
      const claim = claims.find((claim) => claim.morning.id === id);
      morning.follow(
        claim,
        facts.filter((fact) => fact.morning.id === id && !fact.judged),
        causes,
      );
      if (!claim) this.mornings.delete(id);
    }
    for (const { kind, was, morning } of facts) {
      if (kind in this.counts) this.counts[kind] += 1;
      if (kind === 'retracted') this.counts[was] -= 1;
      if (kind === 'missed') this.announced.add(`missed:${morning.alarmId}`);
    }

    const calendar = this.calendars.get(event.alarmId);
    if (calendar && event.type === 'unskip') calendar.skip = null;
    if (event.type === 'skip' && calendar?.next?.time === event.at - this.scene.clockError) {
      calendar.skip = calendar.next.local;
    }
    if (plan !== this.plan) this.adopt(plan);
  }

  /** Once all is quiet: the app's counters, its record of mornings and the notifications, against what happened. */
  audit(stats, recorded: Record<string, number>, alerts: { id: string }[]) {
    hold(this.mornings.size === 0, ENDS_CLEANLY, 'a morning never ended');
    for (const [kind, count] of Object.entries(this.counts)) {
      const counted = kind === 'skipped' || kind === 'deleted' ? count : stats[kind];
      hold(counted === count, COUNTS_TRULY, `${kind} is counted as ${counted}, and happened ${count} times`);
      hold((recorded[kind] ?? 0) === count, COUNTS_TRULY, `the record of mornings is wrong about ${kind}`);
    }
    hold(stats.created - stats.deleted === this.calendars.size, COUNTS_TRULY, 'created or deleted is wrong');
    for (const id of this.announced)
      hold(
        alerts.some((alert) => alert.id === id),
        RINGS_ON_TIME,
        'an unannounced miss',
      );
  }

  private settle(calendar: Calendar, claims, facts, event) {
    const { alarm } = calendar;
    const isNew = ({ morning, kind }) =>
      morning.alarmId === alarm.id && !this.mornings.has(morning.id) && kind !== 'retracted';
    const fresh = facts.filter(isNew);
    const early = fresh.find(({ how }) => how === 'early');
    // A morning can begin and be ended by the sleeper in one step.
    const begun =
      claims.find(isNew) ??
      fresh.find(({ kind, how }) => kind === 'rang' || kind === 'deleted' || (how && how !== 'early'));
    if (calendar.pending.length === 0 && fresh.length === 0 && !begun) return;

    const timeout = this.plan.timeoutMinutes * MINUTE;
    const misses = fresh.filter(({ kind }) => kind === 'missed');
    const skips = fresh.filter(({ kind }) => kind === 'skipped').length;
    const snoozeLost = facts.some(({ morning, reason }) => {
      return morning.alarmId === alarm.id && reason === 'off' && this.mornings.get(morning.id)?.willRingAgain();
    });
    const dueAt = (begun ?? fresh.find((fact) => fact !== early))?.morning.dueAt;
    const made = { rings: begun ? 1 : 0, misses: misses.map(({ reason }) => reason), skips, snoozeLost, dueAt };
    const due = calendar.settle(made, timeout);
    this.fellDue += new Set([...fresh, ...(begun ? [begun] : [])].map(({ morning }) => morning.id)).size;
    for (const miss of misses) miss.judged = true;
    if (begun) {
      const morning = new Morning(this.scene, alarm, routeOf(this.plan, alarm, due!.local), timeout);
      if (misses.some((miss) => miss.morning.id === begun.morning.id)) morning.outcome = 'missed';
      this.mornings.set(begun.morning.id, morning);
    }
    if (early) {
      const { next } = calendar;
      const soon = next && next.time - this.scene.time <= HOUR && this.plan.noticeBefore;
      const scanned = soon && routeOf(this.plan, alarm, next.local).some((uids) => uids.includes(event.uid));
      hold(scanned, NEEDS_ITS_TAG, 'a morning was ended early without its tag');
      calendar.spend(next!);
    }
  }

  private adopt(plan) {
    this.plan = plan;
    this.plans.delete(plan.stamp);
    for (const id of this.calendars.keys())
      if (!plan.alarms.some((alarm) => alarm.id === id)) this.calendars.delete(id);
    for (const alarm of plan.alarms) {
      if (!this.calendars.has(alarm.id)) this.calendars.set(alarm.id, new Calendar(this.scene));
      this.calendars.get(alarm.id)!.follow(alarm);
    }
  }
}
