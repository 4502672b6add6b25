import { daysEndingOn, localDate } from '@dispensary/domain';

import { useLocation, useServerNow } from '@/data';

/** That many days up to today, by the location's calendar. */
export const useLastDays = (days: number) =>
  daysEndingOn(localDate(useServerNow()(), useLocation().timeZone), days);
