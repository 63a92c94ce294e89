import fc from 'fast-check';
import { assertInvariants, readStoredState } from '@/test/fixtures/invariants';
import {
  assertCleanReconciliation,
  assertLedgerIsAppendOnly,
  assertMonthlyReports,
  assertStateMatchesModel,
} from './assertions';
import { runRandomOperation } from './operations';
import { createRandom } from './random';
import { createSimulation, type CallRecord, type Simulation } from './simulation';

export const OPERATIONS_PER_SEQUENCE = 250;
const OPERATIONS_PER_STATE_CHECK = 25;
const REPORTED_CALL_COUNT = 25;

/**
 * Runs the operations that `seed` generates on a new campus. A failure is returned, because a
 * rejection would end the test while other sequences are still running.
 */
export async function runSequence(seed: number): Promise<{ calls: CallRecord[]; error?: Error }> {
  let calls: CallRecord[] = [];
  const property = fc.asyncProperty(fc.gen(), async (generate) => {
    const simulation = await createSimulation(createRandom(generate));
    calls = simulation.calls;
    await runOperations(simulation);
    await assertMonthlyReports(simulation);
    await assertCleanReconciliation(simulation);
  });

  // No shrinking: each attempt would repeat the whole sequence on the emulator.
  const result = await fc.check(property, { seed, numRuns: 1, unbiased: true, endOnFailure: true });
  if (!result.failed) return { calls };
  return { calls, error: new Error(formatFailure(seed, calls), { cause: result.errorInstance }) };
}

async function runOperations(simulation: Simulation): Promise<void> {
  let earlierState = await readStoredState(simulation.campus);
  for (let count = 1; count <= OPERATIONS_PER_SEQUENCE; count += 1) {
    await runRandomOperation(simulation);
    if (count % OPERATIONS_PER_STATE_CHECK !== 0) continue;

    const state = await readStoredState(simulation.campus);
    assertInvariants(state);
    assertLedgerIsAppendOnly(earlierState, state);
    assertStateMatchesModel(state, simulation.model);
    earlierState = state;
  }
}

function formatFailure(seed: number, calls: CallRecord[]): string {
  return [
    `the sequence with seed ${seed} failed after ${calls.length} calls. To repeat it:`,
    `SIMULATION_SEED=${seed} SIMULATION_OPERATION_COUNT=${OPERATIONS_PER_SEQUENCE} npm test -- test/reliability/simulation`,
    'Last calls:',
    ...calls.slice(-REPORTED_CALL_COUNT).map(formatCall),
  ].join('\n');
}

function formatCall({ calledAt, caller, name, request, response, refusalCode }: CallRecord) {
  const { idempotencyKey, ...fields } = request;
  const outcome = response ? 'success' : (refusalCode ?? 'error');
  return `${new Date(calledAt).toISOString()} ${caller.id} ${name} ${JSON.stringify(fields)}: ${outcome}`;
}
