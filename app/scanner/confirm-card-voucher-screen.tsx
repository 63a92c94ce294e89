import { formatAmount } from '@skaftin/domain/money';
import { getUnspentCents, isBeforeCutoff } from '@skaftin/domain/vouchers';
import { CARD_VOUCHER_TITLES } from '@/src/components/cards/cardVoucherLabels';
import { CardVoucherResult } from '@/src/components/cards/CardVoucherResult';
import { CardVoucherSummary } from '@/src/components/cards/CardVoucherSummary';
import { OfflineBanner } from '@/src/components/connection/OfflineBanner';
import { Banner } from '@/src/components/ui/Banner';
import { Button } from '@/src/components/ui/Button';
import { NavigationHeader } from '@/src/components/ui/NavigationHeader';
import { Screen } from '@/src/components/ui/Screen';
import { useCampus } from '@/src/hooks/campus/useCampus';
import { useCampusDateTime } from '@/src/hooks/campus/useCampusDateTime';
import { useResidences } from '@/src/hooks/campus/useCampusLists';
import { useIsOnline } from '@/src/hooks/data/useConnection';
import { useCardVoucherConfirmation } from '@/src/hooks/vouchers/useCardVoucher';
import { getRefusalMessage } from '@/src/messages/errorMessages';
import type { StackScreenProps } from '../navigation/stack';

export function ConfirmCardVoucherScreen({
  navigation,
  route,
}: StackScreenProps<'ConfirmCardVoucher'>) {
  const { action, student, preview } = route.params;
  const { settings } = useCampus();
  const { time } = useCampusDateTime();
  const residence = useResidences().data?.find(({ id }) => id === preview.residenceId);
  const confirmation = useCardVoucherConfirmation(action, student);
  const isOnline = useIsOnline();
  const isIssue = action === 'issue';
  const refusalCode = isIssue ? preview.issueRefusalCode : preview.cancelRefusalCode;
  const amount = formatAmount(
    isIssue ? settings.voucherValueCents : getUnspentCents(preview.voucher),
  );

  if (confirmation.changedVoucher) {
    return (
      <CardVoucherResult
        voucher={confirmation.changedVoucher}
        studentName={preview.fullName}
        onNext={navigation.goBack}
        onDone={navigation.popToTop}
      />
    );
  }

  function getWarning(): string {
    if (!isIssue) return `${amount} will leave this student's wallet.`;
    const warnings = [
      !isBeforeCutoff(settings, time) &&
        `The ${settings.cutoffTime} cut-off has passed, so this voucher can't be cancelled.`,
      settings.voucherReplacesLunch && "The voucher replaces today's lunch in the dining hall.",
    ];
    return warnings.filter(Boolean).join(' ');
  }

  const message = confirmation.errorMessage ?? getWarning();
  const footer = refusalCode ? (
    <>
      <Banner tone="error" message={getRefusalMessage(refusalCode)} />
      <Button label="Next student" icon="scan-outline" onPress={navigation.goBack} />
    </>
  ) : (
    <>
      {message !== '' && (
        <Banner tone={confirmation.errorMessage ? 'error' : 'warning'} message={message} />
      )}
      <Button
        label={`${CARD_VOUCHER_TITLES[action]} · ${amount}`}
        variant={isIssue ? 'primary' : 'destructive'}
        isLoading={confirmation.isRunning}
        onPress={confirmation.confirmAction}
      />
    </>
  );

  return (
    <Screen
      header={<NavigationHeader title={CARD_VOUCHER_TITLES[action]} onBack={navigation.goBack} />}
      footer={footer}
    >
      {!isOnline && !confirmation.errorMessage && <OfflineBanner />}
      <CardVoucherSummary preview={preview} residenceName={residence?.name} />
    </Screen>
  );
}
