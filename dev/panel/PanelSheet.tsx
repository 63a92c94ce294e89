import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, spacing } from '@/constants/theme';
import { SheetPanel } from '@/src/components/ui/SheetPanel';
import { useTheme } from '@/src/hooks/useTheme';

interface PanelSheetProps {
  onClose: () => void;
  children: ReactNode;
  footer: ReactNode;
}

/** Not a Modal: iOS presents one at a time, and a panel action can make the app open its own. */
export function PanelSheet({ onClose, children, footer }: PanelSheetProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <GestureHandlerRootView style={[StyleSheet.absoluteFill, { backgroundColor: colors.overlay }]}>
      <Pressable
        role="button"
        aria-label="Close dev panel"
        onPress={onClose}
        style={[styles.backdrop, { minHeight: insets.top + size.touchTarget }]}
      />
      <SheetPanel isVisible isDismissible title="Dev panel" onClose={onClose}>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        {footer ? <View style={styles.content}>{footer}</View> : null}
      </SheetPanel>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xxl, paddingBottom: spacing.lg },
});
