// A formatter costs far more to build than to use, and reports print thousands of times.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string) {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

export function isTimeZone(name: string) {
  try {
    return Boolean(formatterFor(name));
  } catch {
    return false;
  }
}

/** "2027-01-31 14:05", on the clocks of that zone. */
export function localDateTime(time: string, timeZone: string) {
  const [month, day, year, hour, minute] = formatterFor(timeZone)
    .format(new Date(time))
    .split(/\D+/);
  return `${year}-${month}-${day} ${hour}:${minute}`;
}

export const localDate = (time: string, timeZone: string) =>
  localDateTime(time, timeZone).slice(0, 10);
