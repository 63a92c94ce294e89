import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAmount } from '@skaftin/domain/money';
import { spacing, textStyles } from '@/constants/theme';
import type { useAmountInput } from '@/src/hooks/useAmountInput';
import { AmountDisplay } from '../ui/AmountDisplay';
import { Chip } from '../ui/Chip';
import { Keypad } from '../ui/Keypad';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

interface AmountEntryProps {
  input: ReturnType<typeof useAmountInput>;
  /** A chip that fills in an amount, such as the full balance. */
  shortcut?: { label: string; amountCents: number };
  errorMessage?: string | null;
  hint?: string;
  /** Replaces the shortcut and hint, so that the keypad still fits. `errorMessage` overrides it. */
  banner?: ReactNode;
  isDisabled?: boolean;
}

/** The body of every screen that asks for an amount. */
export function AmountEntry({
  input,
  shortcut,
  errorMessage,
  hint,
  banner,
  isDisabled,
}: AmountEntryProps) {
  useAnnouncement(errorMessage);

  return (
    <>
      <View style={styles.amount}>
        <AmountDisplay text={input.text} isInvalid={Boolean(errorMessage)} />
        {banner && !errorMessage ? (
          <View style={styles.banner}>{banner}</View>
        ) : (
          <>
            {shortcut && shortcut.amountCents > 0 && (
              <Chip
                label={`${shortcut.label} · ${formatAmount(shortcut.amountCents)}`}
                isDisabled={isDisabled}
                onPress={() => input.setAmountCents(shortcut.amountCents)}
              />
            )}
            <Text
              role={errorMessage ? 'alert' : undefined}
              variant={errorMessage ? 'label' : 'caption'}
              color={errorMessage ? 'error' : 'textSecondary'}
              align="center"
              style={styles.message}
            >
              {errorMessage || hint}
            </Text>
          </>
        )}
      </View>
      <Keypad onKeyPress={input.pressKey} isDisabled={isDisabled} />
    </>
  );
}

const styles = StyleSheet.create({
  amount: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  banner: { alignSelf: 'stretch' },
  // Reserves a line, so that the amount stays still when an error appears.
  message: { minHeight: textStyles.label.lineHeight },
});
