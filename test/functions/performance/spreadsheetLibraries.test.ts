import { createFunctions } from '@/functions/src/createFunctions';
import { admitStudent, createAdmissionParties } from '@/test/fixtures/admissions';
import { createPaymentParties, payMerchant } from '@/test/fixtures/payments';

jest.mock('@e965/xlsx', () => mockFailLoading('@e965/xlsx'));
jest.mock('chardet', () => mockFailLoading('chardet'));
jest.mock('fflate', () => mockFailLoading('fflate'));
jest.mock('papaparse', () => mockFailLoading('papaparse'));

function mockFailLoading(packageName: string) {
  throw new Error(`${packageName} was loaded`);
}

test('the functions are defined without a spreadsheet library', () => {
  expect(createFunctions(jest.fn())).toHaveProperty('admitStudent');
});

test('an admission loads no spreadsheet library', async () => {
  const parties = await createAdmissionParties();

  await expect(admitStudent(parties)).resolves.toMatchObject({ fullName: 'Lerato Mokoena' });
});

test('a payment loads no spreadsheet library', async () => {
  const parties = await createPaymentParties();

  await expect(payMerchant(parties, 3000)).resolves.toMatchObject({ status: 'approved' });
});

test('an export loads its spreadsheet library on demand', async () => {
  const { campus, merchant } = await createPaymentParties();

  await expect(campus.call(merchant, 'exportStatement', { month: '2027-02' })).rejects.toThrow(
    'papaparse was loaded',
  );
});
