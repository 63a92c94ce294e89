import { useServices } from '@/src/contexts/ServicesContext';
import { createPosterHtml } from '@/src/components/merchant/createPosterHtml';
import { useAsyncAction } from '../data/useAsyncAction';
import type { Shop } from './useShop';

export function usePosterPrinting({ shopName, qrPayload }: Shop) {
  const { printer } = useServices();
  return useAsyncAction(async () => printer.printHtml(await createPosterHtml(shopName, qrPayload)));
}
