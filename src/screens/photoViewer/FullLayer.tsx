import { Image, type ImageProps } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import type { Rect, Size } from '../../utils/geometry';
import { getLayoutSize, PhotoLayer } from './PhotoLayer';

interface Props extends Pick<ImageProps, 'testID' | 'onLoad' | 'onError'> {
  uri: string;
  pixelSize: Size;
  photoRect: DerivedValue<Rect>;
}

/** The full file, with every pixel decoded on both platforms. */
export function FullLayer({ uri, pixelSize, photoRect, ...imageProps }: Props) {
  const layoutSize = getLayoutSize(pixelSize);
  return (
    <PhotoLayer layoutSize={layoutSize} photoRect={photoRect}>
      <Image
        source={{ uri }}
        accessibilityIgnoresInvertColors
        fadeDuration={0}
        // Any other method makes Android halve a JPEG to 2048 px or less.
        resizeMethod="none"
        resizeMode="contain"
        style={layoutSize}
        {...imageProps}
      />
    </PhotoLayer>
  );
}
