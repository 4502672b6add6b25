import { Agent, request } from 'node:http';

// The time-out drops an idle connection before the server does.
const agent = new Agent({ keepAlive: true, timeout: 60_000 });

/** Calls a running server over keep-alive HTTP. A refusal is thrown. */
export function apiClient(url, token) {
  const call = method => async (path, body) => {
    const isFile = Buffer.isBuffer(body);
    const headers = {
      'content-type': isFile ? 'application/octet-stream' : 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    };
    const response = await new Promise((resolve, reject) =>
      request(`${url}/api${path}`, { method, headers, agent }, resolve)
        .on('error', reject)
        .end(isFile ? body : JSON.stringify(body)),
    );
    const bytes = Buffer.concat(await response.toArray());
    const { statusCode: status } = response;
    if (status >= 400) {
      throw Object.assign(new Error(`${method} ${path}: ${status} ${bytes}`), {
        status,
      });
    }
    return response.headers['content-type']?.includes('json')
      ? JSON.parse(bytes.toString())
      : bytes;
  };
  return {
    url,
    token,
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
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
