import { randomUUID } from 'node:crypto';

import { reasonSchema } from '@dispensary/domain';

import { KEYS } from './testRegulator';
import { newTag, PASSWORD } from './testStore';

const ADMINS = ['admin'];
const APPROVERS = ['approver'];
const MANAGERS = ['manager', 'admin'];
const FEEDS = [...MANAGERS, 'feedKey'];
const STAFF = ['associate', 'approver', ...MANAGERS];
export const ANYONE = [...STAFF, 'feedKey', 'visitor'];

const today = new Date().toISOString().slice(0, 10);
const PERIOD = `from=${today}&to=${today}`;
const csv = (...rows) => Buffer.from(rows.join('\n'));

export const stockFile = () =>
  csv(
    'Tag,Item,Category,Location,Quantity,Unit Of Measure',
    `${newTag()},Mints,Edibles,Vault,5,Each`,
  );
export const sale = tag => ({
  id: randomUUID(),
  tag,
  kind: 'sale',
  quantity: 1,
  at: new Date().toISOString(),
});

/*
 * Who may call each route, written apart from the routes' own declarations.
 * A row is [route, callers, body, a status besides 200]. {name} stands for the id of that record.
 */

/** Routes that name something at a location. */
export const AT_A_LOCATION = [
  ['GET /locations/{location}', STAFF],
  ['PATCH /locations/{location}', ADMINS, () => ({ countEveryDays: 7 })],
  ['GET /locations/{location}/regulator-reasons', ADMINS],
  [
    'PUT /locations/{location}/regulator-reasons',
    ADMINS,
    () => ({
      mapping: Object.fromEntries(
        reasonSchema.options.map(reason => [reason, 'Theft']),
      ),
    }),
  ],
  ['GET /sync?locationId={location}', STAFF],

  ['GET /rooms?locationId={location}', STAFF],
  ['GET /rooms/{vault}', STAFF],
  [
    'POST /rooms',
    ADMINS,
    id => ({ locationId: id.location, name: randomUUID() }),
  ],
  ['PATCH /rooms/{vault}', ADMINS, () => ({ name: 'Safe' })],
  ['GET /room-moves?locationId={location}', STAFF],
  ['GET /room-moves/{move}', STAFF],
  [
    'POST /room-moves',
    STAFF,
    id => ({ packageIds: [id.item], fromRoomId: id.vault, toRoomId: id.floor }),
  ],

  ['GET /packages?locationId={location}', STAFF],
  ['GET /packages/{item}', STAFF],
  ['GET /packages/{item}/history', STAFF],
  ['GET /packages/{item}/regulator', STAFF],
  ['GET /packages/{item}/report', MANAGERS],
  [
    'POST /packages',
    MANAGERS,
    id => ({
      locationId: id.location,
      roomId: id.vault,
      productId: id.product,
      tag: newTag(),
      quantity: 1,
    }),
  ],
  ['PATCH /packages/{item}', MANAGERS, () => ({ unitCost: 2 })],
  ['PUT /packages/{item}/tag', MANAGERS, () => ({ tag: newTag() })],

  ['GET /audits?locationId={location}', STAFF],
  ['GET /audits/{audit}', STAFF],
  ['GET /audits/{audit}/counts', STAFF],
  ['GET /audits/{audit}/lines', STAFF],
  ['GET /audits/{audit}/lines/{item}', STAFF],
  ['GET /audits/{submitted}/report', MANAGERS],
  ['POST /audits', STAFF, id => ({ locationId: id.location })],
  [
    'POST /audits/{audit}/counts',
    STAFF,
    () => ({
      counts: [
        { id: randomUUID(), code: 'X', countedAt: new Date().toISOString() },
      ],
    }),
  ],
  ['POST /audits/{audit}/submit', STAFF, () => ({ uncounted: 'skip' })],
  ['POST /audits/{audit}/abandon', MANAGERS],

  ['GET /discrepancies?locationId={location}', STAFF],
  ['GET /discrepancies/{pending}', STAFF],
  ['GET /discrepancies/{pending}/evidence', STAFF],
  ['GET /likely-causes?locationId={location}', APPROVERS],
  ['POST /discrepancies/{pending}/approve', APPROVERS],
  [
    'POST /discrepancies/{pending}/reject',
    APPROVERS,
    () => ({ comment: 'No' }),
  ],
  [
    'POST /discrepancies/{pending}/choose',
    APPROVERS,
    id => ({ countId: id.pending }),
  ],
  [
    'POST /discrepancies/{pending}/date-import',
    APPROVERS,
    () => ({ beforeCount: true }),
  ],
  ['POST /discrepancies/{approved}/push', APPROVERS],
  ['POST /discrepancies/approve', APPROVERS, id => ({ ids: [id.pending] })],
  [
    'POST /discrepancies/reject',
    APPROVERS,
    id => ({ ids: [id.pending], comment: 'No' }),
  ],
  ['POST /discrepancies/recount', APPROVERS, id => ({ ids: [id.pending] })],
  [
    'POST /discrepancies/close-notices',
    APPROVERS,
    id => ({ ids: [id.pending], outcome: 'given' }),
  ],
  [
    'POST /pushes',
    APPROVERS,
    id => ({ locationId: id.location, ids: [id.approved] }),
  ],
  ['GET /push-attempts?locationId={location}', STAFF],
  ['GET /push-attempts/{attempt}', STAFF],
  [
    'POST /push-attempts/{attempt}/resolve',
    APPROVERS,
    () => ({ resolution: 'sendAnyway' }),
  ],

  ['GET /transfers?locationId={location}', STAFF],
  ['GET /transfers/{draft}', STAFF],
  [
    'POST /transfers',
    MANAGERS,
    id => ({
      fromLocationId: id.location,
      toLocationId: id.partner,
      lines: [{ packageId: id.item, sentQty: 1 }],
    }),
  ],
  ['PATCH /transfers/{draft}', MANAGERS, () => ({ note: 'Soon' })],
  ['POST /transfers/{draft}/send', MANAGERS],
  ['POST /transfers/{draft}/cancel', MANAGERS],
  [
    'POST /transfers/{incoming}/receive',
    STAFF,
    id => ({
      roomId: id.vault,
      lines: [{ packageId: id.arriving, receivedQty: 10 }],
    }),
  ],

  ['GET /imports?locationId={location}', MANAGERS],
  ['GET /imports/{preview}', MANAGERS],
  ['POST /imports?locationId={location}', MANAGERS, stockFile],
  ['POST /imports/{preview}/preview', MANAGERS],
  ['POST /imports/{preview}/apply', MANAGERS],

  ['GET /feed-status?locationId={location}', STAFF],
  ['GET /feed-keys?locationId={location}', MANAGERS],
  ['GET /feed-keys/{feedKey}', MANAGERS],
  [
    'POST /feed-keys',
    MANAGERS,
    id => ({ locationId: id.location, name: 'Till' }),
  ],
  ['POST /feed-keys/{feedKey}/revoke', MANAGERS],
  ['GET /movements?locationId={location}', MANAGERS],
  ['GET /movements/{kept}', MANAGERS],
  [
    'POST /movements',
    FEEDS,
    id => ({ locationId: id.location, movements: [sale(newTag())] }),
  ],
  [
    'POST /movements/apply',
    MANAGERS,
    id => ({ locationId: id.location, ids: [id.kept] }),
  ],
  [
    'POST /movements/dismiss',
    MANAGERS,
    id => ({ locationId: id.location, ids: [id.kept] }),
  ],
  [
    `POST /sales-files?locationId={location}&apply=true&mapping=${encodeURIComponent('{"columns":{"tag":"Tag","quantity":"Sold","date":"At"}}')}`,
    MANAGERS,
    () => csv('Tag,Sold,At', `${newTag()},1,${new Date().toISOString()}`),
  ],
  ['GET /outbound?locationId={location}', FEEDS],
  ['GET /outbound/file?locationId={location}', FEEDS],

  [`GET /reports/stock?locationId={location}&date=${today}`, MANAGERS],
  [`GET /reports/adjustments?locationId={location}&${PERIOD}`, MANAGERS],
  ['GET /reports/comparison?locationId={location}', MANAGERS],
  [`GET /insights?locationId={location}&${PERIOD}`, MANAGERS],
  [`GET /insights/losses?locationId={location}&${PERIOD}`, MANAGERS],
];

/** Routes that name something which all of an organization's locations share. */
export const IN_AN_ORGANIZATION = [
  ['GET /users/{colleague}', ADMINS],
  ['PATCH /users/{colleague}', ADMINS, () => ({ role: 'admin' })],
  ['POST /users/{colleague}/reset', ADMINS],
  ['GET /products/{product}', STAFF],
  ['PATCH /products/{product}', MANAGERS, () => ({ name: 'Renamed' })],
];

/** Routes that act on the caller's own account or organization. */
export const THE_CALLERS_OWN = [
  ['GET /health', ANYONE],
  ['GET /openapi.json', ANYONE],
  [
    'POST /sessions',
    ANYONE,
    id => ({ email: `${id.colleague}@store.test`, password: PASSWORD }),
  ],
  [
    'POST /sessions/code',
    ANYONE,
    () => ({ code: 'AAAA-AAAA-AAAA', password: PASSWORD }),
    400,
  ],
  [
    'POST /setup',
    ANYONE,
    () => ({
      code: 'AAAA-AAAA-AAAA',
      organizationName: 'Mine',
      displayName: 'Me',
      email: 'me@store.test',
      password: PASSWORD,
    }),
  ],
  ['DELETE /sessions/current', STAFF],
  ['GET /me', STAFF],
  ['PATCH /me', STAFF, () => ({ displayName: 'Renamed' })],
  [
    'PUT /me/password',
    STAFF,
    () => ({ currentPassword: PASSWORD, password: 'another-password' }),
  ],

  ['GET /organization', STAFF],
  ['PATCH /organization', ADMINS, () => ({ autoApproveUnits: 5 })],
  ['GET /users', ADMINS],
  [
    'POST /users',
    ADMINS,
    () => ({
      displayName: 'New',
      email: `${randomUUID()}@store.test`,
      role: 'admin',
    }),
  ],
  ['GET /access-changes', ADMINS],
  ['GET /locations', STAFF],
  ['POST /locations', ADMINS, () => ({ name: 'Uptown' })],
  ['GET /transfers/destinations', MANAGERS],
  ['GET /products', STAFF],
  [
    'POST /products',
    MANAGERS,
    () => ({ name: randomUUID(), unitOfMeasure: 'each' }),
  ],
  ['GET /file-template', MANAGERS],

  ['GET /approval-rules', STAFF],
  ['PATCH /approval-rules', ADMINS, () => ({ pushRequired: true })],
  ['POST /approval-rules/preview', ADMINS],
  ['GET /approval-rules/changes', ADMINS],

  ['GET /regulator', STAFF],
  ['PUT /regulator', ADMINS, (_id, { address }) => ({ address, ...KEYS })],
  ['DELETE /regulator', ADMINS],
  ['POST /regulator/test', ADMINS],
  ['PUT /regulator/own-key', APPROVERS, () => ({ userKey: 'my-own-user-key' })],
  ['DELETE /regulator/own-key', STAFF],
  ['POST /regulator/own-key/test', APPROVERS],

  ['GET /demo/barcodes.pdf', ANYONE],
  ['GET /demo/regulator', STAFF],
  ['PUT /demo/regulator', STAFF, () => ({ mode: 'ok' })],
  ['POST /demo/regulator/connect', ADMINS],
];
