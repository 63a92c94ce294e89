import { randomBytes } from 'node:crypto';
import { ManualPayoutProvider } from '@/functions/src/withdrawals/manualPayoutProvider';
import { createEmptyProject } from '@/test/fixtures/campus';
import { getAllDocuments } from '@/test/fixtures/storedData';
import { BANK_DETAILS } from '@/test/fixtures/withdrawals';

function createProvider({ db }, keyByteCount = 32) {
  return new ManualPayoutProvider(db, randomBytes(keyByteCount).toString('base64'));
}

test('returns a registered account number with its leading zeros', async () => {
  const provider = createProvider(createEmptyProject());

  const beneficiaryId = await provider.registerBeneficiary('merchant-1', BANK_DETAILS);

  expect(await provider.getAccountNumber(beneficiaryId)).toBe('00123457890');
});

test('cannot decrypt with another key', async () => {
  const project = createEmptyProject();
  const beneficiaryId = await createProvider(project).registerBeneficiary(
    'merchant-1',
    BANK_DETAILS,
  );

  const accountNumber = createProvider(project).getAccountNumber(beneficiaryId);

  await expect(accountNumber).rejects.toThrow('unable to authenticate data');
});

test('cannot decrypt a ciphertext that was copied to another beneficiary', async () => {
  const project = createEmptyProject();
  const provider = createProvider(project);
  const beneficiaryId = await provider.registerBeneficiary('merchant-1', BANK_DETAILS);
  const beneficiaries = project.db.firestore.collection('payoutBeneficiaries');
  await beneficiaries.doc('copy').set((await beneficiaries.doc(beneficiaryId).get()).data());

  await expect(provider.getAccountNumber('copy')).rejects.toThrow('unable to authenticate data');
});

test("removes a merchant's current and replaced beneficiaries, and no others", async () => {
  const project = createEmptyProject();
  const provider = createProvider(project);
  await provider.registerBeneficiary('merchant-1', BANK_DETAILS);
  await provider.registerBeneficiary('merchant-1', { ...BANK_DETAILS, accountNumber: '7654321' });
  const otherId = await provider.registerBeneficiary('merchant-2', BANK_DETAILS);

  await provider.removeBeneficiaries('merchant-1');

  expect(Object.keys(await getAllDocuments(project))).toEqual([`payoutBeneficiaries/${otherId}`]);
});

test('rejects a key of the wrong length', () => {
  expect(() => createProvider(createEmptyProject(), 16)).toThrow(
    'encryptionKey must be 32 bytes in base64, received 16 bytes',
  );
});
