import { idSchema, type JoinResult } from '@dispensary/domain';

import { requireAccess, requireLocation } from '../auth/actor';
import { authenticate } from '../auth/sessions';
import { ApiError } from '../http/errors';
import type { Services } from '../services';
import { channels } from './live';

const LONGEST_TIMER_MS = 2 ** 31 - 1;

const refusalOf = (error: unknown) =>
  error instanceof ApiError
    ? error.body
    : { code: 'server_error', message: 'The server is not ready' };

/** Checks the token on connecting, and again with the location on each join. */
export function admitDevices(services: Services) {
  const { io } = services.live;

  io.use(async (socket, next) => {
    try {
      socket.data.actor = await authenticate(
        services,
        socket.handshake.auth.token,
      );
      requireAccess(socket.data.actor, 'member');
      next();
    } catch (error) {
      const data = refusalOf(error);
      next(Object.assign(new Error(data.message), { data }));
    }
  });

  io.on('connection', socket => {
    const { id, orgId, session } = socket.data.actor;
    if (!session) return void socket.disconnect(true);
    void socket.join([
      channels.organization(orgId),
      channels.user(id),
      channels.session(session.id),
    ]);

    const remaining = Math.min(
      Date.parse(session.expiresAt) - Date.now(),
      LONGEST_TIMER_MS,
    );
    const expiry = setTimeout(() => socket.disconnect(true), remaining);
    socket.on('disconnect', () => clearTimeout(expiry));

    let following: string | undefined;
    async function join(requested: unknown): Promise<JoinResult> {
      const locationId = idSchema.catch('').parse(requested);
      requireLocation(
        await authenticate(services, socket.handshake.auth.token),
        locationId,
      );
      if (following) void socket.leave(following);
      following = channels.location(locationId);
      await socket.join(following);
      return { ok: true };
    }
    socket.on('join', async (locationId, reply) => {
      const result = await join(locationId).catch((error): JoinResult => ({
        ok: false,
        ...refusalOf(error),
      }));
      if (typeof reply === 'function') reply(result);
    });
  });
}
