import { writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { RATE } from './synth';
import { TONES } from './tones';

for (const [id, compose] of Object.entries(TONES)) {
  const wave = new WaveFile();
  wave.fromScratch(1, RATE, '16', compose());
  const file = `assets/tones/tone_${id}.wav`;
  writeFileSync(file, wave.toBuffer());
  console.log(file);
}
