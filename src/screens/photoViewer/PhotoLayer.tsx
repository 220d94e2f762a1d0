import type { ReactNode } from 'react';
import { PixelRatio } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import type { Rect, Size } from '../../utils/geometry';
import { useStyles } from './styles';

/** The size in points that covers `pixelSize` physical pixels. */
export function getLayoutSize(pixelSize: Size): Size {
  return {
    width: Math.ceil(pixelSize.width / PixelRatio.get()),
    height: Math.ceil(pixelSize.height / PixelRatio.get()),
  };
}

interface Props {
  layoutSize: Size;
  photoRect: DerivedValue<Rect>;
  children: ReactNode;
}

/**
 * Keeps `layoutSize` and covers `photoRect` by a transform alone. iOS decodes
 * an image once, at its layout size, and takes no transform into account.
 */
export function PhotoLayer({ layoutSize, photoRect, children }: Props) {
  const styles = useStyles();
  const { width, height } = layoutSize;
  const animatedStyle = useAnimatedStyle(() => {
    const rect = photoRect.get();
    return {
      transform: [
        { translateX: rect.x + (rect.width - width) / 2 },
        { translateY: rect.y + (rect.height - height) / 2 },
        { scaleX: rect.width / width },
        { scaleY: rect.height / height },
      ],
    };
  });
  return (
    <Animated.View style={[styles.layer, layoutSize, animatedStyle]}>
      {children}
    </Animated.View>
  );
}
