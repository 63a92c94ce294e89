import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { Chip } from '@/src/components/ui/Chip';
import { Text } from '@/src/components/ui/Text';

import type { PanelAction, PanelSectionContent } from './panelSections';

interface PanelSectionProps extends PanelSectionContent {
  runningAction: PanelAction | null;
  onRun: (action: PanelAction) => void;
}

export function PanelSection({ title, actions, runningAction, onRun }: PanelSectionProps) {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <Text role="heading" variant="overline" color="textSecondary">
        {title}
      </Text>
      <View style={styles.chips}>
        {actions.map((action) => (
          <Chip
            key={action.label}
            label={action.label}
            icon={action.icon}
            isSelected={action === runningAction}
            isDisabled={runningAction !== null}
            onPress={() => onRun(action)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xxs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
