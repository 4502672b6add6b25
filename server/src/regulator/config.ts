export interface RegulatorConfig {
  /** Addresses that admins may use besides Metrc's own. */
  extraAddresses: string[];
  /** P3: how long the regulator's history gets to show a send that had no answer. */
  settleMs: number;
  timeoutMs: number;
  /** Where the demo's stand-in listens in this run. */
  standInAddress?: string;
}

export const defaultRegulatorConfig = (demo = false): RegulatorConfig => ({
  extraAddresses: [],
  settleMs: demo ? 3000 : 300_000,
  timeoutMs: demo ? 5000 : 30_000,
});

/** Stored in place of the demo stand-in's address, whose port changes with each run. */
export const DEMO_ADDRESS = 'http://stand-in.invalid';

const METRC_ADDRESS = /^https:\/\/(sandbox-)?api-[a-z]{2,4}\.metrc\.com$/;

/**
 * Where calls for an address go, or nothing if it is not allowed: an admin of
 * one organization must not aim the server at its own network. Anyone can sign
 * in to the demo, so it never calls Metrc.
 */
export function resolveAddress(
  { demo, regulator }: { demo: boolean; regulator: RegulatorConfig },
  address: string,
) {
  if (address === DEMO_ADDRESS) return regulator.standInAddress;
  const allowed =
    regulator.extraAddresses.includes(address) ||
    (!demo && METRC_ADDRESS.test(address));
  return allowed ? address : undefined;
}
