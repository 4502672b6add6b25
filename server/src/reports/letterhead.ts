import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { and, gte, lt } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import {
  type DateRange,
  dayAfter,
  indexById,
  localDate,
  localDateTime,
} from '@dispensary/domain';

import { getOrganization } from '../accounts/organizations';
import { getLocation } from '../catalog/locations';
import { roomRecords } from '../catalog/rooms';
import type { Work } from '../work';
import type { Report } from './render';

dayjs.extend(utc);
dayjs.extend(timezone);

/** What every record of a location shares: who it is from, and its clock. */
export async function readLetterhead(work: Work, locationId: string) {
  const location = await getLocation(work, locationId);
  const organization = await getOrganization(work);
  const rooms = indexById(await roomRecords.where(work));
  const { timeZone } = location;

  const time = (at: string | null | undefined) =>
    at ? localDateTime(at, timeZone) : '';
  const startOf = (date: string) => dayjs.tz(date, timeZone).toISOString();
  const endOf = (date: string) => startOf(dayAfter(date));
  const facts: Report['facts'] = [
    ['Location', `${location.name}, ${organization.name}`],
    ['Licence', location.licenseNumber || organization.regulatorLicense],
    [
      'Prepared',
      `${time(work.now)} by ${work.actor.displayName}. All times are in ${timeZone}.`,
    ],
  ];

  return {
    location,
    facts,
    time,
    endOf,
    date: (at: string) => localDate(at, timeZone),
    within: (column: PgColumn, { from, to }: DateRange) =>
      and(gte(column, startOf(from)), lt(column, endOf(to))),
    roomName: (id: string | null) => (id && rooms.get(id)?.name) || '',
  };
}

export type Letterhead = Awaited<ReturnType<typeof readLetterhead>>;
