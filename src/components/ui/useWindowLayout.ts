import { useWindowDimensions } from 'react-native';

import { size } from '@/constants/theme';

const LARGE_TEXT_FONT_SCALE = 1.3;

export function useWindowLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width < size.compactWidth,
    isShort: height < size.compactHeight,
    isLargeText: fontScale > LARGE_TEXT_FONT_SCALE,
  };
}
