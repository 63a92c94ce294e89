import { formatMerchantPayload } from '@skaftin/domain/qrPayload';
import { useUser } from '../session/useUser';

export interface Shop {
  shopName: string;
  qrPayload: string;
}

export function useShop(): Shop {
  const { id, shopName, registeredName } = useUser();
  return { shopName: shopName ?? registeredName, qrPayload: formatMerchantPayload(id) };
}
