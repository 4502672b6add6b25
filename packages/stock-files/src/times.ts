import { parseTimeOfDay, wallClockIn } from '@dispensary/domain';

import { type Cell, quoted, textOf } from './cells';
import { Ambiguity, RowFault } from './errors';
import type { Table } from './table';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const DATE =
  /^(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? )?(\d{1,4}|[a-z]{3,9})(?:st|nd|rd|th)?[-/. ]{1,2}(\d{1,2}|[a-z]{3,9})(?:st|nd|rd|th)?[-/., ]{1,2}(\d{1,4})(?:(?:T|,? (?:at )?)(.+))?$/i;
const ZONE =
  / ?(?:Z|(?:UTC|GMT)|(?:UTC|GMT)?([-+])(\d\d?):?(\d\d)?|([ECMP])([SD])T)$/i;
/** A spreadsheet's own count of days, which shows when a cell has lost its date format. */
const SERIAL_DATE = /^[45]\d{4}(\.\d+)?$/;
const SERIAL_EPOCH = Date.UTC(1899, 11, 30);
const US_ZONES = 'ECMP';
const EASTERN_HOURS = -5;

/** A workbook's dates have no zone: they are what the store's clocks showed. */
function shownIn(cell: Cell) {
  const text = textOf(cell);
  if (!(cell instanceof Date) && !SERIAL_DATE.test(text)) return text;
  const moment =
    cell instanceof Date
      ? cell.getTime()
      : SERIAL_EPOCH + Number(text) * 86_400_000;
  const toTheSecond = new Date(Math.round(moment / 1000) * 1000);
  return textOf(toTheSecond)
    .replace(/^(1899|190\d).{6}T|\.000Z$/g, '')
    .replace(/T00:00:00$/, '');
}

function dateOf(year: string, month: string, day: string) {
  const parts = [
    year.length === 2 ? `20${year}` : year,
    MONTHS.indexOf(month.slice(0, 3).toLowerCase()) + 1 || month,
    day,
  ];
  const date = parts.map(part => String(part).padStart(2, '0')).join('-');
  return /^2\d{3}-/.test(date) && textOf(new Date(date)).startsWith(date)
    ? date
    : undefined;
}

function readBothWays(text: string) {
  const [, first = '', second = '', third = '', clock] = DATE.exec(text) ?? [];
  if (/^\d{4}$/.test(first)) {
    const date = dateOf(first, second, third);
    return { monthFirst: date, dayFirst: date, clock };
  }
  const monthFirst = dateOf(third, first, second);
  const dayFirst = dateOf(third, second, first);
  const spelled = /[a-z]/i.test(first + second)
    ? (monthFirst ?? dayFirst)
    : undefined;
  return {
    monthFirst: spelled ?? monthFirst,
    dayFirst: spelled ?? dayFirst,
    clock,
  };
}

/** What the file's own dates show, or else what the user said. */
function dateOrderOf(table: Table) {
  const seen = new Set<'monthFirst' | 'dayFirst'>();
  const dates = new Set(
    table.body.map(row => textOf(table.cell(row, 'date')).split(/[ T,]/)[0]),
  );
  for (const date of dates) {
    const { monthFirst, dayFirst } = readBothWays(date ?? '');
    if (!monthFirst !== !dayFirst)
      seen.add(monthFirst ? 'monthFirst' : 'dayFirst');
  }
  return seen.size === 1 ? [...seen][0] : table.mapping.dateOrder;
}

function minutesAheadOfUtc([
  ,
  sign,
  hours = '0',
  minutes = '0',
  region,
  season,
]: RegExpExecArray) {
  if (!region)
    return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  const summer = season?.toUpperCase() === 'D' ? 1 : 0;
  return (EASTERN_HOURS - US_ZONES.indexOf(region.toUpperCase()) + summer) * 60;
}

/** Reads when each row happened. A time without a zone is in the location's. */
export function timeReader(table: Table, timeZone: string) {
  const order = dateOrderOf(table);
  const onStoreClocks = wallClockIn(timeZone);

  return (row: Cell[]) => {
    const text = shownIn(table.cell(row, 'date'));
    if (!text) throw new RowFault('The date is missing');
    const { clock: ownClock = '', ...readings } = readBothWays(text);
    const { monthFirst, dayFirst } = readings;
    if (!order && monthFirst && dayFirst && monthFirst !== dayFirst)
      throw new Ambiguity(
        `${quoted(text)} could be ${monthFirst} or ${dayFirst}. Say whether the month or the day comes first`,
        'dateOrder',
      );
    const date = (order && readings[order]) ?? monthFirst ?? dayFirst;
    if (!date)
      throw new RowFault(
        `${quoted(text)} is not a date such as 2027-01-31 14:05`,
      );

    const clock =
      shownIn(table.cell(row, 'time')).replace(/^[\d-]{10}[T ]/, '') ||
      ownClock;
    if (!clock)
      throw new RowFault(
        `${quoted(text)} has no time of day, which decides whether a sale came before or after a count`,
      );
    const timeOfDay = parseTimeOfDay(clock.replace(ZONE, ''));
    if (timeOfDay === undefined)
      throw new RowFault(`${quoted(clock)} is not a time such as 14:05`);
    const zone = ZONE.exec(clock);
    return zone
      ? new Date(
          Date.parse(date) + timeOfDay - minutesAheadOfUtc(zone) * 60_000,
        ).toISOString()
      : onStoreClocks(date, timeOfDay);
  };
}
