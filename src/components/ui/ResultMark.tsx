import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { artworkColors, durationMs, radius, type ColorRole } from '@/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { useWindowLayout } from './useWindowLayout';

const STATUS_STYLES = {
  success: { icon: 'checkmark', fill: 'verdictSuccess', halo: artworkColors.green },
  failure: { icon: 'close', fill: 'verdictError', halo: artworkColors.red },
  pending: { icon: 'time-outline', fill: 'primary', halo: artworkColors.indigo },
} as const satisfies Record<string, { icon: IconName; fill: ColorRole; halo: string }>;

export type ResultStatus = keyof typeof STATUS_STYLES;

interface ResultMarkProps {
  status: ResultStatus;
  icon?: IconName;
}

export function ResultMark({ status, icon = STATUS_STYLES[status].icon }: ResultMarkProps) {
  const { colors } = useTheme();
  const { isShort } = useWindowLayout();
  const { fill, halo } = STATUS_STYLES[status];
  const diameter = isShort ? 88 : 124;
  const scale = useSharedValue(status === 'success' ? 0.4 : 1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withTiming(1, { duration: durationMs.slow, easing: Easing.out(Easing.back(2)) }));
  }, [scale]);

  return (
    <Animated.View aria-hidden style={[{ width: diameter, height: diameter }, scaleStyle]}>
      <View style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor: halo }]} />
      <View style={[styles.disc, { margin: diameter / 9, backgroundColor: colors[fill] }]}>
        <Icon name={icon} size={diameter * 0.45} color="onVerdict" />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  halo: { borderRadius: radius.full, opacity: 0.22 },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
