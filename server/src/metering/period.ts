import { utc } from '@date-fns/utc';
import { addMonths, differenceInCalendarMonths } from 'date-fns';

export interface Period {
  periodStart: Date;
  periodEnd: Date;
}

function addUtcMonths(date: Date, monthCount: number): Date {
  return new Date(addMonths(date, monthCount, { in: utc }).getTime());
}

/**
 * Returns the one-month period that contains `now`. Both ends are computed from `anchor`, so a
 * short month does not shift later periods (31 Jan, 28 Feb, 31 Mar).
 */
export function getPeriod(anchor: Date, now: Date): Period {
  const monthCount = differenceInCalendarMonths(now, anchor, { in: utc });
  const periodIndex = addUtcMonths(anchor, monthCount) <= now ? monthCount : monthCount - 1;
  return {
    periodStart: addUtcMonths(anchor, periodIndex),
    periodEnd: addUtcMonths(anchor, periodIndex + 1),
  };
}
