import { api } from '@dispensary/domain';

import { routeWithoutTransaction } from '../http/route';
import { endSession, signIn } from './sessions';

export const authRoutes = [
  routeWithoutTransaction(api.health, async ({ services }) => ({
    service: 'dispensary-inventory' as const,
    time: new Date().toISOString(),
    demo: services.config.demo,
  })),
  routeWithoutTransaction(api.signIn, ({ services, body }) =>
    signIn(services, body.email, body.password),
  ),
  routeWithoutTransaction(api.signOut, async ({ services, actor }) => {
    if (actor.session) await endSession(services, actor.session.id);
    return {};
  }),
];
