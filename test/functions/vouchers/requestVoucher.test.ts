import { createAdmin, createStudent } from '@/test/fixtures/accounts';
import { createCampus, DINING_PLANS } from '@/test/fixtures/campus';
import { getBalanceCents, getLedgerEntries } from '@/test/fixtures/storedData';

const RECESS = { name: 'Recess', startDate: '2027-02-16', endDate: '2027-02-16' };

test('a voucher has the configured value', async () => {
  const campus = await createCampus({ settings: { voucherValueCents: 5250 } });
  const student = await createStudent(campus);

  const { voucher } = await campus.call(student, 'requestVoucher');

  expect(voucher).toMatchObject({
    date: '2027-02-16',
    valueCents: 5250,
    spentCents: 0,
    status: 'active',
    issuedBy: 'self',
  });
});

test('a request posts one voucher_credit entry', async () => {
  const campus = await createCampus();
  const student = await createStudent(campus);

  await campus.call(student, 'requestVoucher');

  expect(await getLedgerEntries(campus, student)).toMatchObject([
    { kind: 'voucher_credit', amountCents: 4500 },
  ]);
});

test('a request 1 ms before the cut-off credits the wallet', async () => {
  const campus = await createCampus({ time: '09:59:59.999', isClockFrozen: true });
  const student = await createStudent(campus);

  await campus.call(student, 'requestVoucher');

  expect(await getBalanceCents(campus, student)).toBe(4500);
});

test.each([
  ['exactly at the cut-off', 'cutoff_passed', { time: '10:00' }, {}],
  ['on a closed date', 'campus_closed', { settings: { closedRanges: [RECESS] } }, {}],
  ['on a plan without lunch', 'not_eligible', {}, { diningPlanId: 'breakfast-and-dinner' }],
  ['without a plan', 'not_eligible', {}, { diningPlanId: null }],
  ['without a roster row', 'not_eligible', {}, { isLinked: false }],
  [
    'on a weekday plan on Saturday',
    'not_eligible',
    { date: '2027-02-20' },
    { diningPlanId: 'weekday-lunch' },
  ],
])('a request %s is refused with %s', async (_description, code, campusOptions, studentOptions) => {
  const campus = await createCampus({ ...campusOptions, isClockFrozen: true });
  const student = await createStudent(campus, studentOptions);

  await expect(campus.call(student, 'requestVoucher')).rejects.toMatchObject({ code });
});

test('a plan with hall lunch only gives no voucher', async () => {
  const campus = await createCampus();
  const student = await createStudent(campus);
  const [fullBoard] = DINING_PLANS;
  const admin = await createAdmin(campus);
  await campus.call(admin, 'saveDiningPlan', { ...fullBoard, lunchVoucherEligible: false });

  await expect(campus.call(student, 'requestVoucher')).rejects.toMatchObject({
    code: 'not_eligible',
  });
});

test('a second request on one date is refused', async () => {
  const campus = await createCampus();
  const student = await createStudent(campus);
  await campus.call(student, 'requestVoucher');

  await expect(campus.call(student, 'requestVoucher')).rejects.toMatchObject({
    code: 'already_issued',
  });
});

test("at campus midnight a new voucher adds to yesterday's unspent value", async () => {
  const campus = await createCampus({ isClockFrozen: true });
  const student = await createStudent(campus);
  await campus.call(student, 'requestVoucher');
  campus.setTime('00:00', '2027-02-17');

  await campus.call(student, 'requestVoucher');

  expect(await getBalanceCents(campus, student)).toBe(9000);
});

test('a request after a cancellation has its own ledger entry', async () => {
  const campus = await createCampus();
  const student = await createStudent(campus);
  await campus.call(student, 'requestVoucher');
  await campus.call(student, 'cancelVoucher');

  await campus.call(student, 'requestVoucher');

  const entries = await getLedgerEntries(campus, student);
  expect(entries.map((entry) => entry.amountCents)).toEqual([4500, -4500, 4500]);
});
