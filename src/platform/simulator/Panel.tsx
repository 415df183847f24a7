import { useState, type ReactElement } from 'react';

import { MINUTE } from '@/engine/time';

import type { SimulatedPhone } from '../simulated/SimulatedPhone';
import { clockText } from './clockText';
import { TAG_UIDS } from './setup';
import type { Simulator } from './Simulator';

const VOLUME_KEY_STEP = 10;

function pressVolumeKey(phone: SimulatedPhone, direction: 1 | -1): void {
  const channel = phone.process?.output.playing?.channel ?? 'music';
  phone.setVolume(channel, phone.world.volumes[channel] + direction * VOLUME_KEY_STEP);
}

function restart(phone: SimulatedPhone): void {
  phone.powerOff();
  phone.powerOn();
}

function describeOutput({ process, level }: SimulatedPhone): string {
  const { playing, beeping, vibrating } = process?.output ?? {};
  const source = playing?.source.kind === 'track' ? `${playing.source.ref} (a tone stands in)` : playing?.source.tone;
  const sound = playing ? `Playing ${source} at level ${Math.round(level)}` : beeping ? 'Beeping quietly' : 'Silent';
  return vibrating ? `${sound}, vibrating` : sound;
}

/** The things that happen to a phone, as buttons. It starts folded on a window too narrow to have it beside the app. */
export function Panel({ simulator }: { simulator: Simulator }): ReactElement {
  const [startsOpen] = useState(() => innerWidth >= 760);
  const { world } = simulator.phone;
  const button = (label: string, action: (phone: SimulatedPhone) => unknown, pressed?: boolean): ReactElement => (
    <button key={label} aria-pressed={pressed} onClick={() => simulator.act(action)}>
      {label}
    </button>
  );

  return (
    <aside className="sim-panel" aria-label="Simulator">
      <details open={startsOpen}>
        <summary>Simulator · {clockText(world, { weekday: 'short', second: '2-digit' })}</summary>
        <div className="sim-controls">
          <p>{describeOutput(simulator.phone)}</p>
          <fieldset>
            <legend>Time</legend>
            <button disabled={world.armed.ring === undefined} onClick={() => simulator.jump()}>
              Jump to next alarm
            </button>
            <button onClick={() => simulator.advance(MINUTE)}>+1 min</button>
          </fieldset>
          <fieldset>
            <legend>Hold up a tag</legend>
            {Object.entries(TAG_UIDS).map(([letter, uid]) => button(`Tag ${letter}`, (phone) => phone.emitTag(uid)))}
          </fieldset>
          <fieldset>
            <legend>Keys</legend>
            {button('Volume down', (phone) => pressVolumeKey(phone, -1))}
            {button('Volume up', (phone) => pressVolumeKey(phone, 1))}
          </fieldset>
          <fieldset>
            <legend>Phone</legend>
            {world.locked ? button('Unlock', (phone) => phone.unlock()) : button('Lock', (phone) => phone.lock())}
            {button('Restart', restart)}
            {button('Kill the app', (phone) => phone.kill())}
          </fieldset>
          <fieldset>
            <legend>Conditions</legend>
            {button('NFC off', (phone) => phone.set({ nfc: world.nfc === 'off' ? 'on' : 'off' }), world.nfc === 'off')}
            {button('In a call', (phone) => phone.set({ inCall: !world.inCall }), world.inCall)}
            {button('Silent mode', (phone) => phone.set({ silentMode: !world.silentMode }), world.silentMode)}
            {button('12-hour clock', (phone) => phone.set({ hour24: !world.hour24 }), !world.hour24)}
          </fieldset>
        </div>
      </details>
    </aside>
  );
}
