import { formatMerchantPayload, formatStudentPayload } from '@skaftin/domain/qrPayload';
import { getAllDocuments } from '@/test/fixtures/storedData';
import { arrangeValidCall, getOutcome } from '@/test/fixtures/validCalls';

const UNUSABLE_SCANS = [
  ['a shop code', formatMerchantPayload('kota-corner')],
  ['a forged entry code', formatStudentPayload({ userId: 'lerato', nonce: '0'.repeat(32) })],
  ['an entry code with a slash', formatStudentPayload({ userId: 'a/b', nonce: '0'.repeat(32) })],
  ['a URL', 'https://example.com/menu?table=4'],
  ['a Wi-Fi code', 'WIFI:T:WPA;S:Campus;P:example;;'],
  ['a contact card', 'BEGIN:VCARD\nFN:Zoë\nEND:VCARD'],
  ['a relative path', '../../wallets'],
  ['a reserved id', '__name__'],
  ['binary data', '\u0000\u0001\uFFFD'],
  ['4,096 characters', '9'.repeat(4096)],
];

async function expectRefusal({ campus, request, sendData }, fields, expectedCode) {
  const documentsBefore = await getAllDocuments(campus);

  expect(await getOutcome(sendData({ ...request, ...fields }))).toBe(expectedCode);
  expect(await getAllDocuments(campus)).toEqual(documentsBefore);
}

describe.each([
  ['admitStudent', 'qr', 'unknown_code'],
  ['admitStudentByCard', 'card', 'unknown_card'],
  ['issueVoucherByCard', 'studentNumber', 'unknown_student_number'],
  ['createCharge', 'qr', 'unknown_code'],
  ['createCharge', 'card', 'unknown_card'],
])('%s by %s', (name, method, expectedCode) => {
  let call;

  beforeAll(async () => {
    call = await arrangeValidCall(name);
  });

  test.each(UNUSABLE_SCANS)(`refuses %s as ${expectedCode}`, async (_description, text) => {
    const fields = name === 'admitStudent' ? { qrPayload: text } : { student: { method, text } };

    await expectRefusal(call, fields, expectedCode);
  });
});

test("createPayment refuses a student's id as unknown_merchant", async () => {
  const call = await arrangeValidCall('createPayment');

  await expectRefusal(call, { merchantId: call.caller.id }, 'unknown_merchant');
});

test.each([
  ['createPayment', { merchantId: 'missing' }, 'unknown_merchant'],
  ['approvePayment', { paymentId: 'missing' }, 'not_found'],
  ['refundPayment', { paymentId: 'missing' }, 'not_found'],
  ['admitStudent', { residenceId: 'missing' }, 'not_found'],
  ['activateAccount', { userId: 'missing' }, 'not_found'],
  ['suspendAccount', { userId: 'constructor' }, 'not_found'],
  ['getPerson', { source: 'rosterRow', id: 'constructor' }, 'not_found'],
  ['saveStudent', { residenceId: 'constructor' }, 'unknown_residence'],
  ['exportPayoutBatch', { batchId: 'missing' }, 'not_found'],
  ['markWithdrawalFailed', { withdrawalId: 'missing' }, 'not_found'],
  ['createPayment', { amountCents: 999_999_999 }, 'insufficient_funds'],
  ['requestWithdrawal', { amountCents: 999_999_999 }, 'insufficient_funds'],
  ['refundPayment', { amountCents: 999_999_999 }, 'refund_exceeds_payment'],
  ['registerAccount', { role: 'admin', studentNumber: null }, 'invalid_request'],
  ['getMonthlyReport', { month: '2999-12' }, 'invalid_request'],
  ['exportStatement', { month: '2027-13' }, 'invalid_request'],
  ['listAuditEvents', { cursor: 'missing' }, 'not_found'],
  ['listPayoutBatches', { cursor: '-1' }, 'invalid_request'],
  ['listPayoutBatches', { cursor: '1e400' }, 'invalid_request'],
  ['searchPeople', { cursor: 'account//Lerato' }, 'invalid_request'],
  ['searchPeople', { cursor: 'wallets/lerato/Lerato' }, 'invalid_request'],
])('%s refuses %j as %s', async (name, fields, expectedCode) => {
  await expectRefusal(await arrangeValidCall(name), fields, expectedCode);
});

test.each(['2027-02-30', '+010000-01', '-000001-01'])(
  'updateSettings refuses the closed date %s',
  async (date) => {
    const call = await arrangeValidCall('updateSettings');
    const addedClosedRange = { name: 'Recess', startDate: date, endDate: date };

    await expectRefusal(call, { addedClosedRange }, 'invalid_request');
  },
);
