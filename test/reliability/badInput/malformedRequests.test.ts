import fc from 'fast-check';
import { validateRequest } from '@/functions/src/calls/validateRequest';
import { fetchIdToken, postCallable } from '@/test/fixtures/httpCalls';
import { getAllDocuments } from '@/test/fixtures/storedData';
import { arrangeValidCall, CALLABLE_NAMES, getOutcome } from '@/test/fixtures/validCalls';
import {
  createInvalidRequests,
  getDeclaredFields,
  listFields,
  replaceField,
} from './invalidRequests';

describe.each(CALLABLE_NAMES)('%s', (name) => {
  let call, request;

  beforeAll(async () => {
    call = await arrangeValidCall(name);
    request = getDeclaredFields(name, call.request);
  });

  test('refuses each malformed request as invalid_request and writes nothing', async () => {
    const documentsBefore = await getAllDocuments(call.campus);

    const unexpectedOutcomes = {};
    for (const [description, data] of createInvalidRequests(name, request)) {
      const outcome = await getOutcome(call.sendData(data));
      if (outcome !== 'invalid_request') unexpectedOutcomes[description] = outcome;
    }

    expect(unexpectedOutcomes).toEqual({});
    expect(await getAllDocuments(call.campus)).toEqual(documentsBefore);
  });

  test('validates any JSON value in any field without an internal error', async () => {
    const paths = [['unknownField'], ...listFields(request).map(({ path }) => path)];
    const validateData = async (data) => validateRequest(name, data);

    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...paths), fc.jsonValue(), async (path, value) => {
        const outcome = await getOutcome(validateData(replaceField(request, path, value)));

        expect(['allowed', 'invalid_request']).toContain(outcome);
      }),
      { seed: 1, numRuns: 20 * paths.length },
    );
  });
});

test('an unknown field is not stored', async () => {
  const { campus, request, sendData } = await arrangeValidCall('updateSettings');

  await sendData(replaceField(request, ['mealWindow', 'isFree'], true));

  expect((await campus.db.mealWindows.doc('lunch').get()).data()).toEqual(request.mealWindow);
});

test('over HTTP, a field under a __proto__ key counts as missing', async () => {
  const { campus, caller, request } = await arrangeValidCall('createPayment');
  const { amountCents, ...otherFields } = request;
  const data = { ...otherFields, ...JSON.parse('{"__proto__": {"amountCents": 1000}}') };

  const { body } = await postCallable(campus, await fetchIdToken(caller), 'createPayment', data);

  expect(body).toMatchObject({
    error: { details: { code: 'invalid_request', field: 'amountCents' } },
  });
});
