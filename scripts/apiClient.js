import { Agent, request as send } from 'node:http';

// The time-out drops an idle connection before the server does.
const agent = new Agent({ keepAlive: true, timeout: 60_000 });

/** Calls the API. `request` gives any answer; the verbs give the body, or throw on a refusal. */
export function apiClient(url, token) {
  const options = {
    agent,
    headers: token ? { authorization: `Bearer ${token}` } : {},
  };

  async function request(method, path, body) {
    const isRaw = body instanceof Uint8Array || typeof body === 'string';
    const response = await new Promise((resolve, reject) =>
      send(`${url}/api${path}`, { ...options, method }, resolve)
        .on('error', reject)
        .end(isRaw ? body : JSON.stringify(body)),
    );
    const { statusCode: status, headers } = response;
    const bytes = Buffer.concat(await response.toArray());
    const isJson = headers['content-type']?.includes('json');
    return { status, headers, body: isJson ? JSON.parse(bytes) : bytes };
  }

  const verb = method => async (path, body) => {
    const answer = await request(method, path, body);
    if (answer.status < 300) return answer.body;
    throw Object.assign(new Error(), answer.body, {
      status: answer.status,
      request: `${method} ${path}`,
    });
  };

  return {
    url,
    token,
    request,
    get: verb('GET'),
    post: verb('POST'),
    put: verb('PUT'),
    patch: verb('PATCH'),
    delete: verb('DELETE'),
  };
}

export async function signIn(url, email, password = 'demo-password') {
  const { token } = await apiClient(url).post('/sessions', { email, password });
  return apiClient(url, token);
}

/** Every page of a list. `path` already has a query. */
export async function listAll(api, path) {
  const items = [];
  let cursor = '';
  do {
    const page = await api.get(`${path}&limit=10000${cursor}`);
    items.push(...page.items);
    cursor =
      page.nextCursor && `&cursor=${encodeURIComponent(page.nextCursor)}`;
  } while (cursor);
  return items;
}

let files = 0;

/** A stock export of `size` new packages of 100 units, all in the Vault. */
export function stockFile(size) {
  const prefix = `1A4FF${String(++files).padStart(10, '0')}`;
  const rows = Array.from(
    { length: size },
    (_, index) =>
      `${prefix}${String(index).padStart(9, '0')},Product ${index >> 2},Edibles,Vault,100,Each`,
  );
  return Buffer.from(
    ['Tag,Item,Category,Location,Quantity,Unit Of Measure', ...rows].join('\n'),
  );
}

/** A new location, stocked by importing `stockFile(size)`. */
export async function createStore(api, size) {
  const file = stockFile(size);
  const location = await api.post('/locations', {
    name: `Store ${files}`,
    licenseNumber: `LIC-${files}`,
  });
  const here = `locationId=${location.id}`;
  const preview = await api.post(`/imports?${here}&filename=stock.csv`, file);
  await api.post(`/imports/${preview.id}/apply`, {});
  const [room] = await listAll(api, `/rooms?${here}`);
  return { location, room, packages: await listAll(api, `/packages?${here}`) };
}
