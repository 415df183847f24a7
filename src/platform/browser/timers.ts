import type { Instant } from '@/engine/time';
import type { Stop } from '@/store/ports';

/** A timer stands still while the computer sleeps, so a long wait looks at the clock this often. */
const LONGEST_NAP = 1000;

const WORKER =
  'let timer; onmessage = ({ data }) => { clearTimeout(timer); timer = setTimeout(postMessage, data, 0); };';

interface Timer {
  remaining: () => number;
  run: () => void;
}

/**
 * Timers that keep time in a background tab. Browsers slow a hidden page's timers to one a minute, but not a worker's,
 * so the page and a worker both wait, and whichever wakes first runs what is due.
 */
export class Timers {
  private readonly pending = new Set<Timer>();
  private readonly worker = new Worker(URL.createObjectURL(new Blob([WORKER], { type: 'text/javascript' })));
  private nap: ReturnType<typeof setTimeout> | undefined;

  constructor() {
    this.worker.onmessage = () => this.runDue();
  }

  /** Waits for the wall clock to reach an instant. */
  at(instant: Instant, run: () => void): Stop {
    return this.add({ remaining: () => instant - Date.now(), run });
  }

  /** Waits for a span of time. Only the wall clock counts sleep, and only the other one cannot be set back. */
  after(ms: number, run: () => void): Stop {
    const [wall, steady] = [Date.now() + ms, performance.now() + ms];
    return this.add({ remaining: () => Math.min(wall - Date.now(), steady - performance.now()), run });
  }

  private add(timer: Timer): Stop {
    this.pending.add(timer);
    this.wait();
    return () => void this.pending.delete(timer);
  }

  private runDue(): void {
    try {
      for (const timer of [...this.pending].sort((a, b) => a.remaining() - b.remaining())) {
        if (timer.remaining() <= 0 && this.pending.delete(timer)) timer.run();
      }
    } finally {
      this.wait();
    }
  }

  private wait(): void {
    clearTimeout(this.nap);
    if (this.pending.size === 0) return;
    const soonest = Math.min(LONGEST_NAP, ...[...this.pending].map((timer) => timer.remaining()));
    const delay = Math.max(0, Math.ceil(soonest));
    this.nap = setTimeout(() => this.runDue(), delay);
    this.worker.postMessage(delay);
  }
}
