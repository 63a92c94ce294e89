import type { KeypadKey } from '@skaftin/domain/amountInput';
import { Pressable, StyleSheet, View } from 'react-native';

import { opacity, radius, size } from '@/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';

const KEY_ROWS: KeypadKey[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'backspace'],
];
const KEY_LABELS: Partial<Record<KeypadKey, string>> = {
  '.': 'Decimal point',
  backspace: 'Delete',
};
const MAX_KEY_HEIGHT = 64;

interface KeypadProps {
  /** The caller applies `applyKeypadKey` and plays the haptic. */
  onKeyPress: (key: KeypadKey) => void;
  isDisabled?: boolean;
}

export function Keypad({ onKeyPress, isDisabled = false }: KeypadProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.keypad, isDisabled && styles.disabled]}>
      {KEY_ROWS.map((keys, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {keys.map((key) => (
            <Pressable
              key={key}
              role="button"
              aria-label={KEY_LABELS[key] ?? key}
              disabled={isDisabled}
              onPress={() => onKeyPress(key)}
              style={({ pressed }) => [styles.key, pressed && { backgroundColor: colors.track }]}
            >
              {key === 'backspace' ? (
                <Icon name="backspace-outline" size={26} />
              ) : (
                <Text variant="subheadline">{key}</Text>
              )}
            </Pressable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexGrow: 2, maxHeight: KEY_ROWS.length * MAX_KEY_HEIGHT },
  row: { flexGrow: 1, minHeight: size.touchTarget, flexDirection: 'row' },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  disabled: { opacity: opacity.disabled },
});
