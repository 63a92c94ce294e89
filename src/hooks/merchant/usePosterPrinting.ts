import { useServices } from '@/src/contexts/ServicesContext';
import { createPosterHtml } from '@/src/components/merchant/createPosterHtml';
import { useAsyncAction } from '../data/useAsyncAction';
import { useMerchant } from './useMerchant';

export function usePosterPrinting() {
  const { shopName, qrPayload } = useMerchant();
  const { printer } = useServices();
  return useAsyncAction(async () => printer.printHtml(await createPosterHtml(shopName, qrPayload)));
}
