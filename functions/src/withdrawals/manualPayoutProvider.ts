import type { Database } from '../database/database';
import type { PayoutProvider } from './payoutProvider';

export class ManualPayoutProvider implements PayoutProvider {
  /** `encryptionKey` is 32 bytes in base64. */
  constructor(db: Database, encryptionKey: string) {}
}
