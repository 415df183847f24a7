import type { Instant } from '@/engine/time';

import { readLocale } from '../browser/locale';
import { USUAL_CONDITIONS, type Conditions } from '../simulated/world';

/** The three tags on the panel. */
export const TAG_UIDS = { A: '04A1B2C3D4E5F6', B: '04B0B1B2B3B4B5', C: '04C0C1C2C3C4C5' } as const;

const SAMPLE_MUSIC: Conditions['files'] = {
  'Music/Morning/First Light.mp3': 'ok',
  'Music/Morning/Open Window.mp3': 'ok',
  'Music/Loud/Brass Band.mp3': 'ok',
  'Download/Cut Short.mp3': 'corrupt',
};

export interface Setup {
  time: Instant;
  /** Time passes only through `advance`. */
  manualClock: boolean;
  showsPanel: boolean;
  conditions: Partial<Conditions>;
}

/**
 * Reads a query such as `?start=2027-01-11T05:00Z&clock=manual&panel=hidden&zone=Asia/Tokyo&hour24=false`.
 * Any of the phone's conditions can be named: text as it is, the rest as JSON.
 */
export function readSetup(search: string): Setup {
  const { start, clock, panel, ...named } = Object.fromEntries(new URLSearchParams(search));
  const time = start === undefined ? Date.now() : Date.parse(start);
  if (Number.isNaN(time)) throw new Error(`start must be an instant such as 2027-01-11T05:00Z, not "${start}".`);

  const conditions: Partial<Conditions> = { ...readLocale(), files: SAMPLE_MUSIC, musicAccess: 'unasked' };
  for (const [name, text] of Object.entries(named)) {
    if (!Object.hasOwn(USUAL_CONDITIONS, name)) throw new Error(`The simulated phone has no setting "${name}".`);
    const isText = typeof USUAL_CONDITIONS[name as keyof Conditions] === 'string';
    Object.assign(conditions, { [name]: isText ? text : JSON.parse(text) });
  }
  return { time, manualClock: clock === 'manual', showsPanel: panel !== 'hidden', conditions };
}
