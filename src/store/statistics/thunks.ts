import { readMornings, type MorningQuery } from '../database/mornings';
import type { Morning } from '../model';
import type { Thunk } from '../state';
import { statsReset } from './slice';

/** Clears the counters and the record of mornings. */
export function resetStatistics(): Thunk {
  return (dispatch, _, { platform }) => void dispatch(statsReset(platform.clock.now()));
}

/**
 * Mornings, newest first. Two years of them stay in the database until a screen asks; ask again whenever
 * `session.morningsVersion` changes.
 */
export function loadMornings(query: MorningQuery = {}): Thunk<Promise<Morning[]>> {
  return async (_, __, { database, synced }) => {
    await synced();
    return readMornings(await database(), query);
  };
}
