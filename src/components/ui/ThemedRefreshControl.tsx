import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/src/hooks/useTheme';

/** Forwards every prop, because Android's ScrollView injects `style` and `children`. */
export function ThemedRefreshControl(props: RefreshControlProps) {
  const { colors } = useTheme();
  return (
    <RefreshControl
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
