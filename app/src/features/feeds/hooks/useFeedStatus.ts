import { api } from '@dispensary/domain';

import { useApiQuery, useLocation } from '@/data';

export const useFeedStatus = () =>
  useApiQuery(api.getFeedStatus, { query: { locationId: useLocation().id } });
