import { View } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { Gradient } from '../Gradient/Gradient';
import { styles } from './styles';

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
