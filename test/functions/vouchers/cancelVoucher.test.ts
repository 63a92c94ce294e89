import { createMerchant, createStudent } from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import { getBalanceCents, getVoucher } from '@/test/fixtures/storedData';

async function createVoucherFixture() {
  const campus = await createCampus({ isClockFrozen: true });
  const student = await createStudent(campus, { balanceCents: 2000 });
  await campus.call(student, 'requestVoucher');
  return { campus, student };
}

test('a voucher can be cancelled 1 ms before the cut-off', async () => {
  const { campus, student } = await createVoucherFixture();
  campus.setTime('09:59:59.999');

  await campus.call(student, 'cancelVoucher');

  expect(await getVoucher(campus, student)).toMatchObject({ status: 'cancelled' });
});

test('a cancellation exactly at the cut-off is refused', async () => {
  const { campus, student } = await createVoucherFixture();
  campus.setTime('10:00');

  await expect(campus.call(student, 'cancelVoucher')).rejects.toMatchObject({
    code: 'cutoff_passed',
  });
});

test('a cancellation debits the stored value after the setting has changed', async () => {
  const { campus, student } = await createVoucherFixture();
  await campus.db.settings.update({ voucherValueCents: 6000 });

  await campus.call(student, 'cancelVoucher');

  expect(await getBalanceCents(campus, student)).toBe(2000);
});

test('a voucher with one cent spent cannot be cancelled', async () => {
  const { campus, student } = await createVoucherFixture();
  const merchant = await createMerchant(campus);
  await campus.call(student, 'createPayment', { merchantId: merchant.id, amountCents: 1 });

  await expect(campus.call(student, 'cancelVoucher')).rejects.toMatchObject({
    code: 'partly_spent',
  });
});

test('a cancelled voucher cannot be cancelled again', async () => {
  const { campus, student } = await createVoucherFixture();
  await campus.call(student, 'cancelVoucher');

  await expect(campus.call(student, 'cancelVoucher')).rejects.toMatchObject({
    code: 'no_active_voucher',
  });
});

test("yesterday's voucher cannot be cancelled", async () => {
  const { campus, student } = await createVoucherFixture();
  campus.setTime('00:00', '2027-02-17');

  await expect(campus.call(student, 'cancelVoucher')).rejects.toMatchObject({
    code: 'no_active_voucher',
  });
});
