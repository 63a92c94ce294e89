import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text } from './Text';
import { TextLink } from './TextLink';

interface SectionTitleProps {
  title: string;
  /** `overline` is the small upper-case heading above a group of rows. */
  variant?: 'section' | 'overline';
  action?: { label: string; onPress: () => void; accessibilityLabel?: string };
}

export function SectionTitle({ title, variant = 'section', action }: SectionTitleProps) {
  return (
    <View style={styles.row}>
      <Text
        role="heading"
        variant={variant}
        color={variant === 'overline' ? 'textSecondary' : 'text'}
        style={styles.title}
      >
        {title}
      </Text>
      {action && (
        <View style={styles.action}>
          <TextLink {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // Cancels the height that the action's touch target adds.
  action: { marginVertical: -spacing.md },
  title: { flex: 1 },
});
