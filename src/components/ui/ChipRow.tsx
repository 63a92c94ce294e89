import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { size, spacing } from '@/constants/theme';

interface ChipRowProps {
  children: ReactNode;
}

export function ChipRow({ children }: ChipRowProps) {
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
  // The negative margin lets the chips scroll to the edges of the screen.
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -size.screenPadding },
  content: { gap: spacing.sm, paddingHorizontal: size.screenPadding },
});
