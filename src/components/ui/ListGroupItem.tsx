import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, shadow, spacing } from '@/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

import { Divider } from './Divider';

interface ListGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Wraps a FlatList or SectionList row so that consecutive rows look like one `ListGroup`. */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.shadowClip,
        isFirst && styles.firstShadowClip,
        isLast && styles.lastShadowClip,
      ]}
    >
      <View
        style={[
          styles.item,
          shadow.card,
          { backgroundColor: colors.surface },
          isFirst && styles.first,
          isLast && styles.last,
        ]}
      >
        {!isFirst && <Divider inset={spacing.lg} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Clips the shadow where two rows meet, so that it outlines only the group.
  shadowClip: { overflow: 'hidden', marginHorizontal: -spacing.xs, paddingHorizontal: spacing.xs },
  firstShadowClip: { paddingTop: spacing.xxs },
  lastShadowClip: { paddingBottom: spacing.xs },
  item: { overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
