/** Calls the API. `request` gives any answer; the verbs give the body, or throw on a refusal. */
export function apiClient(url, token?) {
  async function request(method, path, body?) {
    const response = await fetch(`${url}/api${path}`, {
      method,
      headers: token ? { authorization: `Bearer ${token}` } : {},
      body:
        body instanceof Uint8Array || typeof body === 'string'
          ? body
          : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson
        ? await response.json()
        : Buffer.from(await response.arrayBuffer()),
    };
  }

  const verb = method => async (path, body?) => {
    const answer = await request(method, path, body);
    if (answer.status < 300) return answer.body;
    throw Object.assign(new Error(), answer.body, {
      status: answer.status,
      request: `${method} ${path}`,
    });
  };

  return {
    token,
    request,
    get: verb('GET'),
    post: verb('POST'),
    put: verb('PUT'),
    patch: verb('PATCH'),
    delete: verb('DELETE'),
  };
}
