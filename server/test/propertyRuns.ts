/** Seeded, so that a failure repeats. SEED and RUNS explore further. */
export const propertyRuns = {
  seed: Number(process.env.SEED ?? 1),
  numRuns: Number(process.env.RUNS ?? 30),
};
