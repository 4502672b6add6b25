import { api } from '@dispensary/domain';

import { needsSetup, setUp } from '../accounts/firstRun';
import { route, routeWithoutTransaction } from '../http/route';
import { changePassword, redeemCode } from './passwords';
import { endSession, signIn } from './sessions';

export const authRoutes = [
  routeWithoutTransaction(api.health, async ({ services }) => ({
    service: 'dispensary-inventory' as const,
    time: new Date().toISOString(),
    demo: services.config.demo,
    needsSetup: await needsSetup(services),
  })),
  routeWithoutTransaction(api.signIn, ({ services, body }) =>
    signIn(services, body.email, body.password),
  ),
  routeWithoutTransaction(api.signOut, async ({ services, actor }) => {
    if (actor.session) await endSession(services, actor.session.id);
    return {};
  }),
  routeWithoutTransaction(api.setUp, ({ services, body }) =>
    setUp(services, body),
  ),
  routeWithoutTransaction(api.redeemCode, ({ services, body }) =>
    redeemCode(services, body),
  ),
  route(api.changePassword, (work, { body }) => changePassword(work, body)),
];
