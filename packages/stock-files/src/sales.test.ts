import { expect, test } from 'vitest';

import { tagOf, xlsxOf } from '../test/exports';
import { readSalesFile, TEMPLATES } from '.';

const TAG = tagOf(1);
const read = (bytes, options?) =>
  readSalesFile(Buffer.from(bytes), { timeZone: 'America/Denver', ...options });
const sales = (...lines) =>
  TEMPLATES.sales + lines.map(line => `${TAG},${line}`).join('\n');

test.each([
  ['2026-01-31 14:05', '2026-01-31T21:05:00.000Z'],
  ['2026-07-31 14:05:09', '2026-07-31T20:05:09.000Z'],
  ['2026-03-08 03:30', '2026-03-08T09:30:00.000Z'],
  ['2026-11-01 01:30', '2026-11-01T07:30:00.000Z'],
  ['2026-01-31T14:05:00Z', '2026-01-31T14:05:00.000Z'],
  ['2026-01-31T14:05:00.250-05:00', '2026-01-31T19:05:00.250Z'],
  ['1/31/26 2:05 PM', '2026-01-31T21:05:00.000Z'],
  ['01/31/2026 12:05 am PST', '2026-01-31T08:05:00.000Z'],
  ['31.01.2026 14:05', '2026-01-31T21:05:00.000Z'],
  ['"Feb 3, 2026 2:05 PM"', '2026-02-03T21:05:00.000Z'],
  ['46053.5', '2026-01-31T19:00:00.000Z'],
  ['3-Feb-2026 14:05', '2026-02-03T21:05:00.000Z'],
])('%s in Denver is %s', async (time, at) => {
  expect((await read(sales(`1,${time}`))).rows).toMatchObject([{ at }]);
});

test("a workbook's dates, and a separate time column, are on the store's clocks", async () => {
  const at = '2026-01-31T21:05:00.000Z';
  const workbook = await xlsxOf([
    ['Tag', 'Quantity', 'Date'],
    [TAG, 1, new Date('2026-01-31T14:05Z')],
  ]);
  expect((await read(workbook)).rows).toMatchObject([{ at }]);
  expect(
    (await read(`Tag,Quantity,Date,Time\n${TAG},1,2026-01-31,2:05 PM`)).rows,
  ).toMatchObject([{ at }]);
});

test('a date that reads two ways is settled by the other rows, or asked about', async () => {
  const unclear = '1,01/02/2026 10:00';
  expect((await read(sales(unclear, '1,13/02/2026 10:00'))).rows[0].at).toMatch(
    '2026-02-01',
  );
  const { message, question } = await read(sales(unclear)).catch(
    error => error,
  );
  expect(message).toMatch('could be 2026-01-02 or 2026-02-01');
  const mapping = { ...question.mapping, dateOrder: 'monthFirst' };
  expect((await read(sales(unclear), { mapping })).rows[0].at).toMatch(
    '2026-01-02',
  );
});

test('kinds and signs give sales, returns and deliveries', async () => {
  const at = '2026-01-31 10:00';
  const { rows } = await read(
    sales(`2,${at}`, `-2,${at},Sale`, `-2,${at},Refund`, `2,${at},Received`),
  );
  expect(rows.map(row => `${row.kind} ${row.quantity}`)).toEqual([
    'sale 2',
    'return 2',
    'return 2',
    'delivery 2',
  ]);
});

test('a voided sale is not taken for a sale', async () => {
  const line = `${TAG},1,2026-01-31 10:00`;
  const { problems } = await read(
    `Tag,Quantity,Date,Order Status\n${line},Complete\n${line},Voided`,
  );
  expect(problems).toMatchObject([
    { row: 3, message: 'The sale is marked “Voided”' },
  ]);
});

test('equal lines are separate sales, with the same ids in an export that overlaps', async () => {
  const line = '1,2026-01-31 10:00';
  const first = (await read(sales(line, line))).rows.map(row => row.id);
  const second = (await read(sales('4,2026-01-31 09:00', line, line))).rows.map(
    row => row.id,
  );
  expect(new Set(first).size).toBe(2);
  expect(second.slice(1)).toEqual(first);
});

test.each([
  ['1,2026-01-31', /no time of day/],
  ['1,2026-02-30 10:00', /not a date/],
  ['1,2026-01-31 25:00', /not a time/],
  ['0,2026-01-31 10:00', /above 0/],
  ['1,2026-01-31 10:00,Void', /kind “Void”/],
  ['1,2026-01-31 10:00,Delivery', /kind “Delivery”/],
  ['1,2026-01-31 10:00,,,L-1', /“L-1” is on row 2 too/],
])('the row %s is listed with its cause', async (line, cause) => {
  const { problems } = await read(sales('1,2026-01-31 09:00,,,L-1', line));
  expect(problems).toMatchObject([
    { row: 3, message: expect.stringMatching(cause) },
  ]);
});

test('yes-or-no columns and statuses keep voids and refunds from passing as sales', async () => {
  const marks = [
    'No,No,Paid,Yes',
    'Yes,No,Paid,No',
    'No,TRUE,Paid,No',
    'No,No,Refunded,No',
  ];
  const { rows, problems } = await read(
    [
      'Tag,Quantity,Date,Voided,Is Return,Status,Returning',
      ...marks.map(mark => `${TAG},1,2026-01-31 10:00,${mark}`),
    ].join('\n'),
  );
  expect([rows, problems].map(list => list.map(({ row }) => row))).toEqual([
    [2],
    [3, 4, 5],
  ]);
});

test('one decimal comma in a comma-separated file does not make 28.350 into thousands', async () => {
  await expect(
    read(sales('28.350,2026-01-31 10:00', '"3,5",2026-01-31 10:00')),
  ).rejects.toThrow('could be 28.35 or 28350');
});
