import { parseStudentPayload } from '@skaftin/domain/qrPayload';
import { createPopulatedCampus } from '@/test/fixtures/populatedCampus';
import { getAllDocuments } from '@/test/fixtures/storedData';
import { arrangeValidCall } from '@/test/fixtures/validCalls';
import { BANK_DETAILS } from '@/test/fixtures/withdrawals';

let campus, student, qrPayload;

/** Returns the collections in which a document's id or data contains `text`. */
async function findCollectionsWith(searchedCampus, text) {
  const names = Object.entries(await getAllDocuments(searchedCampus))
    .filter((pathAndData) => JSON.stringify(pathAndData).includes(text))
    .map(([path]) => path.split('/')[0]);
  return [...new Set(names)].sort();
}

beforeAll(async () => {
  ({ campus, student, qrPayload } = await createPopulatedCampus());
});

test('no document holds a password', async () => {
  expect(await findCollectionsWith(campus, student.password)).toEqual([]);
});

test.each(['utf8', 'base64', 'hex'])(
  'no document holds an account number in %s',
  async (encoding) => {
    const text = Buffer.from(BANK_DETAILS.accountNumber).toString(encoding);

    expect(await findCollectionsWith(campus, text)).toEqual([]);
  },
);

test('no document holds the idempotency key that salts the hash of bank details', async () => {
  const call = await arrangeValidCall('saveBankAccount');

  await call.send();

  expect(await findCollectionsWith(call.campus, call.request.idempotencyKey)).toEqual([]);
});

test("only server-only collections hold a QR token's nonce", async () => {
  const { nonce } = parseStudentPayload(qrPayload);

  expect(await findCollectionsWith(campus, nonce)).toEqual(['idempotencyRecords', 'qrTokens']);
});

test("a payment, which the merchant reads, holds none of the student's private details", async () => {
  const { docs } = await campus.db.payments.get();
  const text = JSON.stringify(docs.map((payment) => payment.data()));
  const details = ['Mokoena', student.email, student.studentNumber, student.cardCode, 'balance'];

  expect(text).toContain('Lerato M.');
  expect(details.filter((detail) => text.includes(detail))).toEqual([]);
});
