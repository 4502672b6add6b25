import { randomBytes, randomUUID } from 'node:crypto';

import { apiClient } from '../../scripts/apiClient.js';
import { createOrganization } from '../src/accounts/organizations';
import { getUser } from '../src/accounts/users';
import { systemActor } from '../src/auth/actor';
import { hashPassword } from '../src/auth/secrets';
import { authenticate, startSession } from '../src/auth/sessions';
import { insertMany } from '../src/db/bulk';
import { products, users } from '../src/db/schema';
import { openPackages } from '../src/ledger/postEntries';
import { transact } from '../src/work';

export const PASSWORD = 'test-password';
const passwordHash = hashPassword(PASSWORD);

export const newTag = () =>
  `1A40${randomBytes(10).toString('hex').toUpperCase()}`;

/** A new organization that has only its admin, who is also an approver. */
export async function createTestOrganization({ services, url }) {
  const system = systemActor(randomUUID());
  const asSystem = (run, options?) => transact(services, system, run, options);
  const organization = await asSystem(work =>
    createOrganization(work, { name: 'Test Chain' }),
  );

  /** A signed-in API client. `transact` runs server code as that person. */
  async function addUser(fields) {
    const id = randomUUID();
    const { token, user } = await asSystem(async work => {
      await work.tx.insert(users).values({
        id,
        email: `${id}@store.test`,
        displayName: `Test ${fields.role}`,
        passwordHash: await passwordHash,
        ...fields,
      });
      return startSession(services, work.tx, await getUser(work, id));
    });
    return {
      ...apiClient(url, token),
      user,
      transact: async (run, options?) =>
        transact(services, await authenticate(services, token), run, options),
    };
  }

  const admin = await addUser({ role: 'admin', canApproveDiscrepancies: true });
  return { organization, admin, addUser, asSystem };
}

/** Adds a location with a Vault, a Floor, a manager who approves and an associate. */
export async function addTestStore(chain, name) {
  const { admin, addUser, asSystem } = chain;
  const licenseNumber = `402R-${randomBytes(4).toString('hex').toUpperCase()}`;
  const location = await admin.post('/locations', {
    name,
    licenseNumber,
    timeZone: 'America/Denver',
  });
  const locationId = location.id;
  const vault = await admin.post('/rooms', { locationId, name: 'Vault' });
  const floor = await admin.post('/rooms', { locationId, name: 'Floor' });

  /** Packages that opened a day ago: by default 10 units of a product of their own, in the Vault. */
  async function addPackages(specs) {
    const newProducts = [];
    const newPackages = specs.map(
      ({
        name,
        sku,
        unitOfMeasure = 'each',
        category = 'Edibles',
        barcodes = [],
        ...fields
      }) => {
        const productId = fields.productId ?? randomUUID();
        const code = productId.slice(-12).toUpperCase();
        if (!fields.productId) {
          newProducts.push({
            id: productId,
            name: name ?? `Product ${code}`,
            sku: sku ?? `SKU-${code}`,
            unitOfMeasure,
            category,
            barcodes,
          });
        }
        return {
          id: randomUUID(),
          tag: newTag(),
          quantity: 10,
          roomId: vault.id,
          ...fields,
          productId,
        };
      },
    );
    const opened = await asSystem(
      async work => {
        await insertMany(work.tx, products, newProducts);
        return openPackages(work, locationId, newPackages);
      },
      { now: new Date(Date.now() - 86_400_000).toISOString() },
    );
    const byId = new Map(opened.map(item => [item.id, item]));
    return newPackages.map(item => byId.get(item.id));
  }

  return {
    ...chain,
    location,
    locationId,
    vault,
    floor,
    manager: await addUser({
      role: 'manager',
      canApproveDiscrepancies: true,
      locationIds: [locationId],
    }),
    associate: await addUser({ role: 'associate', locationIds: [locationId] }),
    addPackages,
    addPackage: async (spec = {}) => (await addPackages([spec]))[0],
    quantityOf: async ({ id }) => (await admin.get(`/packages/${id}`)).quantity,
  };
}

/** A store named Main, in an organization of its own. */
export const createTestStore = async server =>
  addTestStore(await createTestOrganization(server), 'Main');
