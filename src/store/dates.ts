import { DAY, dayOf, type Day, type Instant, type OffsetAt } from '@/engine/time';

/** A calendar date with no zone, as 2027-03-07. Such dates sort as text. */
export type IsoDate = string;

export function toDay(date: IsoDate): Day {
  return Date.parse(`${date}T00:00:00Z`) / DAY;
}

export function toIsoDate(day: Day): IsoDate {
  return new Date(day * DAY).toISOString().slice(0, 10);
}

export function dateAt(instant: Instant, offsetAt: OffsetAt): IsoDate {
  return toIsoDate(dayOf(instant + offsetAt(instant)));
}
