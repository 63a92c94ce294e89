import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Banner } from './Banner';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useWindowLayout } from './useWindowLayout';

interface ConfirmationSheetProps {
  isVisible: boolean;
  icon: IconName;
  title: string;
  message?: string;
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** Also called when the sheet is dismissed. */
  onCancel: () => void;
  isDestructive?: boolean;
  /** Shows a spinner in the confirm button and blocks dismissal. */
  isLoading?: boolean;
  errorMessage?: string | null;
  testID?: string;
}

export function ConfirmationSheet({
  isVisible,
  icon,
  title,
  message,
  children,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  isDestructive = false,
  isLoading = false,
  errorMessage,
  testID,
}: ConfirmationSheetProps) {
  const { isShort } = useWindowLayout();
  const footer = (
    <>
      {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="secondary" isDisabled={isLoading} onPress={onCancel} />
    </>
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onCancel}
      isDismissible={!isLoading}
      footer={footer}
      testID={testID}
    >
      <View style={styles.summary}>
        <IconTile
          icon={icon}
          tone={isDestructive ? 'error' : 'accent'}
          isLarge={!isShort}
          isRound
        />
        <Text role="heading" variant="section" align="center" style={styles.title}>
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm },
  title: { marginTop: spacing.sm },
});
