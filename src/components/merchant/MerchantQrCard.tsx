import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, shadow, size, spacing } from '@/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';
import { QrCode } from '../ui/QrCode';
import { Text } from '../ui/Text';
import { useWindowLayout } from '../ui/useWindowLayout';

const MAX_QR_HEIGHT_RATIO = 0.4;

interface MerchantQrCardProps {
  shopName: string;
  qrPayload: string;
}

/** White in both schemes, so that the card continues the code's quiet zone. */
export function MerchantQrCard({ shopName, qrPayload }: MerchantQrCardProps) {
  const { colors } = useTheme();
  const { isShort } = useWindowLayout();
  const { width, height } = useWindowDimensions();
  const qrSize = Math.min(
    width - (size.screenPadding + spacing.lg) * 2,
    Math.round(height * MAX_QR_HEIGHT_RATIO),
  );

  return (
    <View
      style={[
        styles.card,
        !isShort && styles.tallCard,
        shadow.raised,
        { backgroundColor: colors.qrBackground },
      ]}
    >
      <Text variant={isShort ? 'section' : 'title'} color="qrForeground" align="center">
        {shopName}
      </Text>
      <QrCode
        value={qrPayload}
        size={qrSize}
        label={`Shop code for ${shopName}`}
        testID="shop-code"
      />
      {!isShort && (
        <Text variant="bodyStrong" color="onGradientFillText" align="center">
          Scan with Skaftin to pay
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radius.sheet },
  tallCard: { paddingVertical: spacing.xxl },
});
