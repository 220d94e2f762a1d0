import { useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { ColorSchemeContext } from '../../styles';
import type { StackScreenProps } from '../../types/navigation';
import { FullPhotoNotice } from './FullPhotoNotice';
import { Lens } from './Lens';
import { MagnifierToggle } from './MagnifierToggle';
import { PhotoPage } from './PhotoPage';
import { useStyles } from './styles';
import { useFullPhoto } from './useFullPhoto';
import { useViewerGestures } from './useViewerGestures';
import { useViewerState } from './useViewerState';
import { ViewerControls } from './ViewerControls';

export function PhotoViewerScreen({
  navigation,
  route,
}: StackScreenProps<'PhotoViewer'>) {
  const { photos, initialIndex, scope } = route.params;
  const styles = useStyles();
  const viewer = useViewerState(photos, initialIndex);
  const { viewport, currentPage, dismissOffset } = viewer;
  const fullPhoto = useFullPhoto(currentPage.photo, scope);
  const [isMagnifierOn, setIsMagnifierOn] = useState(false);
  const [areControlsVisible, setAreControlsVisible] = useState(true);

  const isLandscape = viewport.width > viewport.height;
  const canMagnify =
    fullPhoto.status === 'ready' || fullPhoto.status === 'downloading';
  const isLensVisible = isMagnifierOn && canMagnify;
  const mountedPages = viewer.pages.filter(
    page => Math.abs(page.index - currentPage.index) <= 1,
  );

  const closeViewer = () => navigation.goBack();
  const gesture = useViewerGestures(viewer, {
    isLensVisible,
    onTap: () => setAreControlsVisible(areVisible => !areVisible),
    onDismiss: closeViewer,
  });
  const dismissStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: dismissOffset.get() },
      { scale: 1 - dismissOffset.get() / viewport.height / 2 },
    ],
  }));

  return (
    <ColorSchemeContext value="dark">
      <View onAccessibilityEscape={closeViewer} style={styles.screen}>
        <StatusBar barStyle="light-content" hidden={isLandscape} />
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.screen}>
            <Animated.View style={[StyleSheet.absoluteFill, dismissStyle]}>
              {mountedPages.map(page => (
                <PhotoPage
                  key={page.photo.id}
                  page={page}
                  scope={scope}
                  viewer={viewer}
                  fullPhoto={page === currentPage ? fullPhoto : null}
                />
              ))}
            </Animated.View>
          </View>
        </GestureDetector>
        {isLensVisible && (
          <Lens
            key={currentPage.photo.id}
            viewer={viewer}
            fullPhoto={fullPhoto}
          />
        )}
        {(areControlsVisible || isLensVisible) && (
          <ViewerControls
            photoIndex={currentPage.index}
            photoCount={photos.length}
            isLandscape={isLandscape}
            notice={<FullPhotoNotice fullPhoto={fullPhoto} />}
            magnifierToggle={
              <MagnifierToggle
                isOn={isLensVisible}
                isDisabled={!canMagnify}
                isCompact={isLandscape}
                onChange={setIsMagnifierOn}
              />
            }
            onPageStep={step => scheduleOnUI(viewer.changePage, step)}
            onClose={closeViewer}
          />
        )}
      </View>
    </ColorSchemeContext>
  );
}
