/** Keeps the screen on. A browser takes the lock away from a hidden page, so it is asked for again on return. */
export class ScreenLock {
  private wanted = false;
  private held: Promise<WakeLockSentinel | undefined> | undefined;

  constructor() {
    document.addEventListener('visibilitychange', () => this.hold(this.wanted));
  }

  hold(on: boolean): void {
    this.wanted = on;
    void this.held?.then((lock) => lock?.release());
    // Refused on a hidden page and to save power. The ring goes on without it.
    this.held = on ? navigator.wakeLock?.request('screen').catch(() => undefined) : undefined;
  }
}
