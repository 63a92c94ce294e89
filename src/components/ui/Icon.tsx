import Ionicons from '@expo/vector-icons/Ionicons';

import { size as themeSize, type ColorRole } from '@/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the control or text beside the icon carries the accessibility label. */
export function Icon({ name, size = themeSize.icon, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
