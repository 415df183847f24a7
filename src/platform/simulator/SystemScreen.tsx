import type { ReactElement } from 'react';

import { clockText } from './clockText';
import type { Simulator } from './Simulator';

/** What the phone shows when the app is not in front: its lock screen or home screen, with the notifications. */
export function SystemScreen({ simulator }: { simulator: Simulator }): ReactElement {
  const { world } = simulator.phone;
  const unlock = (): Promise<void> =>
    simulator.act((phone) => {
      phone.unlock();
      phone.open();
    });

  if (world.power === 'off') {
    return (
      <section className="sim-system" aria-label="Simulated phone">
        <p>The phone is off.</p>
        <button onClick={() => simulator.act((phone) => phone.powerOn())}>Switch on</button>
      </section>
    );
  }
  return (
    <section className="sim-system" aria-label={world.locked ? 'Lock screen' : 'Home screen'}>
      <h1>{clockText(world)}</h1>
      {world.power === 'beforeFirstUnlock' && <p>Just restarted. Alarms ring even before the first unlock.</p>}
      {world.notices.map(({ id, title, text, actions }) => (
        <article key={id} className="sim-notice">
          <b>{title}</b>
          <p>{text}</p>
          <div>
            {actions.map(({ label, event }) => (
              <button key={label} onClick={() => simulator.act((phone) => phone.press(event))}>
                {label}
              </button>
            ))}
          </div>
        </article>
      ))}
      {world.alerts.slice(-2).map(({ title, text }, index) => (
        <article key={index} className="sim-notice">
          <b>{title}</b>
          <p>{text}</p>
        </article>
      ))}
      <button onClick={unlock}>{world.locked ? 'Unlock the phone' : 'Open the app'}</button>
    </section>
  );
}
