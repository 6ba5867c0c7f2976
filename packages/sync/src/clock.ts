/** A device clock that is further than this from the server's is reported to the user. */
export const CLOCK_TOLERANCE_MS = 5 * 60_000;

/**
 * A hybrid logical clock, in milliseconds of server time. It follows the device's clock corrected by its last known
 * error, and never runs backwards between two syncs.
 */
export class LogicalClock {
  private last = 0;
  /** Server time minus device time. */
  offset = 0;

  constructor(private readonly deviceTime: () => number) {}

  tick(): number {
    return (this.last = Math.max(this.last + 1, this.deviceTime() + this.offset));
  }

  /**
   * Adopts the server's time even when it is earlier than the last reading. Otherwise one reading taken while the
   * device's clock was a year ahead would push every later edit a year ahead too.
   */
  align(serverTime: number): void {
    this.offset = serverTime - this.deviceTime();
    this.last = serverTime;
  }
}
