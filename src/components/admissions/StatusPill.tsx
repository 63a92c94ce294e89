import { StyleSheet, View } from 'react-native';
import { radius, size, spacing } from '@/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

interface StatusPillProps {
  text: string;
  icon?: IconName;
}

/** A line of status on a gradient or verdict background. */
export function StatusPill({ text, icon }: StatusPillProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: colors.onVerdictTranslucent }]}>
      {icon && <Icon name={icon} color="onVerdict" />}
      <Text variant="row" color="onVerdict" align="center" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  text: { flexShrink: 1 },
});
