import { StyleSheet, View } from 'react-native';
import type { CardVoucherPreview } from '@skaftin/domain/callables/vouchers';
import { spacing } from '@/constants/theme';
import { getInitials } from '../ui/getInitials';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { ScreenTitle } from '../ui/ScreenTitle';
import { useWindowLayout } from '../ui/useWindowLayout';
import { getVoucherSummary } from '../vouchers/voucherSummary';

interface CardVoucherSummaryProps {
  preview: CardVoucherPreview;
  residenceName: string | undefined;
}

export function CardVoucherSummary({ preview, residenceName }: CardVoucherSummaryProps) {
  const { isShort } = useWindowLayout();
  const { fullName, studentNumber, diningPlanName, voucher } = preview;
  return (
    <>
      {!isShort && (
        <View style={styles.avatar}>
          <IconTile initials={getInitials(fullName)} isLarge />
        </View>
      )}
      <ScreenTitle
        title={fullName}
        subtitle={[studentNumber, residenceName].filter(Boolean).join(' · ')}
        align="center"
      />
      <ListGroup>
        <ListRow icon="ticket-outline" title="Lunch voucher" {...getVoucherSummary(voucher)} />
        <ListRow icon="restaurant-outline" title="Dining plan" caption={diningPlanName ?? 'None'} />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', paddingTop: spacing.xxl },
});
