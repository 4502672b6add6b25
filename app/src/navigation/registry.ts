import { screens as accounts } from '@/features/accounts/routes';
import { screens as approvals } from '@/features/approvals/routes';
import { screens as audits } from '@/features/audits/routes';
import { screens as catalog } from '@/features/catalog/routes';
import { screens as feeds } from '@/features/feeds/routes';
import { screens as home } from '@/features/home/routes';
import { screens as imports } from '@/features/imports/routes';
import { screens as moves } from '@/features/moves/routes';
import { screens as regulator } from '@/features/regulator/routes';
import { screens as reports } from '@/features/reports/routes';
import { screens as scanning } from '@/features/scanning/routes';
import { screens as session } from '@/features/session/routes';
import { screens as settings } from '@/features/settings/routes';
import { screens as stock } from '@/features/stock/routes';
import { screens as sync } from '@/features/sync/routes';
import { screens as transfers } from '@/features/transfers/routes';

import type { NamedScreen, SessionStage } from './types';

const features = [
  accounts,
  approvals,
  audits,
  catalog,
  feeds,
  home,
  imports,
  moves,
  regulator,
  reports,
  scanning,
  session,
  settings,
  stock,
  sync,
  transfers,
];

const all = features.flatMap(screens =>
  Object.entries(screens).map(
    ([name, screen]) => ({ name, ...screen }) as NamedScreen,
  ),
);

export const screensByStage: Record<SessionStage, NamedScreen[]> = {
  signedOut: all.filter(screen => screen.stage === 'signedOut'),
  signedIn: all.filter(screen => screen.stage === 'signedIn'),
  inLocation: all.filter(screen => screen.stage !== 'signedOut'),
};
