import { clockOf, type Instant } from '@/engine/time';
import { dateAt, type IsoDate } from '@/store/dates';
import { useAppSelector, usePlatform } from '@/store/hooks';
import { clockFace, type ClockTime } from '@/ui/clockFace';

export interface When {
  today: IsoDate;
  hour24: boolean;
  dateOf(instant: Instant): IsoDate;
  clockAt(instant: Instant): ClockTime;
  timeOf(instant: Instant): string;
}

/** Instants as the phone's calendar and clock show them. It renders its caller again at midnight, not each minute. */
export function useWhen(): When {
  const { offsetAt } = usePlatform().clock;
  const today = useAppSelector((state) => dateAt(state.session.now, offsetAt));
  const hour24 = useAppSelector((state) => state.phone.hour24);
  const clockAt = (instant: Instant): ClockTime => clockOf(instant + offsetAt(instant));
  return {
    today,
    hour24,
    clockAt,
    dateOf: (instant) => dateAt(instant, offsetAt),
    timeOf: (instant) => clockFace(clockAt(instant), hour24).text,
  };
}
