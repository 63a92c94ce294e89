import { StyleSheet, View } from 'react-native';
import type { Role } from '@skaftin/domain/accounts';
import { spacing } from '@/constants/theme';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';
import { ROLE_ICONS, ROLE_LABELS } from './roleLabels';

interface ProfileHeaderProps {
  displayName: string;
  role: Role;
}

export function ProfileHeader({ displayName, role }: ProfileHeaderProps) {
  return (
    <View style={styles.header}>
      <Avatar name={displayName} isLarge />
      <View style={styles.text}>
        <Text variant="section">{displayName}</Text>
        <Badge icon={ROLE_ICONS[role]} label={ROLE_LABELS[role]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, gap: spacing.sm },
});
