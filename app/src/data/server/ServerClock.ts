/** The server's clock less the device's, in milliseconds. It is kept across restarts. */
interface Offset {
  get(): number;
  set(offsetMs: number): void;
}

// Anything larger means that a clock was set.
const LARGEST_WOBBLE_MS = 2_000;

/** The server's time, as well as the device can tell it (C1). */
export class ServerClock {
  private latest = 0;
  private startedAt = -Infinity;

  constructor(
    private readonly deviceNow: () => number,
    private readonly offset: Offset,
  ) {}

  /** Increases with every call, so that of two quick counts the later one stands. */
  readonly now = () => {
    const time = this.readDevice() + this.offset.get();
    this.latest = Math.max(time, this.latest + 1);
    return new Date(this.latest).toISOString();
  };

  /**
   * Reads the device's clock, and makes up for its having been set back. Being
   * set forward looks the same as sleep, so that waits for the next measurement.
   */
  readDevice() {
    const time = this.deviceNow();
    const startedAt = time - Math.round(performance.now());
    const setBackMs = this.startedAt - startedAt;
    this.startedAt = startedAt;
    if (setBackMs > LARGEST_WOBBLE_MS)
      this.offset.set(this.offset.get() + setBackMs);
    return time;
  }

  /**
   * The server read its clock between `sentAt` and now, which bounds the true
   * offset. An offset within the bounds is kept and any other is moved to the
   * nearer one, so a slow reply never spoils a good estimate.
   */
  measure(sentAt: number, serverTime: number) {
    const least = serverTime - this.readDevice();
    const most = serverTime - sentAt;
    const held = this.offset.get();
    // Times given out by a clock that was fast must not hold the corrected one up.
    if (held - most > LARGEST_WOBBLE_MS) this.latest = 0;
    this.offset.set(Math.max(least, Math.min(most, held)));
  }
}
