import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

dayjs.extend(relativeTime);

/** "Jan 6", with the year when it is not this one. */
export const formatDate = (at: string) =>
  dayjs(at).format(dayjs().isSame(at, 'year') ? 'MMM D' : 'MMM D, YYYY');

export const formatTime = (at: string) => dayjs(at).format('h:mm A');

export const formatDateTime = (at: string) =>
  `${formatDate(at)}, ${formatTime(at)}`;

/** "5 minutes ago". A server clock that runs ahead gives "just now". */
export const formatAgo = (at: string) =>
  dayjs().diff(at, 'minute') < 1 ? 'just now' : dayjs(at).fromNow();
