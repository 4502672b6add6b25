import type { Signature } from '@dispensary/domain';

import type { Work } from '../work';

export const signatureOf = ({ actor, now }: Work): Signature => ({
  at: now,
  by: actor.id,
  byName: actor.displayName,
});
