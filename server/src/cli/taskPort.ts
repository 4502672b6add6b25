import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, type IncomingMessage, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { json, text } from 'node:stream/consumers';

import { hashToken, newToken } from '../auth/secrets';
import type { Services } from '../services';
import { explainFailure } from './explainFailure';
import { performTask, type Task } from './tasks';

const LOOPBACK = '127.0.0.1';

const addressFile = (dataDir: string) => join(dataDir, 'running.json');

/**
 * Only one process can open the embedded database, so commands hand their work
 * to it: on a loopback port of its own, with a token that only the owner of the
 * data folder can read. Resolves to the function that closes the port.
 */
export async function acceptTasks(services: Services, dataDir: string) {
  const token = newToken();
  const server = createServer(async (call, response) => {
    if (hashToken(call.headers.authorization ?? '') !== hashToken(token)) {
      return response
        .writeHead(401)
        .end('The running server refused the command.');
    }
    try {
      response.end(await performTask(services, (await json(call)) as Task));
    } catch (error) {
      response.writeHead(422).end(explainFailure(error));
    }
  });
  await once(server.listen(0, LOOPBACK), 'listening');
  const { port } = server.address() as AddressInfo;
  await writeFile(addressFile(dataDir), JSON.stringify({ port, token }), {
    mode: 0o600,
  });

  return async () => {
    await rm(addressFile(dataDir), { force: true });
    await once(server.close(), 'close');
  };
}

/** Throws `inUse` when the database is held by something other than a ready server. */
export async function sendTask(dataDir: string, task: Task, inUse: Error) {
  let response: IncomingMessage;
  try {
    const { port, token } = JSON.parse(
      await readFile(addressFile(dataDir), 'utf8'),
    );
    const call = request({
      host: LOOPBACK,
      port,
      method: 'POST',
      agent: false,
      headers: { authorization: token },
    });
    [response] = await once(call.end(JSON.stringify(task)), 'response');
  } catch {
    throw inUse;
  }
  const answer = await text(response);
  if (response.statusCode !== 200) throw new Error(answer);
  return answer;
}
