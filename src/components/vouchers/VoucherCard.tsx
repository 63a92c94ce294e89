import { StyleSheet, View } from 'react-native';
import { getTimestamp } from '@skaftin/domain/campusTime';
import { formatAmount } from '@skaftin/domain/money';
import { getUnspentCents } from '@skaftin/domain/vouchers';
import { spacing } from '@/constants/theme';
import type { StudentDay } from '@/src/hooks/vouchers/useStudentDay';
import type { VoucherAction } from '@/src/hooks/vouchers/useVoucherAction';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { useWindowLayout } from '../ui/useWindowLayout';
import { CancelVoucherButton } from './CancelVoucherButton';
import { CutoffCountdown } from './CutoffCountdown';
import { getVoucherCardContent } from './voucherCardContent';

interface VoucherCardProps {
  day: StudentDay;
  request: VoucherAction;
  cancellation: VoucherAction;
}

export function VoucherCard({ day, request, cancellation }: VoucherCardProps) {
  const { isNarrow, isLargeText } = useWindowLayout();
  const { voucher, settings, dateTime } = day;
  const { cutoffTime, timezone } = settings;
  const { summary, note, action } = getVoucherCardContent(day);
  const countdown = (action === 'request' || action === 'cancel') && (
    <CutoffCountdown cutoffAt={getTimestamp({ date: dateTime.date, time: cutoffTime }, timezone)} />
  );
  const deadlineText = `${action === 'cancel' ? 'Cancel' : 'Request'} before ${cutoffTime}`;
  const isCountdownInline = countdown && !summary.badge && !isNarrow && !isLargeText;

  return (
    <Card testID="voucher-card">
      <ListRow
        isFlush
        icon="ticket-outline"
        title="Lunch voucher"
        {...summary}
        caption={isCountdownInline ? deadlineText : summary.caption}
        trailing={isCountdownInline && countdown}
      />
      {voucher?.status === 'active' && (
        <ProgressBar
          label="Voucher value left"
          progress={getUnspentCents(voucher) / voucher.valueCents}
        />
      )}
      {countdown && !isCountdownInline && (
        <View accessible style={styles.cutoff}>
          <Text variant="caption" color="textSecondary">
            {deadlineText}
          </Text>
          {countdown}
        </View>
      )}
      {note !== null && (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      )}
      {action === 'request' && (
        <>
          {request.errorMessage !== null && <Banner tone="error" message={request.errorMessage} />}
          <Button
            label={`Request voucher · ${formatAmount(settings.voucherValueCents)}`}
            isLoading={request.isRunning}
            onPress={request.run}
          />
        </>
      )}
      {action === 'disabledRequest' && (
        <Button
          label="Request voucher"
          isDisabled
          disabledReason={`Today's ${cutoffTime} cut-off has passed.`}
          onPress={request.run}
        />
      )}
      {action === 'cancel' && voucher && (
        <CancelVoucherButton voucher={voucher} settings={settings} cancellation={cancellation} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  cutoff: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
