import { useId } from 'react';
import { View } from 'react-native';
import { G, Path, Rect, Svg } from 'react-native-svg';

import { artworkColors } from '@/constants/theme';

import { BrandGradient } from './BrandGradient';

const { white, amber, outline } = artworkColors;

interface BrandMarkProps {
  size?: number;
}

/** The app icon. Its paths match assets/images/mark.svg. */
export function BrandMark({ size = 56 }: BrandMarkProps) {
  const gradientId = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 136 136">
        <BrandGradient id={gradientId} />
        <Rect width={136} height={136} rx={34} fill={`url(#${gradientId})`} />
        <G transform="translate(20 20)" fill="none">
          <Path d="M35 27v-5a8 8 0 0 1 8-8h10a8 8 0 0 1 8 8v5" stroke={white} strokeWidth={6} />
          <Path d="M11 47h74v20a18 18 0 0 1-18 18H29a18 18 0 0 1-18-18z" fill={white} />
          <Path
            d="M20 25h56a13 13 0 0 1 13 13v3a3 3 0 0 1-3 3H10a3 3 0 0 1-3-3v-3a13 13 0 0 1 13-13z"
            fill={amber}
          />
          <G stroke={outline} strokeLinecap="round">
            <Path d="M32 58v3M64 58v3" strokeWidth={7} />
            <Path d="M40 70a10 10 0 0 0 16 0" strokeWidth={5} />
          </G>
        </G>
      </Svg>
    </View>
  );
}
