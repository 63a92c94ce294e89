import { useWindowDimensions } from 'react-native';

import { size } from '@/constants/theme';

const LARGE_TEXT_FONT_SCALE = 1.3;

export function useWindowLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const isLargeText = fontScale > LARGE_TEXT_FONT_SCALE;
  return {
    isNarrow: width < size.compactWidth,
    /** Too few lines of text fit for decoration, because of the window or the text size. */
    isShort: height < size.compactHeight || isLargeText,
    isLargeText,
  };
}
