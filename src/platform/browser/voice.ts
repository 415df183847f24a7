/** Speaks with an English voice that runs on the device. Other voices send the text to a server, so none is used. */
export class Voice {
  /** Absent in some embedded browsers. */
  private readonly synthesis: SpeechSynthesis | undefined = globalThis.speechSynthesis;

  constructor(onVoicesLoaded: () => void = () => {}) {
    if (this.synthesis) this.synthesis.onvoiceschanged = onVoicesLoaded;
    // The first call only starts loading the list.
    this.choose();
  }

  isAvailable(): boolean {
    return this.choose() !== undefined;
  }

  /** Resolves when the voice has ended or failed, and at once where there is none. `level` is from 0 to 1. */
  speak(text: string, level: number): Promise<void> {
    const voice = this.choose();
    return new Promise((resolve) => {
      if (!voice) return resolve();
      const utterance = Object.assign(new SpeechSynthesisUtterance(text), { voice, lang: voice.lang, volume: level });
      utterance.onend = utterance.onerror = () => resolve();
      this.synthesis?.speak(utterance);
    });
  }

  stop(): void {
    this.synthesis?.cancel();
  }

  private choose(): SpeechSynthesisVoice | undefined {
    const usable = this.synthesis
      ?.getVoices()
      .filter(({ localService, lang }) => localService && /^en([-_]|$)/.test(lang));
    return usable?.find((voice) => voice.default) ?? usable?.[0];
  }
}
