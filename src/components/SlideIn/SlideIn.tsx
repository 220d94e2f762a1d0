import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const DURATION_MS = 220;

interface Props extends ViewProps {
  /** How far below its position the view starts, in points. */
  distance: number;
}

export function SlideIn({ distance, style, ...viewProps }: Props) {
  const offset = useSharedValue(distance);
  useEffect(() => {
    offset.set(
      withTiming(0, {
        duration: DURATION_MS,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [offset]);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
