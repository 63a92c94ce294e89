import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, spacing, type ColorRole } from '@/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

import { Gradient } from './Gradient';
import { ThemedRefreshControl } from './ThemedRefreshControl';
import { useWindowLayout } from './useWindowLayout';

const BACKGROUND_COLORS = {
  plain: 'background',
  gradient: 'gradientStart',
  verdictSuccess: 'verdictSuccess',
  verdictError: 'verdictError',
  verdictNeutral: 'verdictNeutral',
} as const satisfies Record<string, ColorRole>;

/** The `contentContainerStyle` of the FlatList or SectionList in a `layout="list"` screen. */
export const listContentStyle = {
  flexGrow: 1,
  paddingHorizontal: size.screenPadding,
  paddingTop: spacing.xs,
  paddingBottom: spacing.lg,
} as const;

interface ScreenProps {
  children: ReactNode;
  /** `scroll` pads and spaces the children. `list` leaves the body to a virtualised list. */
  layout?: 'scroll' | 'list';
  background?: keyof typeof BACKGROUND_COLORS;
  /** Pinned above the body. */
  header?: ReactNode;
  /** Pinned below the body and above the keyboard. At a large text size it scrolls instead. */
  footer?: ReactNode;
  /** Centres the children vertically. */
  isCentered?: boolean;
  /** Skips the bottom inset, which the tab bar owns. */
  hasTabBar?: boolean;
  /** A tab with a coloured background passes `useIsFocused()` to release the status bar on blur. */
  isFocused?: boolean;
  isRefreshing?: boolean;
  /** Enables pull to refresh in the `scroll` layout. A list takes a `ThemedRefreshControl`. */
  onRefresh?: () => void;
  testID?: string;
}

export function Screen({
  children,
  layout = 'scroll',
  background = 'plain',
  header,
  footer,
  isCentered = false,
  hasTabBar = false,
  isFocused = true,
  isRefreshing = false,
  onRefresh,
  testID,
}: ScreenProps) {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isFooterPinned = !useWindowLayout().isLargeText || layout === 'list';
  const footerView = footer ? <View style={styles.footer}>{footer}</View> : null;
  const containerStyle = {
    backgroundColor: colors[BACKGROUND_COLORS[background]],
    paddingTop: insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View testID={testID} style={[styles.fill, containerStyle]}>
      {isFocused && <StatusBar style={isDark || background !== 'plain' ? 'light' : 'dark'} />}
      {background === 'gradient' && <Gradient style={StyleSheet.absoluteFill} />}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.header}>{header}</View>
        {layout === 'scroll' ? (
          <ScrollView
            style={styles.fill}
            contentContainerStyle={styles.grow}
            keyboardShouldPersistTaps="handled"
            refreshControl={
              onRefresh && <ThemedRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />
            }
          >
            <View style={[styles.content, isCentered && styles.centered]}>{children}</View>
            {!isFooterPinned && footerView}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {isFooterPinned && footerView}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  header: { gap: spacing.sm, paddingHorizontal: size.screenPadding, paddingVertical: spacing.sm },
  content: { ...listContentStyle, gap: spacing.lg },
  centered: { justifyContent: 'center' },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: size.screenPadding,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
