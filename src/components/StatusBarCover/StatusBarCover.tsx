import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { Gradient } from '../Gradient/Gradient';

const FADE_DISTANCE = 16;

interface Props {
  height: number;
  scrollOffset: SharedValue<number>;
}

/** Hides the content that scrolls under the status bar after a GradientHeader. */
export function StatusBarCover({ height, scrollOffset }: Props) {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [0, FADE_DISTANCE],
      [0, 1],
      'clamp',
    ),
  }));
  return (
    <Animated.View style={[styles.cover, { height }, fadeStyle]}>
      <View style={styles.gradient}>
        <Gradient />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cover: {
    overflow: 'hidden',
    pointerEvents: 'none',
    position: 'absolute',
    width: '100%',
  },
  // The proportions of a header, so that the colours match its top edge.
  gradient: { aspectRatio: 2, width: '100%' },
});
