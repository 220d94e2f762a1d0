import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radius, useTheme } from '../../styles';

const PULSE_DURATION_MS = 800;
const PULSE_OPACITY = 0.55;

/** Pulses the SkeletonBlocks inside it and announces that content loads. */
export function Skeleton({ style, ...viewProps }: ViewProps) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withRepeat(
        withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }),
        -1,
        true,
      ),
    );
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, animatedStyle]}
      {...viewProps}
    />
  );
}

interface BlockProps {
  width?: DimensionValue;
  height?: DimensionValue;
  aspectRatio?: number;
  borderRadius?: number;
}

export function SkeletonBlock({
  borderRadius = radius.button,
  ...dimensions
}: BlockProps) {
  const { colors } = useTheme();
  return (
    <View
      style={{ backgroundColor: colors.skeleton, borderRadius, ...dimensions }}
    />
  );
}
