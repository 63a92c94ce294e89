import { CodeScanner } from '@/src/components/camera/CodeScanner';
import { OfflineBanner } from '@/src/components/connection/OfflineBanner';
import { Banner } from '@/src/components/ui/Banner';
import { useIsOnline } from '@/src/hooks/data/useConnection';
import { useMerchantLookup } from '@/src/hooks/payments/useMerchantLookup';
import { useCodeScanner } from '@/src/hooks/useCodeScanner';
import type { TabScreenProps } from '../../navigation/tabs';

export function ScanMerchantScreen({ navigation }: TabScreenProps<'Pay'>) {
  const isOnline = useIsOnline();
  const { lookUpCode, isRunning, failure } = useMerchantLookup((merchant) => {
    if (navigation.isFocused()) navigation.navigate('PayAmount', merchant);
  });
  const scanner = useCodeScanner({ onScan: lookUpCode, isPaused: isRunning });

  function renderBanner() {
    if (!failure) return !isOnline && <OfflineBanner />;
    const { message, retryText } = failure;
    const action = retryText ? { label: 'Retry', onPress: () => lookUpCode(retryText) } : undefined;
    return <Banner tone="error" message={message} action={action} />;
  }

  return (
    <CodeScanner
      scanner={scanner}
      codeKind="qr"
      title="Pay a shop"
      hint="Scan the shop code"
      isBusy={isRunning}
      banner={renderBanner()}
      hasTabBar
    />
  );
}
