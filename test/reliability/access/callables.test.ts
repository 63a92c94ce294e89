import {
  createAdmin,
  createLogin,
  createMerchant,
  createScanner,
  createStudent,
} from '@/test/fixtures/accounts';
import { getAllDocuments } from '@/test/fixtures/storedData';
import { arrangeValidCall, CALLABLE_NAMES, getOutcome } from '@/test/fixtures/validCalls';
import { ACCESS_TABLE } from './accessTable';

const ACCOUNT_FACTORIES = {
  student: createStudent,
  scanner: createScanner,
  merchant: createMerchant,
  admin: createAdmin,
};

test('the access table lists every callable', () => {
  expect(Object.keys(ACCESS_TABLE).sort()).toEqual([...CALLABLE_NAMES].sort());
});

describe.each(Object.entries(ACCESS_TABLE))('%s', (name, { role, outcomes }) => {
  const allowedCells = Object.entries(outcomes).filter(([, outcome]) => outcome === 'allowed');
  const refusedCells = Object.entries(outcomes).filter(([, outcome]) => outcome !== 'allowed');
  let call;

  function createCaller(column) {
    const createAccount = ACCOUNT_FACTORIES[role];
    if (column === role) return call.caller;
    if (column in ACCOUNT_FACTORIES) return ACCOUNT_FACTORIES[column](call.campus);
    if (column === 'signedOut') return null;
    if (column === 'unregistered') return createLogin(call.campus);
    if (column === 'unverified') return createAccount(call.campus, { emailVerified: false });
    if (column === 'nonOwner') return createAccount(call.campus);
    return createAccount(call.campus, { status: column });
  }

  beforeAll(async () => {
    call = await arrangeValidCall(name);
  });

  test('refuses each unauthorised caller and writes nothing', async () => {
    const callers = await Promise.all(refusedCells.map(([column]) => createCaller(column)));
    const documentsBefore = await getAllDocuments(call.campus);

    const codes = await Promise.all(callers.map((caller) => getOutcome(call.sendAs(caller))));

    expect(refusedCells.map(([column], index) => [column, codes[index]])).toEqual(refusedCells);
    expect(await getAllDocuments(call.campus)).toEqual(documentsBefore);
  });

  test.each(allowedCells.map(([column]) => column))('allows the %s caller', async (column) => {
    const caller = await createCaller(column);

    expect(await getOutcome(call.sendAs(caller))).toBe('allowed');
  });
});

test("resolvePaymentOutcome finds no payment under another student's key", async () => {
  const { campus, request, send } = await arrangeValidCall('createPayment');
  await send();

  const response = await campus.call(await createStudent(campus), 'resolvePaymentOutcome', request);

  expect(response).toEqual({ result: null });
});

test("resolvePaymentOutcome does not void another student's key", async () => {
  const { campus, request, send } = await arrangeValidCall('createPayment');

  await campus.call(await createStudent(campus), 'resolvePaymentOutcome', request);

  expect(await getOutcome(send())).toBe('allowed');
});

test('a suspended caller cannot replay an earlier response', async () => {
  const { campus, caller, send } = await arrangeValidCall('issueQrToken');
  await send();

  await campus.call(await createAdmin(campus), 'suspendAccount', { userId: caller.id });

  expect(await getOutcome(send())).toBe('account_inactive');
});
