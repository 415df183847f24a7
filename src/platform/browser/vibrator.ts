import type { Feedback } from '@/engine/effects';
import { SECOND } from '@/engine/time';
import type { Stop } from '@/store/ports';

import type { Timers } from './timers';

const BUZZES: Record<Feedback['kind'], number[]> = {
  wrongTag: [90, 70, 90, 70, 90],
  nextTag: [60],
  accepted: [200],
};

/** Desktop browsers have the call too, with no motor behind it. */
export const canVibrate = (): boolean => 'vibrate' in navigator && navigator.maxTouchPoints > 0;

export class Vibrator {
  private stopPulsing: Stop | null = null;

  constructor(private readonly timers: Timers) {}

  /** 1 s on, 1 s off. A browser cannot repeat a pattern. */
  pulse(on: boolean): void {
    this.stopPulsing?.();
    this.stopPulsing = on ? this.timers.after(2 * SECOND, () => this.pulse(true)) : null;
    navigator.vibrate?.(on ? SECOND : 0);
  }

  buzz(kind: Feedback['kind']): void {
    navigator.vibrate?.(BUZZES[kind]);
  }
}
