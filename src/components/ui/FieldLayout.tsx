import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { FieldMessage } from './FieldMessage';
import { Text } from './Text';

interface FieldLayoutProps {
  label: string;
  errorMessage?: string | null;
  hint?: string;
  children: ReactNode;
}

/** A label above a form control, and its error or hint below. */
export function FieldLayout({ label, errorMessage, hint, children }: FieldLayoutProps) {
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      <FieldMessage errorMessage={errorMessage} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + spacing.xxs },
});
