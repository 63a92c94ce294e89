import { createStudent } from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import { getAllDocuments } from '@/test/fixtures/storedData';
import { arrangeValidCall, CALLABLE_NAMES } from '@/test/fixtures/validCalls';

/** Every other callable is tested as one that changes data. */
const READ_ONLY_NAMES = [
  'exportMonthlyReport',
  'exportStatement',
  'getAdmissionCounts',
  'getCampusOverview',
  'getMerchant',
  'getMonthlyReport',
  'getPayoutBatch',
  'getPayoutSummary',
  'getPerson',
  'getReconciliation',
  'getServerTime',
  'getStatementSummary',
  'listAuditEvents',
  'listPayoutBatches',
  'listPendingAccounts',
  'previewCardVoucher',
  'previewPayoutBatch',
  'searchPeople',
];

const IDEMPOTENT_NAMES = CALLABLE_NAMES.filter(
  (name) => !READ_ONLY_NAMES.includes(name) && name !== 'exportPayoutBatch',
);

test.each(READ_ONLY_NAMES)('%s writes nothing', async (name) => {
  const { campus, send } = await arrangeValidCall(name);
  const documentsBefore = await getAllDocuments(campus);

  await send();

  expect(await getAllDocuments(campus)).toEqual(documentsBefore);
});

test.each(IDEMPOTENT_NAMES)('a retry of %s has the same result and no effect', async (name) => {
  const { campus, send } = await arrangeValidCall(name);
  const initialDocuments = await getAllDocuments(campus);
  const droppedResponse = await send();
  const committedDocuments = await getAllDocuments(campus);

  const response = await send();

  expect(response).toEqual(droppedResponse);
  expect(committedDocuments).not.toEqual(initialDocuments);
  expect(await getAllDocuments(campus)).toEqual(committedDocuments);
});

test('a retry of exportPayoutBatch returns the same file and audits both disclosures', async () => {
  const { campus, caller, send } = await arrangeValidCall('exportPayoutBatch');
  const droppedResponse = await send();

  const response = await send();

  const { items } = await campus.call(caller, 'listAuditEvents', { cursor: null });
  expect(response).toEqual(droppedResponse);
  expect(items.map(({ summary }) => summary).sort()).toEqual([
    'Created payout batch 1 for R50.00',
    'Exported payout batch 1',
    'Exported payout batch 1',
  ]);
});

test('a retry of deleteAccount reports the balance that the first call forfeited', async () => {
  const campus = await createCampus();
  const student = await createStudent(campus, { balanceCents: 4500 });
  await campus.call(student, 'deleteAccount', { forfeitCents: 4500 });

  const response = await campus.call(student, 'deleteAccount', { forfeitCents: 4500 });

  expect(response).toEqual({ forfeitedCents: 4500 });
});

test.each([
  ['requestVoucher', 'cancelVoucher', {}],
  ['cancelVoucher', 'requestVoucher', {}],
  ['suspendAccount', 'reinstateAccount', {}],
  ['updateSettings', 'updateSettings', { voucherValueCents: 6000, addedClosedRange: undefined }],
  ['saveBankAccount', 'saveBankAccount', { accountNumber: '99887766554' }],
  ['replaceCard', 'replaceCard', { cardCode: '7001000999' }],
])('a late retry of %s does not undo a later %s', async (name, laterName, changedFields) => {
  const { campus, caller, request, send } = await arrangeValidCall(name);
  const { idempotencyKey, ...fields } = request;
  const droppedResponse = await send();
  await campus.call(caller, laterName, { ...fields, ...changedFields });
  const documentsBefore = await getAllDocuments(campus);

  const response = await send();

  expect(response).toEqual(droppedResponse);
  expect(await getAllDocuments(campus)).toEqual(documentsBefore);
});

test.each(['requestVoucher', 'admitStudent', 'approvePayment'])(
  'a retry of %s on the next day, after its deadline, has the same result',
  async (name) => {
    const { campus, send } = await arrangeValidCall(name);
    const droppedResponse = await send();
    campus.setTime('11:00', '2027-02-17');

    expect(await send()).toEqual(droppedResponse);
  },
);
