import { localDateTime } from './localTime';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

/** Milliseconds since midnight of "14:05", "2:05:30 PM" or "9 am". */
export function parseTimeOfDay(text: string) {
  const match =
    /^(\d{1,2})(?::([0-5]\d)(?::([0-5]\d(?:\.\d+)?))?)?\s?(?:([ap])\.?(?:m\.?)?)?$/i.exec(
      text.trim(),
    );
  if (!match) return undefined;
  const [, hourText, minutes, seconds = 0, half] = match;
  const hour = Number(hourText);
  if (half ? hour < 1 || hour > 12 : hour > 23 || !minutes) return undefined;
  const hours = half ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : hour;
  return Math.round(
    hours * HOUR_MS + Number(minutes ?? 0) * 60_000 + Number(seconds) * 1000,
  );
}

/**
 * Gives the moment at which a zone's clocks showed a date ("2027-01-31") and
 * time of day. Of an hour that the clocks repeat, it is the first.
 */
export function wallClockIn(timeZone: string) {
  function offsetAt(moment: number) {
    const shown = localDateTime(new Date(moment).toISOString(), timeZone);
    return Date.parse(`${shown.replace(' ', 'T')}:00Z`) - moment;
  }
  const offsets = new Map<number, number>();
  return (date: string, timeOfDay = 0) => {
    const shown = Date.parse(date) + timeOfDay;
    const hour = shown - (shown % HOUR_MS);
    let offset = offsets.get(hour);
    if (offset === undefined) {
      offset = offsetAt(hour - offsetAt(hour - DAY_MS));
      offsets.set(hour, offset);
    }
    return new Date(shown - offset).toISOString();
  };
}
