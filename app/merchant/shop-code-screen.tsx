import { ShopCodeCard } from '@/src/components/merchant/ShopCodeCard';
import { Banner } from '@/src/components/ui/Banner';
import { Button } from '@/src/components/ui/Button';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { Screen } from '@/src/components/ui/Screen';
import { useKeepAwake } from '@/src/hooks/admissions/useDisplay';
import { useIsOnline } from '@/src/hooks/data/useConnection';
import { usePosterPrinting } from '@/src/hooks/merchant/usePosterPrinting';
import { useShop } from '@/src/hooks/merchant/useShop';
import type { StackScreenProps } from '../navigation/stack';

export function ShopCodeScreen({ navigation }: StackScreenProps<'ShopCode'>) {
  const shop = useShop();
  const printing = usePosterPrinting(shop);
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
      <ShopCodeCard {...shop} />
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title="You're offline"
          message="Students can still pay. You'll see their payments when you reconnect."
        />
      )}
    </Screen>
  );
}
