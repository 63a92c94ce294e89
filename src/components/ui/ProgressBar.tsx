import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durationMs, radius, tones, type Tone } from '@/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

interface ProgressBarProps {
  /** From 0 to 1; other values are clamped. */
  progress: number;
  /** The accessibility label. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ progress, label, tone = 'accent' }: ProgressBarProps) {
  const { colors } = useTheme();
  const percentage = progress > 0 ? Math.min(progress, 1) * 100 : 0;
  const animatedPercentage = useSharedValue(percentage);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedPercentage.get()}%` }));

  useEffect(() => {
    animatedPercentage.set(withTiming(percentage, { duration: durationMs.normal }));
  }, [animatedPercentage, percentage]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      style={[styles.bar, { backgroundColor: colors.track }]}
    >
      <Animated.View
        style={[styles.bar, { backgroundColor: colors[tones[tone].foreground] }, widthStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', height: 8, borderRadius: radius.full, overflow: 'hidden' },
});
