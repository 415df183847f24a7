import { memo, useSyncExternalStore, type ComponentType, type ReactElement } from 'react';

import type { AppStore } from '@/store/createStore';

import { Panel } from './Panel';
import type { Simulator } from './Simulator';
import { STYLES } from './styles';
import { SystemScreen } from './SystemScreen';

interface Props {
  simulator: Simulator;
  App: ComponentType<{ store: AppStore }>;
}

/** The frame redraws at every beat of the clock, and the app must not. */
const Hosted = memo(function Hosted({ App, store }: Pick<Props, 'App'> & { store: AppStore }) {
  return <App store={store} />;
});

/** The simulated phone's screen, and the panel. Of the app, only a ring or a stay-up check shows over the lock screen. */
export function Frame({ simulator, App }: Props): ReactElement {
  useSyncExternalStore(simulator.subscribe, () => simulator.version);
  const { running, phone, setup } = simulator;
  const fillsScreen = phone.world.notices.some(({ kind }) => kind === 'ringing' || kind === 'check');
  const appInFront = running !== null && (!phone.world.locked || fillsScreen);

  return (
    <div className="sim">
      <style>{STYLES}</style>
      {setup.showsPanel && <Panel simulator={simulator} />}
      <div className="sim-screen">
        <div className="sim-app" inert={!appInFront}>
          {running && <Hosted key={running.life} App={App} store={running.store} />}
        </div>
        {!appInFront && <SystemScreen simulator={simulator} />}
      </div>
    </div>
  );
}
