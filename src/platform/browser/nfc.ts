import type { PhoneState, Stop, TagReader } from '@/store/ports';

/** Web NFC, which only Chrome on Android has. */
declare const NDEFReader: new () => {
  onreading: (event: { serialNumber: string }) => void;
  scan(options: { signal: AbortSignal }): Promise<void>;
};

/** Reads tags while the engine or a screen wants them. */
export class Nfc implements TagReader {
  /** A page learns that NFC is off, or not allowed, only when a scan is refused. */
  state: PhoneState['nfc'] = typeof NDEFReader === 'undefined' ? 'none' : 'on';
  private captor: ((uid: string) => void) | null = null;
  private engineListens = false;
  private scanning: AbortController | null = null;

  constructor(
    private readonly toEngine: (uid: string) => void,
    private readonly onChange: () => void,
  ) {
    // A refused scan is tried again at a tap, which the permission prompt needs, and on return from the settings.
    for (const type of ['click', 'visibilitychange']) addEventListener(type, () => this.follow(), { capture: true });
  }

  capture(listener: (uid: string) => void): Stop {
    this.captor = listener;
    this.follow();
    return () => {
      if (this.captor === listener) this.captor = null;
      this.follow();
    };
  }

  listenForEngine(on: boolean): void {
    this.engineListens = on;
    this.follow();
  }

  /** Tries the reader, even if nobody wants a tag yet. */
  async start(): Promise<void> {
    if (this.scanning || this.state === 'none') return;
    const { signal } = (this.scanning = new AbortController());
    try {
      const reader = new NDEFReader();
      reader.onreading = ({ serialNumber }) => signal.aborted || (this.captor ?? this.toEngine)(serialNumber);
      await reader.scan({ signal });
      this.become('on');
    } catch {
      if (signal.aborted) return;
      this.scanning = null;
      this.become('off');
    }
  }

  private follow(): void {
    if (this.captor || this.engineListens) return void this.start();
    this.scanning?.abort();
    this.scanning = null;
  }

  private become(state: PhoneState['nfc']): void {
    if (state === this.state) return;
    this.state = state;
    this.onChange();
  }
}
