import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { size, spacing } from '@/constants/theme';

interface ChipRowProps {
  children: ReactNode;
  /** Centres and wraps the chips instead of scrolling them. */
  isCentered?: boolean;
}

export function ChipRow({ children, isCentered = false }: ChipRowProps) {
  if (isCentered) return <View style={styles.centered}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centered: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  // The negative margin lets the chips scroll to the edges of the screen.
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -size.screenPadding },
  content: { gap: spacing.sm, paddingHorizontal: size.screenPadding },
});
