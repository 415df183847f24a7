import {
  mdiAlarm,
  mdiBatteryOutline,
  mdiBellOutline,
  mdiCellphoneLock,
  mdiMinusCircleOutline,
  mdiMusicNoteOutline,
  mdiNfcVariant,
} from '@mdi/js';

import { PROBLEMS } from '@/engine/readiness';
import type { Feature, Fix, PhoneState } from '@/store/ports';

export interface Permission {
  label: string;
  icon: string;
  value: string;
  hint?: string;
  /** Whether it stands in the way of something. */
  amiss: boolean;
  /** The system page that the row leads to, if there is one. */
  fix?: Fix;
}

function systemPermissions(phone: PhoneState): Permission[] {
  const row = (
    fix: Exclude<Fix, 'unlock'>,
    label: string,
    icon: string,
    fine: boolean,
    values = ['Allowed', 'Off'],
  ) => {
    const [good = '', bad = ''] = values;
    return { fix, label, icon, value: fine ? good : bad, hint: fine ? undefined : PROBLEMS[fix], amiss: !fine };
  };
  return [
    row('exactAlarms', 'Exact timing', mdiAlarm, phone.exactAlarms),
    row('notifications', 'Notifications', mdiBellOutline, phone.notifications),
    row('fullScreen', 'Over the lock screen', mdiCellphoneLock, phone.fullScreen),
    row('background', 'Battery use', mdiBatteryOutline, phone.backgroundAllowed, ['Allowed', 'Restricted']),
    row('doNotDisturb', 'Do Not Disturb', mdiMinusCircleOutline, phone.alarmsAudible, ['Not blocking', 'Blocking']),
  ];
}

function nfcPermission({ nfc }: PhoneState): Permission {
  const row = { label: 'NFC', icon: mdiNfcVariant, amiss: nfc === 'off' };
  if (nfc === 'none') return { ...row, value: 'None', hint: 'Tags cannot be read here' };
  return nfc === 'on'
    ? { ...row, value: 'On', fix: 'nfc' }
    : { ...row, value: 'Off', hint: 'Turn on NFC to scan tags', fix: 'nfc' };
}

function musicPermission({ musicAccess }: PhoneState): Permission {
  const row = { label: 'Music', icon: mdiMusicNoteOutline, amiss: musicAccess === 'refused' };
  if (musicAccess === 'unasked') return { ...row, value: 'Not asked', hint: 'Asked for only when you choose music' };
  if (musicAccess === 'granted') return { ...row, value: 'Allowed', fix: 'sound' };
  return { ...row, value: 'Off', hint: 'The default tone plays in place of music', fix: 'sound' };
}

/** A host that cannot ring when closed is a browser, where only NFC is a matter of permission. */
export function permissionsOf(phone: PhoneState): Permission[] {
  if (phone.lacks.includes('ringsWhenClosed')) {
    const nfc = nfcPermission(phone);
    return [nfc.amiss ? nfc : { ...nfc, fix: undefined }];
  }
  return [...systemPermissions(phone), nfcPermission(phone), musicPermission(phone)];
}

export const LACK_TEXT: Record<Feature, { label: string; hint: string }> = {
  ringsWhenClosed: { label: 'Ringing when closed', hint: 'Here, keep this tab open and the device awake' },
  notifications: { label: 'Notifications', hint: 'Here, only this page tells of a snooze or a miss' },
  volumeLock: { label: 'Volume lock', hint: 'A page cannot set the device’s volume, so turn it up' },
  channels: { label: 'Output channels', hint: 'Here, every alarm plays like any other sound' },
  vibration: { label: 'Vibration', hint: 'This browser cannot vibrate' },
  speech: { label: 'Spoken time', hint: 'This browser has no offline voice' },
};
