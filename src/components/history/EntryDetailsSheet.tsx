import { StyleSheet, View } from 'react-native';
import { formatDate, getCampusDateTime } from '@skaftin/domain/campusTime';
import type { HistoryEntry } from '@skaftin/domain/ledger';
import { formatSignedAmount } from '@skaftin/domain/money';
import { spacing } from '@/constants/theme';
import { AmountText } from '../ui/AmountText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { DetailList } from '../ui/DetailList';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { useWindowLayout } from '../ui/useWindowLayout';
import { describeEntry } from './entryDescription';

interface EntryDetailsSheetProps {
  isVisible: boolean;
  entry: HistoryEntry;
  timezone: string;
  isMerchant?: boolean;
  /** Offered on a payment. */
  onRefund?: (paymentId: string) => void;
  onClose: () => void;
}

export function EntryDetailsSheet({
  isVisible,
  entry,
  timezone,
  isMerchant = false,
  onRefund,
  onClose,
}: EntryDetailsSheetProps) {
  const { isShort } = useWindowLayout();
  const { title, typeLabel, tile } = describeEntry(entry, isMerchant);
  const { date, time } = getCampusDateTime(entry.createdAt, timezone);
  const details = [
    ...(entry.reference ? [{ label: 'Reference', value: entry.reference }] : []),
    { label: 'Date', value: formatDate(date, 'EEE d MMM yyyy') },
    { label: 'Time', value: time },
  ];
  const footer = (
    <ButtonRow>
      {onRefund && entry.kind === 'payment' && (
        <Button
          label="Refund"
          icon="arrow-undo-outline"
          variant="secondary"
          isDisabled={entry.studentName === null}
          disabledReason="This student deleted their account."
          onPress={() => onRefund(entry.refId)}
        />
      )}
      <Button label="Done" onPress={onClose} />
    </ButtonRow>
  );

  return (
    <BottomSheet testID="entry-details" isVisible={isVisible} footer={footer} onClose={onClose}>
      <View style={styles.summary}>
        {!isShort && <IconTile {...tile} isLarge />}
        <AmountText
          value={formatSignedAmount(entry.amountCents)}
          color={entry.amountCents > 0 ? 'success' : 'text'}
        />
        <View>
          <Text role="heading" variant="section" align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {typeLabel}
          </Text>
        </View>
      </View>
      <DetailList items={details} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm },
});
