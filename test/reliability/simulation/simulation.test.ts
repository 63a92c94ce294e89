import { number, object } from 'yup';
import { mapConcurrently } from '@/functions/src/database/mapConcurrently';
import { MODELLED_CALLABLE_NAMES } from './model/calls';
import { OPERATIONS_PER_SEQUENCE, runSequence } from './runSequence';
import type { CallRecord } from './simulation';

const DEFAULT_SEED = 1;
const DEFAULT_OPERATION_COUNT = 1500;
const SEQUENCE_CONCURRENCY = 6;
const TIMEOUT_PER_SEQUENCE_MS = 120_000;

const { SIMULATION_SEED: firstSeed, SIMULATION_OPERATION_COUNT: operationCount } = object({
  SIMULATION_SEED: number().integer().default(DEFAULT_SEED),
  SIMULATION_OPERATION_COUNT: number().integer().positive().default(DEFAULT_OPERATION_COUNT),
}).validateSync({ ...process.env });

// Each sequence has its own seed, so a failure in a long run can be repeated alone.
const sequenceCount = Math.ceil(operationCount / OPERATIONS_PER_SEQUENCE);
const seeds = Array.from({ length: sequenceCount }, (_, index) => firstSeed + index);

test(
  `the handlers agree with the model over ${operationCount} operations from seed ${firstSeed}`,
  async () => {
    const results = await mapConcurrently(seeds, SEQUENCE_CONCURRENCY, runSequence);

    const failure = results.find(({ error }) => error);
    if (failure) throw failure.error;
    // Another seed or a shorter run can miss an outcome by chance.
    if (firstSeed === DEFAULT_SEED && operationCount >= DEFAULT_OPERATION_COUNT) {
      assertCoverage(results.flatMap(({ calls }) => calls));
    }
  },
  sequenceCount * TIMEOUT_PER_SEQUENCE_MS,
);

/** Fails when the generators no longer reach both outcomes of every modelled callable. */
function assertCoverage(calls: CallRecord[]): void {
  const successes = calls.filter(({ response }) => response);
  const refusals = calls.filter(({ refusalCode }) => refusalCode);
  const getNames = (records) => new Set(records.map(({ name }) => name));

  expect(getNames(successes)).toEqual(new Set(MODELLED_CALLABLE_NAMES));
  expect(getNames(refusals)).toEqual(new Set(MODELLED_CALLABLE_NAMES));
  expect(successes.length).toBeGreaterThan(refusals.length);
}
