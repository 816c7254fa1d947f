import { atLocal, msOf, toInstant } from '@debei/core/time';

/** `at('2027-06-01 12:00')`: an instant on Saarland's clock. */
export const at = (local: string) => atLocal(...(local.split(' ') as [string, string]));

/** Every test starts on this Tuesday unless it says otherwise, so the real date never matters. */
export const START = at('2027-06-01 12:00');

export class TestClock {
  private base = 0;
  private setAt = 0;

  /** A clock that does not run moves only by `set` and `advance`. */
  constructor(
    now = START,
    private readonly runs = false,
  ) {
    this.set(now);
  }

  now() {
    return toInstant(this.base + (this.runs ? performance.now() - this.setAt : 0));
  }

  set(now: string) {
    this.base = msOf(now);
    this.setAt = performance.now();
  }

  advance(ms: number) {
    this.base += ms;
  }
}
