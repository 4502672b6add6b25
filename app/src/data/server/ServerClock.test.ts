import { ServerClock } from './ServerClock';

const HOUR = 3_600_000;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-06T12:00:00Z') });
});

function clockOffBy(skewMs) {
  const device = { skewMs, offsetMs: 0 };
  const clock = new ServerClock(() => Date.now() + device.skewMs, {
    get: () => device.offsetMs,
    set: offsetMs => (device.offsetMs = offsetMs),
  });
  function measure(outMs, backMs) {
    const sentAt = clock.readDevice();
    jest.advanceTimersByTime(outMs);
    const serverTime = Date.now();
    jest.advanceTimersByTime(backMs);
    clock.measure(sentAt, serverTime);
  }
  const error = () => Math.abs(Date.parse(clock.now()) - Date.now());
  return { device, clock, measure, error };
}

test.each([HOUR, -HOUR])(
  'C1: a clock off by %i ms is corrected, and stays so after slow replies',
  skewMs => {
    const { measure, error } = clockOffBy(skewMs);
    expect(error()).toBe(HOUR);
    measure(20, 20);
    expect(error()).toBe(20);
    measure(7000, 20);
    measure(20, 7000);
    expect(error()).toBe(20);
  },
);

test('a clock set back while offline changes no time', () => {
  const { device, measure, error } = clockOffBy(0);
  measure(20, 20);
  device.skewMs = -HOUR;
  expect(error()).toBe(0);
  measure(20, 20);
  expect(error()).toBe(0);
});

test('times read in one millisecond still increase', () => {
  const { clock } = clockOffBy(0);
  expect([clock.now(), clock.now()]).toEqual([
    '2027-01-06T12:00:00.000Z',
    '2027-01-06T12:00:00.001Z',
  ]);
});
