import type { User } from '@skaftin/domain/accounts';
import type { MerchantSummary } from '@skaftin/domain/callables/payments';
import { RefusalError } from '@skaftin/domain/refusals';
import { defineQuery } from '../calls/defineQuery';
import { readDocuments } from '../database/readDocuments';

export const getMerchant = defineQuery({
  name: 'getMerchant',
  roles: ['student'],
  async run(call) {
    const { merchant } = await readDocuments(call, {
      merchant: call.db.users.doc(call.request.merchantId),
    });
    return requireActiveMerchant(merchant);
  },
});

export function requireActiveMerchant(user: User | null): MerchantSummary {
  if (user?.role !== 'merchant' || user.shopName === null) {
    throw new RefusalError('unknown_merchant', 'merchantId matches no merchant');
  }
  if (user.status !== 'active') {
    throw new RefusalError('merchant_inactive', "the merchant's status is not active");
  }
  return { merchantId: user.id, shopName: user.shopName };
}
