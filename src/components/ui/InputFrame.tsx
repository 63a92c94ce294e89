import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, size, spacing, textStyles, tones } from '@/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

import { Icon, type IconName } from './Icon';

/** The layout of a TextInput inside an `InputFrame`. */
export const inputStyle = {
  ...textStyles.input,
  flex: 1,
  minWidth: 0,
  alignSelf: 'stretch',
  paddingVertical: spacing.md,
  paddingLeft: 0,
  paddingRight: spacing.md,
  outlineStyle: 'solid',
  outlineWidth: 0,
} as const;

interface InputFrameProps {
  icon?: IconName;
  isFocused?: boolean;
  isInvalid?: boolean;
  isDisabled?: boolean;
  children: ReactNode;
}

export function InputFrame({
  icon,
  isFocused = false,
  isInvalid = false,
  isDisabled = false,
  children,
}: InputFrameProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[isInvalid ? 'error' : 'accent'];
  return (
    <View
      style={[
        styles.frame,
        {
          backgroundColor: colors[isDisabled ? 'muted' : 'surface'],
          borderColor: colors[isFocused || isInvalid ? foreground : 'border'],
        },
        isFocused && {
          boxShadow: `0 0 0 1px ${colors[foreground]}, 0 0 0 4px ${colors[background]}`,
        },
      ]}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={20} color={isDisabled ? 'textSecondary' : foreground} />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  icon: { marginRight: spacing.md },
});
