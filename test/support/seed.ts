/** Makes every property test repeatable and quick. `PITLAMP_SEED` tries another seed. */
import fc from 'fast-check';

fc.configureGlobal({ seed: Number(process.env.PITLAMP_SEED ?? 2027), numRuns: 100 });
