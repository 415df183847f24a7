import type { ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction, EntityState } from '@reduxjs/toolkit';

import type { Status } from '@/engine/status';

import type { Folded } from './actions';
import type { Alarm, NfcTag, Settings, Stats } from './model';
import type { Database, PhoneState, Platform } from './ports';
import type { Session } from './session';

export interface Message {
  text: string;
  tone: 'plain' | 'warning';
}

export interface RootState {
  alarms: EntityState<Alarm, string> & { pendingIds: string[] };
  tags: EntityState<NfcTag, string>;
  settings: Settings;
  stats: Stats;
  folded: Folded;
  /** Null until the engine has first answered. */
  status: Status | null;
  phone: PhoneState;
  session: Session;
  messages: { latest: Message | null; serial: number; feedbackSerial: number };
}

export interface Services {
  platform: Platform;
  database(): Promise<Database>;
  /** Resolves once every change so far is written and armed, or with false once that has failed. */
  synced(): Promise<boolean>;
}

export type Thunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type Dispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type StartListening = TypedStartListening<RootState, Dispatch, Services>;
