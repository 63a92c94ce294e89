import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { useWindowLayout } from '../ui/useWindowLayout';

interface IdentityCardProps {
  name: string;
  caption?: string | null;
  badge: ComponentProps<typeof Badge>;
}

export function IdentityCard({ name, caption, badge }: IdentityCardProps) {
  const { isNarrow, isLargeText } = useWindowLayout();
  return (
    <Card style={styles.card}>
      {!isLargeText && <Avatar name={name} isLarge={!isNarrow} />}
      <View style={styles.text}>
        <Text role="heading" variant="section">
          {name}
        </Text>
        <View style={styles.details}>
          {caption ? <Text color="textSecondary">{caption}</Text> : null}
          <Badge {...badge} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, gap: spacing.sm },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
