import { formatDate } from '@skaftin/domain/campusTime';
import type { Payment } from '@skaftin/domain/payments';
import { OfflineBanner } from '@/src/components/connection/OfflineBanner';
import { PaymentSheet } from '@/src/components/merchant/PaymentSheet';
import { formatDailyRevenue } from '@/src/components/merchant/paymentText';
import { RecentPayments } from '@/src/components/merchant/RecentPayments';
import { MerchantQrRow } from '@/src/components/merchant/MerchantQrRow';
import { MerchantTools } from '@/src/components/merchant/MerchantTools';
import { Button } from '@/src/components/ui/Button';
import { ButtonRow } from '@/src/components/ui/ButtonRow';
import { HomeHeader } from '@/src/components/ui/HomeHeader';
import { QueryState } from '@/src/components/ui/QueryState';
import { Screen } from '@/src/components/ui/Screen';
import { SectionTitle } from '@/src/components/ui/SectionTitle';
import { useSheetItem } from '@/src/components/ui/useSheetItem';
import { BalanceCard } from '@/src/components/wallet/BalanceCard';
import { useCampus } from '@/src/hooks/campus/useCampus';
import { useCampusDateTime } from '@/src/hooks/campus/useCampusDateTime';
import { useLastUpdatedText } from '@/src/hooks/campus/useLastUpdatedText';
import { useIsOnline, usePullToRefresh } from '@/src/hooks/data/useConnection';
import { useSavedValue } from '@/src/hooks/data/useSavedValue';
import { useDailyRevenue } from '@/src/hooks/merchant/useDailyRevenue';
import { useRecentPayments } from '@/src/hooks/merchant/useRecentPayments';
import { useMerchant } from '@/src/hooks/merchant/useMerchant';
import { useWallet } from '@/src/hooks/useWallet';
import type { TabScreenProps } from '../navigation/tabs';

export function MerchantHomeScreen({ navigation }: TabScreenProps<'Home'>) {
  const { shopName, qrPayload } = useMerchant();
  const { timezone } = useCampus().settings;
  const today = useCampusDateTime().date;
  const wallet = useWallet();
  const lastUpdatedText = useLastUpdatedText(wallet.lastUpdatedAt);
  const dailyRevenue = useDailyRevenue(today);
  const recentPayments = useRecentPayments();
  const isOnline = useIsOnline();
  const pullToRefresh = usePullToRefresh();
  const [isSoundMuted = false, setIsSoundMuted] = useSavedValue('isSoundMuted');
  const details = useSheetItem<Payment>();

  function handleRefund(paymentId: string) {
    details.closeSheet();
    navigation.navigate('Refund', { paymentId });
  }

  const header = (
    <HomeHeader
      caption={formatDate(today, 'EEEE d MMMM')}
      title={shopName}
      name={shopName}
      onAvatarPress={() => navigation.navigate('Profile')}
    />
  );

  return (
    <Screen header={header} hasTabBar {...pullToRefresh}>
      {!isOnline && <OfflineBanner />}
      <BalanceCard
        balanceCents={wallet.data?.balanceCents}
        errorMessage={wallet.errorMessage}
        lastUpdatedText={lastUpdatedText}
        caption={dailyRevenue && formatDailyRevenue(dailyRevenue)}
      >
        <ButtonRow>
          <Button
            label="Charge"
            icon="scan-outline"
            variant="onGradient"
            onPress={() => navigation.navigate('Charge')}
          />
          <Button
            label="Withdraw"
            icon="arrow-up"
            variant="onGradientTranslucent"
            onPress={() => navigation.navigate('Withdraw')}
          />
        </ButtonRow>
      </BalanceCard>
      <MerchantQrRow qrPayload={qrPayload} onPress={() => navigation.navigate('MerchantQr')} />
      <SectionTitle
        title="Recent payments"
        action={{
          label: 'See all',
          accessibilityLabel: 'See all payments',
          onPress: () => navigation.navigate('History'),
        }}
      />
      <QueryState query={recentPayments}>
        {(payments) => (
          <RecentPayments
            payments={payments}
            today={today}
            timezone={timezone}
            onSelect={details.openSheet}
          />
        )}
      </QueryState>
      <SectionTitle title="Your shop" />
      <MerchantTools
        isSoundMuted={isSoundMuted}
        onSoundMutedChange={setIsSoundMuted}
        onNavigate={(routeName) => navigation.navigate(routeName)}
      />
      {details.item && (
        <PaymentSheet
          isVisible={details.isOpen}
          payment={details.item}
          timezone={timezone}
          onRefund={handleRefund}
          onClose={details.closeSheet}
        />
      )}
    </Screen>
  );
}
