import { StyleSheet, View } from 'react-native';

import { size, spacing } from '@/constants/theme';
import { IconButton } from '@/src/components/ui/IconButton';
import { Text } from '@/src/components/ui/Text';

interface ViewfinderHeaderProps {
  title: string;
  isTorchOn: boolean;
  onToggleTorch: () => void;
  onClose?: () => void;
}

export function ViewfinderHeader({
  title,
  isTorchOn,
  onToggleTorch,
  onClose,
}: ViewfinderHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.closeSlot}>
        {onClose && <IconButton icon="close" label="Close" variant="onCamera" onPress={onClose} />}
      </View>
      <Text
        role="heading"
        variant="section"
        color="onCamera"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      <IconButton
        icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
        label="Torch"
        variant="onCamera"
        isSelected={isTorchOn}
        onPress={onToggleTorch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  closeSlot: { width: size.touchTarget },
  title: { flex: 1 },
});
