import { addAlarm, button, expect, START, test, waitUntilArmed } from './bedside';

test('the time is spoken by a voice on the device, never by one on a server', async ({ page }) => {
  await page.addInitScript(() => {
    window.spoken = [];
    window.SpeechSynthesisUtterance = function (text) {
      this.text = text;
    };
    speechSynthesis.getVoices = () => [
      { name: 'Server', lang: 'en-US', localService: false, default: true },
      { name: 'Device', lang: 'en-GB', localService: true },
    ];
    speechSynthesis.speak = ({ voice, text }) => window.spoken.push(`${voice.name}: ${text}`);
  });
  await page.clock.install({ time: START });
  await page.goto('./');
  await addAlarm(page);
  await button(page, 'Alarm options').tap();
  await page.getByRole('switch', { name: /^Speak time/ }).tap();
  await button(page, 'Done').tap();
  await waitUntilArmed(page, /"speakSeconds":30/);

  await page.clock.fastForward('40:00');
  await expect.poll(() => page.evaluate(() => window.spoken[0])).toBe('Device: It is 7:00');
});
