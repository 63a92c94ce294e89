import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durationMs, radius, spacing } from '@/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

import { Text } from './Text';

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;
const SLIDE_TIMING = { duration: durationMs.normal, easing: Easing.out(Easing.cubic) };

interface SheetPanelProps {
  isVisible: boolean;
  isDismissible: boolean;
  onClose: () => void;
  title?: string;
  children: ReactNode;
}

/** The sliding surface of a `BottomSheet`, dragged by its handle and title. */
export function SheetPanel({
  isVisible,
  isDismissible,
  onClose,
  title,
  children,
}: SheetPanelProps) {
  const { colors } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(windowHeight);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withTiming(isVisible ? 0 : windowHeight, SLIDE_TIMING));
  }, [isVisible, offsetY, windowHeight]);

  const dragGesture = Gesture.Pan()
    .enabled(isDismissible)
    .runOnJS(true)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      // Always slide back: onClose may keep the sheet open, and the effect overrides this if not.
      offsetY.set(withTiming(0, SLIDE_TIMING));
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) onClose();
    });

  return (
    <Animated.View
      style={[
        styles.panel,
        { backgroundColor: colors.surface, paddingBottom: insets.bottom },
        slideStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.header}>
          <View style={[styles.handle, isDismissible && { backgroundColor: colors.track }]} />
          {title ? (
            <Text role="heading" variant="section" align="center">
              {title}
            </Text>
          ) : null}
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  header: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.md,
  },
  handle: { width: 40, height: 5, borderRadius: radius.full },
});
