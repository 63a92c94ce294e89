import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { textStyles, type ColorRole, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'left' | 'center' | 'right';
  /** Equal-width digits, for countdowns and columns of figures. */
  isTabular?: boolean;
}

/** Large type scales less than body text, as it does in the system's own text styles. */
function getMaxFontSizeMultiplier(fontSize: number): number {
  if (fontSize >= 36) return 1.15;
  if (fontSize >= 24) return 1.4;
  return fontSize >= 18 ? 1.8 : 2;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontSizeMultiplier(textStyles[variant].fontSize)}
      style={[
        textStyles[variant],
        { color: colors[color], textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
