import type { ComponentType, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  type ModalProps,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

import { SheetPanel } from './SheetPanel';
import { useWindowLayout } from './useWindowLayout';

interface BottomSheetProps {
  isVisible: boolean;
  onClose: () => void;
  title?: string;
  /** When false, a drag, the overlay and Android Back do nothing. */
  isDismissible?: boolean;
  children: ReactNode;
  /** Pinned below the scrolling content. At a large text size it scrolls too. */
  footer?: ReactNode;
  /** Replaces the `Modal` that presents the sheet. */
  Container?: ComponentType<ModalProps>;
  testID?: string;
}

/** iOS presents one sibling Modal at a time: render a second sheet among the first's children. */
export function BottomSheet({
  isVisible,
  onClose,
  title,
  isDismissible = true,
  children,
  footer,
  Container = Modal,
  testID,
}: BottomSheetProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isLargeText } = useWindowLayout();
  const footerView = footer ? <View style={styles.footer}>{footer}</View> : null;

  const handleDismiss = () => {
    if (isDismissible) onClose();
  };

  return (
    <Container
      visible={isVisible}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={handleDismiss}
      testID={testID}
    >
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.overlay }]}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          onAccessibilityEscape={handleDismiss}
          style={styles.fill}
        >
          <Pressable
            role="button"
            aria-label="Dismiss"
            aria-hidden={!isDismissible}
            onPress={handleDismiss}
            style={[styles.fill, { minHeight: insets.top + spacing.xxl }]}
          />
          <SheetPanel
            isVisible={isVisible}
            isDismissible={isDismissible}
            onClose={onClose}
            title={title}
          >
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              style={styles.scrollView}
            >
              <View style={styles.content}>{children}</View>
              {isLargeText && footerView}
            </ScrollView>
            {!isLargeText && footerView}
          </SheetPanel>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Container>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollView: { flexGrow: 0 },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
