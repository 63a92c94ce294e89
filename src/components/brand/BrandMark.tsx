import { useId } from 'react';
import { View } from 'react-native';
import { G, Path, Rect, Svg } from 'react-native-svg';

import { artworkColors } from '@/constants/theme';

import { BrandGradient } from './BrandGradient';
import { MARK_PATHS } from './markPaths';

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
          <Path d={MARK_PATHS.handle} stroke={white} strokeWidth={6} />
          <Path d={MARK_PATHS.body} fill={white} />
          <Path d={MARK_PATHS.lid} fill={amber} />
          <G stroke={outline} strokeLinecap="round">
            <Path d={MARK_PATHS.eyes} strokeWidth={7} />
            <Path d={MARK_PATHS.mouth} strokeWidth={5} />
          </G>
        </G>
      </Svg>
    </View>
  );
}
