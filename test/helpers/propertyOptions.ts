/** Returns fast-check options. `PROPERTY_SEED` and `PROPERTY_RUN_FACTOR` widen a local search. */
export function getPropertyOptions(runCount: number) {
  return {
    seed: Number(process.env.PROPERTY_SEED ?? 20270108),
    numRuns: runCount * Number(process.env.PROPERTY_RUN_FACTOR ?? 1),
  };
}
