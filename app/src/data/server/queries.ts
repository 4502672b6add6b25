import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import { type ApiFailure, toResult } from './ApiFailure';

export interface Read {
  /** Identifies the answer in the cache. */
  key: string;
  fetch(): Promise<unknown>;
}

/** Caches the answers that are not part of the device copy. */
export const queries = createApi({
  reducerPath: 'queries',
  baseQuery: fakeBaseQuery<ApiFailure>(),
  keepUnusedDataFor: 300,
  endpoints: build => ({
    read: build.query<unknown, Read>({
      queryFn: ({ fetch }) => toResult(fetch()),
      serializeQueryArgs: ({ queryArgs }) => queryArgs.key,
    }),
  }),
});
