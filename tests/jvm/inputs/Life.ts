import type { EngineEvent, Readings } from '@/engine/events';
import { openSession, type Reaction, type Session } from '@/engine/session';
import type { Instant } from '@/engine/time';

/**
 * One life of a process in Node, for ReplayTest.kt. It notes every zone offset that the engine asks for, because the
 * JVM's zone data may be of another age than Node's.
 */
export class Life {
  private readonly steps: object[] = [];
  private readonly offsets: Record<string, Record<Instant, number>> = {};
  private readonly session: Session;
  private zone = '';

  constructor(
    private readonly name: string,
    private readonly disk: { plan?: string; state?: string },
    offsetIn: (zone: string, instant: Instant) => number,
  ) {
    this.session = openSession(disk.plan ?? null, disk.state ?? null, (instant) => {
      return ((this.offsets[this.zone] ??= {})[instant] = offsetIn(this.zone, instant));
    });
  }

  handle(event: EngineEvent, readings: Readings): Reaction {
    this.zone = readings.zone;
    const reaction = this.session.handle(event, readings);
    const { plan, state, effects, statusChanged } = reaction;
    const status = statusChanged || event.type === 'woke' ? this.session.status() : undefined;
    this.steps.push({ event, readings, plan, state, effects, status });
    return reaction;
  }

  toJSON() {
    const { name, disk, offsets, steps } = this;
    return { name, ...disk, offsets, steps };
  }
}
