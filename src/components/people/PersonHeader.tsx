import { StyleSheet, View } from 'react-native';
import type { PersonSummary } from '@skaftin/domain/callables/people';
import { spacing } from '@/constants/theme';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';
import { useWindowLayout } from '../ui/useWindowLayout';
import { formatRoleAndNumber, STATUS_BADGES } from './personLabels';

interface PersonHeaderProps {
  person: PersonSummary;
}

export function PersonHeader({ person }: PersonHeaderProps) {
  const { isNarrow, isLargeText } = useWindowLayout();
  return (
    <View style={styles.header}>
      <Avatar name={person.name} isLarge={!isNarrow && !isLargeText} />
      <View style={styles.text}>
        <Text role="heading" variant={isNarrow ? 'section' : 'title'}>
          {person.name}
        </Text>
        <Text color="textSecondary">{formatRoleAndNumber(person)}</Text>
        <Badge {...STATUS_BADGES[person.status]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, gap: spacing.xs },
});
