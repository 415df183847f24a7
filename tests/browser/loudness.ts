import { expect, type Page } from '@playwright/test';

/** Call it before the page opens. It taps whatever the page connects to the audio output. */
export async function listenTo(page: Page) {
  await page.addInitScript(() => {
    const analysers = [];
    const connect = AudioNode.prototype.connect;
    AudioNode.prototype.connect = function (target, ...rest) {
      if (target instanceof AudioDestinationNode) {
        analysers.push(connect.call(this, new AnalyserNode(this.context, { fftSize: 32768 })));
      }
      return connect.call(this, target, ...rest);
    };
    window.peakAtOutput = () => {
      const samples = new Float32Array(32768);
      return analysers.reduce((peak, analyser) => {
        analyser.getFloatTimeDomainData(samples);
        return samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), peak);
      }, 0);
    };
  });
  /** The greatest amplitude, from 0 to 1, in the last 0.7 s. */
  const peak = () => page.evaluate(() => window.peakAtOutput());
  return {
    peak,
    expectSound: () => expect.poll(peak).toBeGreaterThan(0.3),
    expectSilence: () => expect.poll(peak).toBe(0),
  };
}
