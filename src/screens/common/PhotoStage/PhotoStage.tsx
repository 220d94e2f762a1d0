import { useNavigation } from '@react-navigation/native';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StageGradient } from '../../../components/Gradient/StageGradient';
import { IconButton } from '../../../components/IconButton/IconButton';
import { spacing } from '../../../styles';
import type { DisplayPhoto, PhotoScope } from '../../../types/piece';
import { CachedPhoto } from '../CachedPhoto';
import { useStyles } from './styles';

const PHOTO_HEIGHT_FRACTION = 0.3;

export interface PhotoStageProps {
  photos: DisplayPhoto[];
  scope: PhotoScope;
  photoIndex: number;
  /** Stands in for a missing photo; `size` is the height available to it. */
  renderFallback: (size: number) => ReactNode;
  onPhotoIndexChange: (photoIndex: number) => void;
}

/** The dark carousel at the top of a detail screen. */
export function PhotoStage({
  photos,
  scope,
  photoIndex,
  renderFallback,
  onPhotoIndexChange,
}: PhotoStageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const photoHeight = Math.round(height * PHOTO_HEIGHT_FRACTION);
  const pageStyle = [styles.page, { width }];
  const fallback = (
    <View style={[styles.fallback, { height: photoHeight }]}>
      {renderFallback(photoHeight * 0.8)}
    </View>
  );

  function openViewer() {
    navigation.navigate('PhotoViewer', {
      photos,
      initialIndex: photoIndex,
      scope,
    });
  }

  return (
    <View style={[styles.stage, { paddingTop: insets.top }]}>
      <StageGradient />
      {photos.length === 0 ? (
        <View style={pageStyle}>{fallback}</View>
      ) : (
        <>
          <ScrollView
            horizontal
            pagingEnabled
            scrollEventThrottle={50}
            showsHorizontalScrollIndicator={false}
            onScroll={event =>
              onPhotoIndexChange(
                Math.round(event.nativeEvent.contentOffset.x / width),
              )
            }>
            {photos.map((photo, index) => (
              <Pressable
                key={photo.id}
                role="img"
                aria-label={t('photos.position', {
                  position: index + 1,
                  total: photos.length,
                })}
                onPress={openViewer}
                style={pageStyle}>
                <CachedPhoto
                  photo={photo}
                  scope={scope}
                  isLarge={Math.abs(index - photoIndex) <= 1}
                  aspectRatio={(width - 2 * spacing.screen) / photoHeight}
                  fallback={fallback}
                />
              </Pressable>
            ))}
          </ScrollView>
          {photos.length > 1 && (
            <View aria-hidden style={styles.dots}>
              {photos.map((photo, index) => (
                <View
                  key={photo.id}
                  style={[styles.dot, index === photoIndex && styles.activeDot]}
                />
              ))}
            </View>
          )}
          <View style={styles.zoomButton}>
            <IconButton
              icon={ZoomIn}
              label={t('photos.openViewer')}
              variant="stage"
              onPress={openViewer}
            />
          </View>
        </>
      )}
    </View>
  );
}
