import { utc } from '@date-fns/utc';
import { add, type Duration } from 'date-fns';

export const START_TIME = '2027-01-15T12:00:00.000Z';

/** A clock that moves only when a test moves it. */
export class TestClock {
  private now = new Date(START_TIME);

  readonly getNow = (): Date => this.now;

  setTime(isoTime: string): void {
    this.now = new Date(isoTime);
  }

  advanceTime(duration: Duration): void {
    this.now = new Date(add(this.now, duration, { in: utc }).getTime());
  }
}
