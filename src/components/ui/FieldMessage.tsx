import { StyleSheet, View } from 'react-native';

import { size, spacing } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FieldMessageProps {
  errorMessage?: string | null;
  hint?: string;
}

/** The line under a form control: its announced error, or else its hint. */
export function FieldMessage({ errorMessage, hint }: FieldMessageProps) {
  useAnnouncement(errorMessage);

  if (errorMessage) {
    return (
      <View style={styles.row}>
        <Icon name="alert-circle" size={size.iconSmall} color="error" />
        <Text role="alert" variant="caption" color="error" style={styles.message}>
          {errorMessage}
        </Text>
      </View>
    );
  }
  return hint ? (
    <Text variant="caption" color="textSecondary">
      {hint}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
});
