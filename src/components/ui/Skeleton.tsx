import { useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { durationMs, radius, type ColorRole } from '@/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
  color?: ColorRole;
}

export function Skeleton({
  width = '100%',
  height = 16,
  borderRadius = radius.badge,
  color = 'track',
}: SkeletonProps) {
  const { colors } = useTheme();
  const pulseOpacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: pulseOpacity.get() }));

  useEffect(() => {
    pulseOpacity.set(withRepeat(withTiming(0.55, { duration: durationMs.pulse }), -1, true));
    return () => cancelAnimation(pulseOpacity);
  }, [pulseOpacity]);

  return (
    <Animated.View
      aria-hidden
      style={[{ width, height, borderRadius, backgroundColor: colors[color] }, pulseStyle]}
    />
  );
}
