import { View } from 'react-native';

import { useTheme } from '@/src/hooks/useTheme';

interface DividerProps {
  /** The margin on each side. */
  inset?: number;
}

export function Divider({ inset = 0 }: DividerProps) {
  const { colors } = useTheme();
  return <View style={{ height: 1, marginHorizontal: inset, backgroundColor: colors.divider }} />;
}
