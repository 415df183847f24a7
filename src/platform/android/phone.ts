import type { AppRequest, Fix, Phone, PhoneState } from '@/store/ports';

import { listen, type AlarmHost, type Grant, type Page } from './bridge';

const PAGES: Record<Exclude<Fix, 'unlock'>, Page> = {
  exactAlarms: 'exactAlarms',
  doNotDisturb: 'doNotDisturb',
  background: 'app',
  battery: 'battery',
  notifications: 'notifications',
  fullScreen: 'fullScreen',
  nfc: 'nfc',
  sound: 'app',
};

/** Where a prompt can do in one tap what the page does in several. */
const PROMPTS: Partial<Record<Fix, Grant>> = { notifications: 'notifications', sound: 'music' };

export function androidPhone(native: AlarmHost): { phone: Phone; askFor(grant: Grant): Promise<void> } {
  const listeners = new Set<(state: PhoneState) => void>();
  const state = (): PhoneState => ({
    ...native.conditions(),
    musicAccess: native.grant('music'),
    soundNeedsTap: false,
    lacks: [],
  });

  function changed(): void {
    const now = state();
    listeners.forEach((listener) => listener(now));
  }

  /** The answer can come before the Activity is back in front, and the caller reads the state straight away. */
  async function askFor(grant: Grant): Promise<void> {
    if (native.grant(grant) === 'granted') return;
    await native.askFor(grant);
    changed();
  }

  function fix(what: Fix): Promise<void> {
    if (what === 'unlock') return native.unlock();
    const grant = PROMPTS[what];
    return grant && native.grant(grant) === 'unasked' ? askFor(grant) : native.openPage(PAGES[what]);
  }

  listen(native, 'onPhoneChanged', changed);
  const phone: Phone = {
    state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    fix: (what) => void fix(what),
    askForNotifications() {
      if (native.grant('notifications') === 'unasked') void askFor('notifications');
    },
    onRequest(listener) {
      const deliver = (): void => {
        for (let text = native.takeRequest(); text; text = native.takeRequest()) {
          listener(JSON.parse(text) as AppRequest);
        }
      };
      const stop = listen(native, 'onRequest', deliver);
      deliver();
      return stop;
    },
  };
  return { phone, askFor };
}
