import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

import { localDateTime, sortByName } from '@dispensary/domain';

dayjs.extend(relativeTime);

/** "Jan 6", with the year when it is not this one. */
export const formatDate = (at: string) =>
  dayjs(at).format(dayjs().isSame(at, 'year') ? 'MMM D' : 'MMM D, YYYY');

export const formatTime = (at: string) => dayjs(at).format('h:mm A');

const deviceZone = new Intl.DateTimeFormat('en-US', { timeZoneName: 'short' });

/** The open location's time zone. */
export const storeClock: { timeZone?: string } = {};

/** Times are the device's, so they name its zone when the store's clocks show another. */
function zoneSuffix(at: string) {
  const { timeZone } = storeClock;
  const differs =
    timeZone &&
    localDateTime(at, timeZone) !== dayjs(at).format('YYYY-MM-DD HH:mm');
  return differs ? ` ${deviceZone.format(new Date(at)).split(' ').pop()}` : '';
}

export const formatDateTime = (at: string) =>
  `${formatDate(at)}, ${formatTime(at)}${zoneSuffix(at)}`;

/** "5 minutes ago". A server clock that runs ahead gives "just now". */
export const formatAgo = (at: string) =>
  dayjs().diff(at, 'minute') < 1 ? 'just now' : dayjs(at).fromNow();

export const joinDetails = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

/** Named records as the choices of a picker. */
export const optionsByName = (
  records: readonly { id: string; name: string }[],
) =>
  sortByName(records, record => record.name).map(({ id, name }) => ({
    value: id,
    label: name,
  }));
