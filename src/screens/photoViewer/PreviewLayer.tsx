import { Image } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import type { DisplayPhoto } from '../../types/piece';
import { type Rect, scaleRect } from '../../utils/geometry';
import { getMediumSize } from '../../utils/renditions';
import { getLayoutSize, PhotoLayer } from './PhotoLayer';

interface Props {
  uri: string;
  photo: DisplayPhoto;
  rendition: 'thumb' | 'medium';
  photoRect: DerivedValue<Rect>;
}

/** A reduced copy. A thumbnail covers only the crop of the photo. */
export function PreviewLayer({ uri, photo, rendition, photoRect }: Props) {
  const layoutSize = getLayoutSize(getMediumSize(photo));
  const { x, y, width, height } =
    rendition === 'thumb' && photo.crop
      ? scaleRect(photo.crop, layoutSize.width / photo.width, { x: 0, y: 0 })
      : { x: 0, y: 0, ...layoutSize };
  return (
    <PhotoLayer layoutSize={layoutSize} photoRect={photoRect}>
      <Image
        testID={`viewer-${rendition}-image`}
        source={{ uri }}
        accessibilityIgnoresInvertColors
        fadeDuration={0}
        resizeMode="contain"
        style={{ left: x, top: y, width, height }}
      />
    </PhotoLayer>
  );
}
