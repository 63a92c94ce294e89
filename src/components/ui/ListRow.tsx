import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { opacity, size, spacing, type ColorRole, type Tone } from '@/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useWindowLayout } from './useWindowLayout';

/** A longer value or badge moves under the caption, so that the title keeps its width. */
const MAX_INLINE_STATUS_LENGTH = { narrow: 10, regular: 16 };

export interface ListRowProps {
  title: string;
  caption?: string;
  icon?: IconName;
  /** Shown in the tile when there is no `icon`; see `getInitials`. */
  initials?: string;
  tone?: Tone;
  /** Replaces the tile. */
  leading?: ReactNode;
  value?: string;
  valueColor?: ColorRole;
  badge?: { label: string; tone?: Tone };
  trailing?: ReactNode;
  /** Defaults to true for a pressable row with no value, badge or trailing element. */
  hasChevron?: boolean;
  /** Removes the padding, for a row inside a `Card`. */
  isFlush?: boolean;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  caption,
  icon,
  initials,
  tone,
  leading,
  value,
  valueColor,
  badge,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !value && !badge && !trailing,
  isFlush = false,
  isDisabled = false,
}: ListRowProps) {
  const { colors } = useTheme();
  const { isNarrow, isLargeText } = useWindowLayout();
  const statusLength = Math.max(value?.length ?? 0, badge?.label.length ?? 0);
  const isStacked =
    isLargeText ||
    statusLength > (isNarrow ? MAX_INLINE_STATUS_LENGTH.narrow : MAX_INLINE_STATUS_LENGTH.regular);
  // At a large text size, one word of the title can need the tile's width.
  const hasTile = Boolean(icon || initials) && !isLargeText;
  const rowStyle = [styles.row, isNarrow && styles.narrow, !isFlush && styles.padded];

  const status = statusLength > 0 && (
    <View style={isStacked ? styles.stackedStatus : styles.status}>
      {value ? (
        <Text variant="row" color={valueColor}>
          {value}
        </Text>
      ) : null}
      {badge && <Badge {...badge} />}
    </View>
  );
  const content = (
    <>
      {leading ??
        (hasTile ? (
          <IconTile icon={icon} initials={initials} tone={isDisabled ? 'neutral' : tone} />
        ) : null)}
      <View style={styles.text}>
        <Text variant="row" color={isDisabled ? 'textSecondary' : 'text'}>
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        ) : null}
        {isStacked && status}
      </View>
      {!isStacked && status}
      {trailing}
      {hasChevron && !isDisabled && <Icon name="chevron-forward" size={20} color="textSecondary" />}
    </>
  );

  if (!onPress) {
    // A grouped row would hide a trailing control from the screen reader.
    return (
      <View accessible={!trailing} style={rowStyle}>
        {content}
      </View>
    );
  }
  const pressedStyle = isFlush ? styles.pressed : { backgroundColor: colors.muted };
  return (
    <Pressable
      role="button"
      aria-label={[title, caption, value, badge?.label].filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [rowStyle, pressed && pressedStyle]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  narrow: { gap: spacing.sm },
  padded: {
    minHeight: size.control + spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  status: { alignItems: 'flex-end', gap: spacing.xxs },
  stackedStatus: { alignItems: 'flex-start', gap: spacing.xxs, marginTop: spacing.xs },
  pressed: { opacity: opacity.pressed },
});
