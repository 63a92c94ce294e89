import { Defs, LinearGradient, Stop } from 'react-native-svg';

import { useTheme } from '@/src/hooks/useTheme';

interface BrandGradientProps {
  /** Referenced by a shape as `url(#id)`. */
  id: string;
}

export function BrandGradient({ id }: BrandGradientProps) {
  const { colors } = useTheme();
  return (
    <Defs>
      <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
        <Stop offset="0" stopColor={colors.gradientStart} />
        <Stop offset="1" stopColor={colors.gradientEnd} />
      </LinearGradient>
    </Defs>
  );
}
