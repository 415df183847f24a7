import { test as base, expect, type Page } from '@playwright/test';

import type { SimulatedPhone } from '@/platform/simulated/SimulatedPhone';
import type { Conditions, Output, World } from '@/platform/simulated/world';
import type { Seed } from '@/platform/simulator/seed';
import { TAG_UIDS } from '@/platform/simulator/setup';
import type { RootState } from '@/store/state';

export { expectAccessible, swipe } from '../gestures';
export { expect };

/** A Monday. */
export const START = '2027-01-11T06:00:00+01:00';

export interface Opening extends Seed {
  start?: string;
  /** By default: Berlin, 24 hours, weeks from Monday, NFC on, everything allowed, and no music. */
  conditions?: Partial<Conditions>;
  /** Time stands still between calls of `advance`, unless this is set. */
  clockRuns?: boolean;
  panel?: boolean;
}

/** The simulated phone in a page. Each call resolves once the app has written and armed all that follows from it. */
export class Phone {
  private start = START;

  constructor(readonly page: Page) {}

  async open({ start = START, conditions, clockRuns, panel, ...seed }: Opening = {}) {
    this.start = start;
    const query = new URLSearchParams({
      start,
      clock: clockRuns ? 'running' : 'manual',
      panel: panel ? 'shown' : 'hidden',
    });
    const { files = {}, ...rest } = conditions ?? {};
    const usual = { zone: 'Europe/Berlin', hour24: true, firstDayOfWeek: 1, musicAccess: 'granted' };
    for (const [name, value] of Object.entries({ ...usual, ...rest })) query.set(name, String(value));
    await this.page.goto(`./?${query}`);
    await this.page.waitForFunction(() => window.simulator);
    // A long list of files would not fit in an address.
    await this.set({ files });
    if (Object.keys(seed).length > 0) await this.seed(seed);
  }

  /** To the phone this is a killed process, after which the user opens the app. */
  async reload() {
    await this.advance(0);
    await this.page.reload();
    await this.page.waitForFunction(() => window.simulator);
  }

  seed(seed: Seed) {
    return this.page.evaluate((json) => window.simulator.seed(JSON.parse(json)), JSON.stringify(seed));
  }

  advance(ms: number) {
    return this.page.evaluate((span) => window.simulator.advance(span), ms);
  }

  /** To an ISO instant, or to "07:00" or "07:00:30" on the date and at the offset of the start. */
  advanceTo(time: string) {
    const instant = Date.parse(time.includes('T') ? time : this.start.replace(/T[\d:.]+/, `T${time}`));
    return this.page.evaluate((until) => window.simulator.advanceTo(until), instant);
  }

  /** To the next ring, end of a snooze or stay-up check. */
  jump() {
    return this.page.evaluate(() => window.simulator.jump());
  }

  /** Calls any method of the simulated phone: `do('lock')`, `do('setVolume', 'alarm', 10)`, `do('kill')`. */
  do(method: keyof SimulatedPhone, ...args: unknown[]) {
    return this.page.evaluate(
      async ([name, json]) => {
        await window.simulator.advance(0);
        await window.simulator.act((phone) => void phone[name](...JSON.parse(json)));
      },
      [method, JSON.stringify(args)],
    );
  }

  /** Holds up tag "A", "B" or "C", or one with the given UID. */
  emitTag(tag: string) {
    return this.do('emitTag', TAG_UIDS[tag] ?? tag);
  }

  set(conditions: Partial<Conditions>) {
    return this.do('set', conditions);
  }

  /** Makes every write to the database fail for this reason, until it is null. */
  failWrites(reason: string | null) {
    return this.page.evaluate((fault) => void (window.simulator.storage.writeFault = fault), reason);
  }

  /** What the phone is doing now. `level` is what the sleeper hears, from 0 to 100. */
  async output(): Promise<Partial<Output> & { level: number; previewing: unknown }> {
    await this.advance(0);
    return this.page.evaluate(() => {
      const { phone, loudspeaker } = window.simulator;
      return { ...phone.process?.output, level: phone.level, previewing: loudspeaker.previewing };
    });
  }

  /** Volumes, armed alarms, notifications, what was spoken and which files were saved. */
  async world(): Promise<World> {
    await this.advance(0);
    return this.page.evaluate(() => window.simulator.phone.world);
  }

  async state(): Promise<RootState> {
    await this.advance(0);
    return this.page.evaluate(() => window.simulator.running.store.getState());
  }
}

/** Any uncaught error in the page fails the test. */
export const test = base.extend<{ phone: Phone }>({
  phone: async ({ page }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    await use(new Phone(page));
    expect(errors).toEqual([]);
  },
});
