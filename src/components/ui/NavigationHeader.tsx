import { StyleSheet, View } from 'react-native';

import { size, spacing, type ColorRole } from '@/constants/theme';

import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface NavigationHeaderProps {
  title?: string;
  /** Shows a back arrow labelled "Back". */
  onBack?: () => void;
  /** Shows a cross labelled "Close". */
  onClose?: () => void;
  action?: { icon: IconName; label: string; onPress: () => void };
  color?: ColorRole;
}

export function NavigationHeader({
  title,
  onBack,
  onClose,
  action,
  color = 'text',
}: NavigationHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.slot}>
        {onBack && <IconButton icon="arrow-back" label="Back" color={color} onPress={onBack} />}
        {onClose && !onBack && (
          <IconButton icon="close" label="Close" color={color} onPress={onClose} />
        )}
      </View>
      <View style={styles.title}>
        {title ? (
          <Text
            role="heading"
            variant="section"
            color={color}
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        ) : null}
      </View>
      <View style={styles.slot}>{action && <IconButton {...action} color={color} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the glyphs, rather than their touch targets, with the content.
  header: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.md },
  slot: { width: size.touchTarget, height: size.touchTarget },
  title: { flex: 1 },
});
