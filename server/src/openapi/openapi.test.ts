import { expect } from 'vitest';

import { api } from '@dispensary/domain';

import { apiClient } from '../../../scripts/apiClient.js';
import { test } from '../../test/apiTest';

test('the OpenAPI document describes every endpoint', async ({ server }) => {
  const { paths } = await apiClient(server.url).get('/openapi.json');

  const operations = Object.values(paths).flatMap(Object.values);
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(
    Object.keys(api).sort(),
  );

  const { movements } =
    paths['/movements'].post.requestBody.content['application/json'].schema
      .properties;
  expect(movements.maxItems).toBe(10_000);
  expect(movements.items.required).toEqual([
    'id',
    'tag',
    'kind',
    'quantity',
    'at',
  ]);
  expect(paths['/imports/{id}/apply'].post.parameters).toMatchObject([
    { name: 'id', in: 'path', required: true },
  ]);
  expect(paths['/imports'].post.parameters).toMatchObject([
    { name: 'locationId', required: true },
    { name: 'filename', required: false },
    { name: 'mapping', required: false, schema: { type: 'string' } },
    { name: 'savedAt', required: false },
  ]);
  expect(paths['/sessions'].post.security).toEqual([]);
});
