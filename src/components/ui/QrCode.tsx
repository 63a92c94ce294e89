import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { radius } from '@/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

/** Gives the standard four modules a side for symbols of 29 modules (version 3) or more. */
const QUIET_ZONE_RATIO = 0.11;

interface QrCodeProps {
  value: string;
  /** The side length, including the quiet zone. */
  size: number;
  /** The accessibility label. */
  label: string;
  testID?: string;
}

export function QrCode({ value, size, label, testID }: QrCodeProps) {
  const { colors } = useTheme();
  const quietZone = Math.round(size * QUIET_ZONE_RATIO);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID={testID}
      style={[styles.container, { padding: quietZone, backgroundColor: colors.qrBackground }]}
    >
      <QRCode
        value={value}
        size={size - quietZone * 2}
        color={colors.qrForeground}
        backgroundColor={colors.qrBackground}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', borderRadius: radius.control },
});
