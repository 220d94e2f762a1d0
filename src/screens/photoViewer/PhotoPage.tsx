import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { Icon } from '../../components/Icon/Icon';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { spacing } from '../../styles';
import type { PhotoScope } from '../../types/piece';
import { getMediumSize } from '../../utils/renditions';
import { FullLayer } from './FullLayer';
import { PreviewLayer } from './PreviewLayer';
import { useStyles } from './styles';
import type { FullPhoto } from './useFullPhoto';
import type { ViewerPage, ViewerState } from './useViewerState';

const PAGE_GAP = spacing.xl;

interface Props {
  page: ViewerPage;
  scope: PhotoScope;
  viewer: ViewerState;
  /** Only the current page has it: 4000 × 3000 px take 48 MB when decoded. */
  fullPhoto: FullPhoto | null;
}

export function PhotoPage({ page, scope, viewer, fullPhoto }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { index, photo, zoomRange } = page;
  const { viewport, currentIndex, pagerPosition, photoRect } = viewer;
  // An unsent photo has one file, which the medium layer decodes reduced.
  const thumbnail = usePhotoUri(
    photo.isUnsent ? undefined : photo,
    'thumb',
    scope,
  );
  const medium = usePhotoUri(photo, 'medium', scope);

  const pageRect = useDerivedValue(() =>
    currentIndex.get() === index ? photoRect.get() : zoomRange.initialRect,
  );
  const pageStyle = useAnimatedStyle(() => {
    const pageOffset = index - pagerPosition.get();
    return {
      transform: [{ translateX: pageOffset * (viewport.width + PAGE_GAP) }],
    };
  });
  // Fine lines alias when the full file is strongly minified, so it shows only
  // from the width at which the medium rendition would be enlarged.
  const minFullWidth = medium.uri
    ? getMediumSize(photo).width / PixelRatio.get()
    : 0;
  const fullStyle = useAnimatedStyle(() => ({
    opacity: pageRect.get().width > minFullWidth ? 1 : 0,
  }));

  return (
    <Animated.View
      accessible
      role="img"
      aria-hidden={index !== viewer.currentPage.index}
      aria-label={t('photos.position', {
        position: index + 1,
        total: viewer.pages.length,
      })}
      style={[styles.page, pageStyle]}>
      {thumbnail.error && medium.error && !fullPhoto?.uri && (
        <Icon icon={ImageOff} size={56} color="onStageSecondary" />
      )}
      {thumbnail.uri !== null && (
        <PreviewLayer
          uri={thumbnail.uri}
          photo={photo}
          rendition="thumb"
          photoRect={pageRect}
        />
      )}
      {medium.uri !== null && (
        <PreviewLayer
          uri={medium.uri}
          photo={photo}
          rendition="medium"
          photoRect={pageRect}
        />
      )}
      {fullPhoto?.uri && (
        <Animated.View style={[StyleSheet.absoluteFill, fullStyle]}>
          <FullLayer
            testID="viewer-full-image"
            uri={fullPhoto.uri}
            pixelSize={photo}
            photoRect={pageRect}
            onError={fullPhoto.reportDecodeError}
          />
        </Animated.View>
      )}
    </Animated.View>
  );
}
