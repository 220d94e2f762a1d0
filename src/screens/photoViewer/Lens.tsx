import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { useTheme } from '../../styles';
import {
  getLensCenter,
  getLensRadius,
  getLensTarget,
  getMagnifiedRect,
} from '../../utils/lensGeometry';
import { FullLayer } from './FullLayer';
import { useStyles } from './styles';
import type { FullPhoto } from './useFullPhoto';
import type { ViewerState } from './useViewerState';

interface Props {
  viewer: ViewerState;
  fullPhoto: FullPhoto;
}

/** The magnifier and a ring on its target. It shows no reduced copy, ever. */
export function Lens({ viewer, fullPhoto }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [isLoaded, setIsLoaded] = useState(false);
  const { viewport, safeArea, photoRect, lensAnchor } = viewer;
  const radius = getLensRadius(viewport);
  const lensSize = { width: 2 * radius, height: 2 * radius };

  const target = useDerivedValue(() =>
    getLensTarget(lensAnchor.get(), photoRect.get(), viewport),
  );
  const magnifiedRect = useDerivedValue(() =>
    getMagnifiedRect(photoRect.get(), target.get(), radius),
  );
  const targetStyle = useAnimatedStyle(() => {
    const { x, y } = target.get();
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const lensStyle = useAnimatedStyle(() => {
    const { x, y } = getLensCenter(target.get(), radius, safeArea);
    return {
      transform: [{ translateX: x - radius }, { translateY: y - radius }],
    };
  });

  return (
    <View style={styles.lensOverlay}>
      <Animated.View style={[styles.targetRing, targetStyle]} />
      <Animated.View
        accessible
        role="img"
        aria-label={t('viewer.lens')}
        aria-busy={!isLoaded}
        style={[styles.lens, lensSize, lensStyle]}>
        <View style={styles.lensMask}>
          {!isLoaded && <ActivityIndicator color={colors.accent} />}
          {fullPhoto.uri !== null && (
            <FullLayer
              testID="viewer-lens-image"
              uri={fullPhoto.uri}
              pixelSize={viewer.currentPage.photo}
              photoRect={magnifiedRect}
              onLoad={() => setIsLoaded(true)}
              onError={fullPhoto.reportDecodeError}
            />
          )}
        </View>
        <View style={styles.lensRim} />
      </Animated.View>
    </View>
  );
}
