import type { KeypadKey } from '@skaftin/domain/amountInput';
import { Pressable, StyleSheet, View } from 'react-native';

import { opacity, radius, size } from '@/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { useWindowLayout } from './useWindowLayout';

const KEYS: KeypadKey[] = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '.', '0', 'backspace'];
const KEY_LABELS: Partial<Record<KeypadKey, string>> = {
  '.': 'Decimal point',
  backspace: 'Delete',
};
const KEY_HEIGHT = 64;

interface KeypadProps {
  /** The caller applies `applyKeypadKey` and plays the haptic. */
  onKeyPress: (key: KeypadKey) => void;
  isDisabled?: boolean;
}

export function Keypad({ onKeyPress, isDisabled = false }: KeypadProps) {
  const { colors } = useTheme();
  const { isShort } = useWindowLayout();
  const height = isShort ? size.touchTarget : KEY_HEIGHT;
  return (
    <View style={[styles.keypad, isDisabled && styles.disabled]}>
      {KEYS.map((key) => (
        <Pressable
          key={key}
          role="button"
          aria-label={KEY_LABELS[key] ?? key}
          disabled={isDisabled}
          onPress={() => onKeyPress(key)}
          style={({ pressed }) => [
            styles.key,
            { height },
            pressed && { backgroundColor: colors.track },
          ]}
        >
          {key === 'backspace' ? (
            <Icon name="backspace-outline" size={26} />
          ) : (
            <Text variant="subheadline">{key}</Text>
          )}
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexDirection: 'row', flexWrap: 'wrap' },
  key: {
    width: '33.33%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  disabled: { opacity: opacity.disabled },
});
