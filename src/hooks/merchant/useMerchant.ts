import { formatMerchantPayload } from '@skaftin/domain/qrPayload';
import { useUser } from '../session/useUser';

export function useMerchant() {
  const { id, shopName, registeredName } = useUser();
  return { shopName: shopName ?? registeredName, qrPayload: formatMerchantPayload(id) };
}
