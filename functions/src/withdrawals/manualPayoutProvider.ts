import { createHmac } from 'node:crypto';
import type { BankDetails } from '@skaftin/domain/banks';
import type { CollectionReference } from 'firebase-admin/firestore';
import { getCollection, type Database } from '../database/database';
import { deleteDocuments } from '../database/pagedQueries';
import { decryptText, deriveKey, encryptText, type EncryptedText } from './encryption';
import type { PayoutOutcome, PayoutProvider } from './payoutProvider';

interface Beneficiary {
  merchantId: string;
  encryptedAccountNumber: EncryptedText;
}

/** Accepts every payout at once. Admins then pay it through the university's own banking. */
export class ManualPayoutProvider implements PayoutProvider {
  private readonly beneficiaries: CollectionReference<Beneficiary, Beneficiary>;
  private readonly cipherKey: Buffer;
  private readonly idKey: Buffer;

  /** `encryptionKey` is 32 bytes in base64. */
  constructor(db: Database, encryptionKey: string) {
    this.beneficiaries = getCollection<Beneficiary>(db.firestore, 'payoutBeneficiaries');
    this.cipherKey = deriveKey(encryptionKey, 'account-number');
    this.idKey = deriveKey(encryptionKey, 'beneficiary-id');
  }

  async registerBeneficiary(merchantId: string, { accountNumber }: BankDetails): Promise<string> {
    // Clients can read the id, and an unkeyed hash would reveal `accountNumber` by brute force.
    const id = createHmac('sha256', this.idKey)
      .update(`${merchantId}:${accountNumber}`)
      .digest('hex');
    const encryptedAccountNumber = encryptText(this.cipherKey, accountNumber, id);
    await this.beneficiaries.doc(id).set({ merchantId, encryptedAccountNumber });
    return id;
  }

  async getAccountNumber(beneficiaryId: string): Promise<string> {
    const beneficiary = (await this.beneficiaries.doc(beneficiaryId).get()).data();
    if (!beneficiary) throw new Error(`beneficiaryId ${beneficiaryId} is not registered`);
    return decryptText(this.cipherKey, beneficiary.encryptedAccountNumber, beneficiaryId);
  }

  removeBeneficiaries(merchantId: string): Promise<void> {
    return deleteDocuments(this.beneficiaries.where('merchantId', '==', merchantId));
  }

  async submitPayout(): Promise<PayoutOutcome> {
    return { status: 'processing' };
  }
}
