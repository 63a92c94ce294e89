import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@skaftin/domain/campusTime';
import { FakePayoutProvider } from '@/test/fakes/fakePayoutProvider';
import { createMerchant } from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import { getAllDocuments } from '@/test/fixtures/storedData';
import {
  BANK_DETAILS,
  createMerchantWithBankAccount,
  getBankAccount,
} from '@/test/fixtures/withdrawals';

const NEW_DETAILS = { ...BANK_DETAILS, accountNumber: '99887766554' };

function expireSignIn({ identity }) {
  return { identity: { ...identity, authenticatedAt: Date.now() - HOUR_MS } };
}

test('stores the last four digits and the beneficiary id', async () => {
  const campus = await createCampus();
  const merchant = await createMerchant(campus);

  await campus.call(merchant, 'saveBankAccount', BANK_DETAILS);

  expect(await getBankAccount(campus, merchant)).toEqual({
    merchantId: merchant.id,
    holder: 'Thabo Nkosi',
    bank: 'Standard Bank',
    branchCode: '051001',
    accountLast4: '7890',
    providerBeneficiaryId: expect.any(String),
  });
});

test('puts the full account number in no document and no response', async () => {
  const campus = await createCampus();
  const merchant = await createMerchant(campus);

  const response = await campus.call(merchant, 'saveBankAccount', BANK_DETAILS);

  expect(JSON.stringify([response, await getAllDocuments(campus)])).not.toContain('123457890');
});

test('saves the first bank account without a recent sign-in', async () => {
  const campus = await createCampus();
  const merchant = await createMerchant(campus);

  const response = await campus.call(expireSignIn(merchant), 'saveBankAccount', BANK_DETAILS);

  expect(response.accountLast4).toBe('7890');
});

test('replaces a bank account after a recent sign-in', async () => {
  const campus = await createCampus();
  const merchant = await createMerchantWithBankAccount(campus);

  await campus.call(merchant, 'saveBankAccount', NEW_DETAILS);

  expect(await getBankAccount(campus, merchant)).toMatchObject({ accountLast4: '6554' });
});

test('refuses a replacement without a recent sign-in and writes nothing', async () => {
  const campus = await createCampus();
  const merchant = await createMerchantWithBankAccount(campus);
  const expectedDocuments = await getAllDocuments(campus);

  const call = campus.call(expireSignIn(merchant), 'saveBankAccount', NEW_DETAILS);

  await expect(call).rejects.toMatchObject({ code: 'recent_sign_in_required' });
  expect(await getAllDocuments(campus)).toEqual(expectedDocuments);
});

test('registers no beneficiary for a suspended merchant', async () => {
  const campus = await createCampus();
  const merchant = await createMerchant(campus, { status: 'suspended' });
  const expectedDocuments = await getAllDocuments(campus);

  const call = campus.call(merchant, 'saveBankAccount', BANK_DETAILS);

  await expect(call).rejects.toMatchObject({ code: 'account_inactive' });
  expect(await getAllDocuments(campus)).toEqual(expectedDocuments);
});

test('keeps no beneficiary of a merchant who was deleted during the call', async () => {
  const provider = new FakePayoutProvider();
  const campus = await createCampus({ payoutProvider: provider });
  const merchant = await createMerchant(campus);
  jest.spyOn(provider, 'registerBeneficiary').mockImplementationOnce(async (...parameters) => {
    await campus.db.users.doc(merchant.id).delete();
    return provider.registerBeneficiary(...parameters);
  });

  const call = campus.call(merchant, 'saveBankAccount', BANK_DETAILS);

  await expect(call).rejects.toMatchObject({ code: 'not_registered' });
  expect(provider.beneficiaries).toEqual([]);
});

test('replays the first response without a write, even once the sign-in is old', async () => {
  const campus = await createCampus();
  const merchant = await createMerchant(campus);
  const request = { ...BANK_DETAILS, idempotencyKey: randomUUID() };
  const expectedResponse = await campus.call(merchant, 'saveBankAccount', request);
  const expectedDocuments = await getAllDocuments(campus);

  const response = await campus.call(expireSignIn(merchant), 'saveBankAccount', request);

  expect(response).toEqual(expectedResponse);
  expect(await getAllDocuments(campus)).toEqual(expectedDocuments);
});

test.each([
  ['accountNumber', '123456'],
  ['accountNumber', '12345678901234567'],
  ['accountNumber', '12345678O'],
  ['accountNumber', 123457890],
  ['branchCode', '51001'],
])('refuses %s %p without quoting it', async (field, value) => {
  const campus = await createCampus();
  const merchant = await createMerchant(campus);

  const call = campus.call(merchant, 'saveBankAccount', { ...BANK_DETAILS, [field]: value });

  await expect(call).rejects.toMatchObject({
    code: 'invalid_request',
    details: { field },
    message: expect.not.stringContaining(String(value)),
  });
});
