import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, spacing } from '@/constants/theme';
import { Text } from '@/src/components/ui/Text';
import { useTheme } from '@/src/hooks/useTheme';

import type { CodeScannerProps } from './CodeScanner';
import { ScanFrame } from './ScanFrame';
import { ViewfinderHeader } from './ViewfinderHeader';

export function Viewfinder({
  scanner,
  codeKind,
  title,
  hint,
  onClose,
  isBusy = false,
  banner,
  footer,
  hasTabBar = false,
}: CodeScannerProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { Preview, previewProps, isFocused, status, toggleTorch } = scanner;
  const overlayStyle = { backgroundColor: colors.cameraOverlay };
  const paddingBottom = spacing.md + (hasTabBar ? 0 : insets.bottom);

  return (
    <View style={[styles.fill, { backgroundColor: colors.cameraBackground }]}>
      {isFocused && <StatusBar style="light" />}
      {isFocused && status === 'granted' && <Preview codeKind={codeKind} {...previewProps} />}
      <View style={[overlayStyle, { paddingTop: insets.top }]}>
        <ViewfinderHeader
          title={title}
          isTorchOn={previewProps.isTorchOn}
          onToggleTorch={toggleTorch}
          onClose={onClose}
        />
      </View>
      <ScrollView bounces={false} contentContainerStyle={styles.grow}>
        <View style={[styles.aboveFrame, overlayStyle]} />
        <ScanFrame isWide={codeKind === 'card'} isBusy={isBusy} />
        <View style={[styles.belowFrame, overlayStyle]}>
          <Text variant="bodyStrong" color="onCamera" align="center">
            {hint}
          </Text>
        </View>
        <View style={[styles.footer, overlayStyle, { paddingBottom }]}>
          {banner}
          {footer}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  aboveFrame: { flexGrow: 1, minHeight: spacing.sm },
  belowFrame: { flexGrow: 1, paddingTop: spacing.xl, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: size.screenPadding },
});
