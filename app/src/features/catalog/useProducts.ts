import { useState } from 'react';

import { api } from '@dispensary/domain';

import { useApiQuery } from '@/data';

/** The first page of products. When there are more, a search asks the server. */
export function useProducts() {
  const [search, onSearch] = useState('');
  const firstPage = useApiQuery(api.listProducts);
  const asksServer = Boolean(search && firstPage.data?.nextCursor);
  const found = useApiQuery(
    api.listProducts,
    { query: { search } },
    { skip: !asksServer },
  );
  return { query: asksServer ? found : firstPage, onSearch };
}
