export interface ClockSample {
  /** The device's time when the request left. */
  sentAt: number;
  /** The device's time when the reply arrived. */
  receivedAt: number;
  serverTime: number;
}

/**
 * The server read its clock at some moment between request and reply, which
 * bounds the true offset. An offset within those bounds is kept and any other
 * is moved to the nearer bound, so a slow reply never spoils a good estimate.
 */
export function refineOffset(offset: number, sample: ClockSample) {
  const least = sample.serverTime - sample.receivedAt;
  const most = sample.serverTime - sample.sentAt;
  return Math.max(least, Math.min(most, offset));
}

// A larger step back is a correction of the clock, which must take effect.
const LARGEST_WOBBLE_MS = 5_000;

/** The server's time, as well as the device can tell it (C1). */
export class ServerClock {
  private latest = 0;

  constructor(
    private readonly deviceNow: () => number,
    private readonly offset: () => number,
  ) {}

  /** Increases with every call, so that of two quick counts the later one stands. */
  readonly now = () => {
    const time = this.deviceNow() + this.offset();
    const behind = this.latest - time;
    this.latest =
      behind >= 0 && behind < LARGEST_WOBBLE_MS ? this.latest + 1 : time;
    return new Date(this.latest).toISOString();
  };
}
