import { MerchantQrCard } from '@/src/components/merchant/MerchantQrCard';
import { Banner } from '@/src/components/ui/Banner';
import { Button } from '@/src/components/ui/Button';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { Screen } from '@/src/components/ui/Screen';
import { useIsOnline } from '@/src/hooks/data/useConnection';
import { usePosterPrinting } from '@/src/hooks/merchant/usePosterPrinting';
import { useMerchant } from '@/src/hooks/merchant/useMerchant';
import { useKeepAwake } from '@/src/hooks/useDisplay';
import type { StackScreenProps } from '../navigation/stack';

export function MerchantQrScreen({ navigation }: StackScreenProps<'MerchantQr'>) {
  const merchant = useMerchant();
  const printing = usePosterPrinting();
  const isOnline = useIsOnline();
  useKeepAwake();

  const footer = (
    <>
      {printing.errorMessage && (
        <Banner tone="error" message="The poster didn't print. Check your printer and try again." />
      )}
      <Button
        label="Print poster"
        icon="print-outline"
        variant="onGradient"
        isLoading={printing.isRunning}
        onPress={printing.run}
      />
    </>
  );

  return (
    <Screen
      background="gradient"
      isCentered
      header={<NavigationHeader title="Shop code" color="onGradient" onClose={navigation.goBack} />}
      footer={footer}
    >
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message="You're offline, but students can still pay."
        />
      )}
      <MerchantQrCard {...merchant} />
    </Screen>
  );
}
