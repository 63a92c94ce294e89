import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { useWindowLayout } from '../ui/useWindowLayout';
import { formatEmail } from './formatEmail';

const BADGES = {
  sending: { label: 'Sending link…', icon: 'time-outline', tone: 'accent' },
  sent: { label: 'Link sent', icon: 'checkmark', tone: 'success' },
  failed: { label: 'Link not sent', icon: 'alert-circle-outline', tone: 'error' },
} as const;

export type DeliveryStatus = keyof typeof BADGES;

interface VerificationEmailCardProps {
  email: string;
  status: DeliveryStatus;
}

export function VerificationEmailCard({ email, status }: VerificationEmailCardProps) {
  const { isNarrow } = useWindowLayout();
  return (
    <Card style={styles.card}>
      <Text variant={isNarrow ? 'label' : 'row'} align="center">
        {formatEmail(email)}
      </Text>
      <Badge {...BADGES[status]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm },
});
