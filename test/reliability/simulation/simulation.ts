import { randomUUID } from 'node:crypto';
import { formatStudentPayload } from '@skaftin/domain/qrPayload';
import { RefusalError } from '@skaftin/domain/refusals';
import {
  createAdmin,
  createMerchant,
  createScanner,
  createStudent,
  type Account,
} from '@/test/fixtures/accounts';
import { createCampus, DINING_PLANS } from '@/test/fixtures/campus';
import { applyCall } from './model/calls';
import { createModel } from './model/state';
import type { Random } from './random';

export interface CallRecord {
  caller: Account;
  name: string;
  request: { idempotencyKey: string };
  calledAt: number;
  response?: object;
  refusalCode?: string;
}

export type Simulation = Awaited<ReturnType<typeof createSimulation>>;

/** Creates a campus with one student on each dining plan, and a model in the same state. */
export async function createSimulation(random: Random) {
  const campus = await createCampus({ isClockFrozen: true });
  const createPlanStudent = async (plan) => ({
    ...(await createStudent(campus, { diningPlanId: plan.id })),
    plan,
  });
  const [admin, scanners, merchants, students] = await Promise.all([
    createAdmin(campus),
    Promise.all([createScanner(campus), createScanner(campus)]),
    Promise.all([createMerchant(campus), createMerchant(campus)]),
    Promise.all(DINING_PLANS.map(createPlanStudent)),
  ]);
  const startedAt = campus.clock.getNow();
  const model = createModel(startedAt, students);
  const calls: CallRecord[] = [];
  return { campus, model, random, startedAt, admin, scanners, merchants, students, calls };
}

/** Sends one request to the handler and to the model, and asserts that the outcomes agree. */
export async function compareCall(
  { campus, model, calls }: Simulation,
  caller: Account,
  name: string,
  fields = {},
): Promise<CallRecord> {
  const request = { idempotencyKey: randomUUID(), ...fields };
  const call: CallRecord = { caller, name, request, calledAt: model.now };
  calls.push(call);
  try {
    call.response = await campus.call(caller, name, request);
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
    call.refusalCode = error.code;
  }

  const generatedId = getGeneratedId(call.response);
  const expected = applyCall(model, { name, callerId: caller.id, request, generatedId });
  const expectedOutcomes = expected.refusalCodes ?? ['success'];
  expect(call.refusalCode ?? 'success').toMatch(new RegExp(`^(${expectedOutcomes.join('|')})$`));
  if (expected.response) expect(call.response).toMatchObject(expected.response);
  return call;
}

function getGeneratedId(response): string | undefined {
  if (response?.token) return formatStudentPayload(response.token);
  return response?.payment?.id ?? response?.withdrawalId;
}
