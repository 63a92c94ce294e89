import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, size, spacing, textStyles } from '@/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

import { AmountText } from './AmountText';
import { Gradient } from './Gradient';
import { Skeleton } from './Skeleton';
import { Text } from './Text';

interface GradientCardProps {
  label: string;
  lastUpdatedText?: string | null;
  /** A formatted amount or count; `undefined` shows a skeleton. */
  value: string | undefined;
  caption?: string;
  /** Replaces the skeleton while `value` is `undefined`. */
  missingReason?: string | null;
  /** Buttons in the `onGradient` variants. */
  children?: ReactNode;
  testID?: string;
}

export function GradientCard({
  label,
  lastUpdatedText,
  value,
  caption,
  missingReason,
  children,
  testID,
}: GradientCardProps) {
  const { colors } = useTheme();
  const content =
    value === undefined && missingReason
      ? { value: '–', caption: missingReason }
      : { value, caption };
  return (
    <Gradient style={styles.card}>
      <View style={[styles.ring, { borderColor: colors.gradientOrnament }]} />
      <View
        accessible
        aria-busy={content.value === undefined}
        testID={testID}
        style={styles.summary}
      >
        <Text variant="caption" color="onGradientSecondary">
          {lastUpdatedText ? `${label} · ${lastUpdatedText}` : label}
        </Text>
        {content.value === undefined ? (
          <View style={styles.skeleton}>
            <Skeleton
              width={168}
              height={38}
              color="onGradientTranslucent"
              borderRadius={radius.control}
            />
          </View>
        ) : (
          <AmountText
            value={content.value}
            color="onGradient"
            horizontalInset={(size.screenPadding + spacing.xl) * 2}
          />
        )}
        {content.caption ? (
          <Text variant="caption" color="onGradientSecondary">
            {content.caption}
          </Text>
        ) : null}
      </View>
      {children}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.xl, borderRadius: radius.sheet, overflow: 'hidden' },
  ring: {
    position: 'absolute',
    top: -70,
    right: -50,
    width: 190,
    height: 190,
    borderWidth: 30,
    borderRadius: radius.full,
  },
  summary: { gap: spacing.xxs },
  skeleton: { height: textStyles.amount.lineHeight, justifyContent: 'center' },
});
