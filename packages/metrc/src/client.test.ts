import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inspect } from 'node:util';

import { describe, expect, onTestFinished, test } from 'vitest';

import { MetrcClient, startStandIn } from '.';

const keys = {
  vendorKey: 'vendor-secret',
  userKey: 'user-secret',
  timeoutMs: 20_000,
};
const label = n => `ABCDEF0123456700${String(n).padStart(8, '0')}`;
const adjustment = (n, Quantity = -2) => ({
  Label: label(n),
  Quantity,
  UnitOfMeasure: 'Each',
  AdjustmentReason: 'Theft',
  AdjustmentDate: '2027-01-06',
  ReasonNote: `note ${n}`,
});

async function setUp({ packages = 2, ...settings } = {}) {
  const standIn = await startStandIn(settings);
  onTestFinished(standIn.close);
  const account = standIn.registry.open(keys.vendorKey);
  account.facilities.set('L-1', 'Main').set('L-2', 'Second');
  for (let n = 0; n < packages; n++) {
    account.report({
      id: `${n}`,
      license: 'L-1',
      label: label(n),
      itemName: 'Gummies',
      unit: 'Each',
      quantity: 10,
    });
  }
  const call = (path, init = {}) =>
    fetch(standIn.address + path, {
      ...init,
      headers: {
        authorization: `Basic ${btoa('vendor-secret:user')}`,
        'content-type': 'application/json',
      },
    });
  return {
    standIn,
    account,
    call,
    client: new MetrcClient({ ...keys, address: standIn.address }),
  };
}

async function clientOf(handler, access = {}) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return new MetrcClient({
    ...keys,
    ...access,
    address: `http://127.0.0.1:${server.address().port}`,
  });
}

describe('the client against the stand-in', () => {
  test('an adjustment is a signed change, and shows in the history', async () => {
    const { client } = await setUp();
    await client.adjust('L-1', [adjustment(0)]);
    expect((await client.package('L-1', label(0))).Quantity).toBe(8);
    const threeDaysAgo = new Date(Date.now() - 3 * 86_400_000);
    expect(
      await client.adjustmentsBetween('L-1', threeDaysAgo, new Date()),
    ).toEqual([
      {
        PackageLabel: label(0),
        AdjustmentQuantity: -2,
        AdjustmentNote: 'note 0',
      },
    ]);
    expect(client.answeredByStandIn).toBe(true);
  });

  test('a wrong key and another licence’s tag are both unauthorized', async () => {
    const { client, standIn } = await setUp();
    const stranger = new MetrcClient({
      ...keys,
      vendorKey: 'wrong-key',
      address: standIn.address,
    });
    await expect(stranger.facilities()).rejects.toMatchObject({
      failure: 'unauthorized',
    });
    await expect(client.package('L-2', label(0))).rejects.toMatchObject({
      failure: 'unauthorized',
    });
  });

  test.each(['capped', 'recent-by-default'])(
    'every page of packages is read when windows are %s',
    async windowRule => {
      const { client, account } = await setUp({ packages: 245, windowRule });
      account.find(label(7)).modifiedAt = Date.parse('2020-01-01');
      const packages = await client.activePackages('L-1');
      expect(new Set(packages.map(({ Label }) => Label)).size).toBe(245);
    },
  );

  test('a burst of reads is paced within the limits', async () => {
    const { client } = await setUp();
    const reads = Array.from({ length: 120 }, () =>
      client.package('L-1', label(0)),
    );
    expect(await Promise.all(reads)).toHaveLength(120);
  });

  test.each([
    [false, 10],
    [true, 8],
  ])(
    'a bad row is named (partial writes: %s)',
    async (partialWrites, neighbour) => {
      const { client, account } = await setUp({ partialWrites });
      const error = await client
        .adjust('L-1', [adjustment(0), adjustment(99)])
        .catch(error => error);
      expect([...error.details.rowErrors]).toEqual([
        [1, expect.stringContaining('does not exist')],
      ]);
      expect(account.quantityOf(label(0))).toBe(neighbour);
    },
  );

  test.each([
    ['error', 'uncertain', 10],
    ['error-on-write', 'uncertain', 10],
    ['drop', 'uncertain', 10],
    ['reject', 'invalidRows', 10],
    ['unauthorized', 'unauthorized', 10],
    ['apply-then-drop', 'uncertain', 8],
    ['apply-then-error', 'uncertain', 8],
    ['apply-then-hide', 'uncertain', 8],
  ])(
    'in mode %s a write fails as %s and leaves %d',
    async (mode, failure, quantity) => {
      const { client, account } = await setUp({ mode });
      await expect(client.adjust('L-1', [adjustment(0)])).rejects.toMatchObject(
        { failure },
      );
      expect(account.quantityOf(label(0))).toBe(quantity);
    },
  );
});

describe('the stand-in', () => {
  test('lets reads trail writes', async () => {
    const { client, account } = await setUp({ mode: 'lag', lagMs: 60_000 });
    await client.adjust('L-1', [adjustment(0)]);
    expect(account.quantityOf(label(0))).toBe(8);
    expect((await client.package('L-1', label(0))).Quantity).toBe(10);
    expect(
      await client.adjustmentsBetween('L-1', new Date(), new Date()),
    ).toEqual([]);
  });

  test('enforces Metrc’s limits', async () => {
    const { call, standIn } = await setUp();
    const post = rows =>
      call('/packages/v2/adjust?licenseNumber=L-1', {
        method: 'POST',
        body: JSON.stringify(rows),
      });
    expect((await post(Array(11).fill(adjustment(0)))).status).toBe(413);
    expect(
      (await post([{ ...adjustment(0), ReasonNote: 'x'.repeat(201) }])).status,
    ).toBe(400);
    expect(
      (await call('/packages/v2/active?licenseNumber=L-1&pageSize=21')).status,
    ).toBe(400);

    standIn.settings.mode = 'slow';
    const answers = await Promise.all(
      Array.from({ length: 12 }, () =>
        call('/packages/v2/active?licenseNumber=L-1'),
      ),
    );
    const throttled = answers.filter(({ status }) => status === 429);
    expect(throttled.map(({ headers }) => headers.get('retry-after'))).toEqual([
      '1',
      '1',
    ]);
  });

  test('keeps adjustments across a restart and a repeated report', async () => {
    const folder = mkdtempSync(join(tmpdir(), 'stand-in-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    const stateFile = join(folder, 'state.json');
    await (await setUp({ stateFile })).client.adjust('L-1', [adjustment(0)]);
    const { client } = await setUp({ stateFile });
    expect((await client.package('L-1', label(0))).Quantity).toBe(8);
  });
});

describe('answers of every shape', () => {
  test.each([
    [
      400,
      '[{"row":0,"message":"Too low."},{"row":0,"message":"On hold."}]',
      'invalidRows',
      'Too low. On hold.',
    ],
    [
      400,
      '{"Message":"An error has occurred."}',
      'uncertain',
      '(HTTP 400): An error has occurred.',
    ],
    [400, '[{"message":"No row."}]', 'uncertain', ': No row.'],
    [401, '', 'unauthorized', 'denied access (HTTP 401).'],
    [413, '{"Message":"Too many."}', 'refused', 'Too many.'],
    [500, 'Bad key user-secret\0', 'uncertain', 'Bad key [key]'],
    [
      502,
      '<html><style>p{}</style><h1>Bad gateway</h1></html>',
      'uncertain',
      '(HTTP 502): Bad gateway',
    ],
    [
      200,
      '<html>Down for maintenance</html>',
      'uncertain',
      'could not be read',
    ],
    [429, '', 'throttled', 'limiting requests'],
    [307, '', 'uncertain', '(HTTP 307)'],
  ])('%d %s', async (status, body, failure, text) => {
    let requests = 0;
    const client = await clientOf((_request, response) => {
      requests++;
      response.writeHead(status, { location: '/elsewhere' }).end(body);
    });
    await expect(client.adjust('L-1', [adjustment(0)])).rejects.toMatchObject({
      failure,
      message: expect.stringContaining(text),
    });
    expect(requests).toBe(1);
    expect(client.answeredByStandIn).toBe(false);
    expect(inspect(client, { depth: 9 })).not.toContain('secret');
  });

  test('a read waits out Retry-After', async () => {
    const times = [];
    const client = await clientOf((_request, response) => {
      response
        .writeHead(times.push(Date.now()) === 1 ? 429 : 200, {
          'retry-after': '2',
        })
        .end('[]');
    });
    expect(await client.facilities()).toEqual([]);
    expect(times[1] - times[0]).toBeGreaterThan(1900);
  });

  test('silence ends in a time-out', async () => {
    const client = await clientOf(() => {}, { timeoutMs: 50 });
    await expect(client.facilities()).rejects.toThrow('did not answer in time');
  });
});
