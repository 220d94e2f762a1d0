import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  PixelRatio,
  useWindowDimensions,
  View,
} from 'react-native';
import { spacing, useTheme } from '../../styles';
import { getFitScale, scaleSize, type Size } from '../../utils/geometry';
import { useStyles } from './styles';

const MAX_HEIGHT_FRACTION = 0.52;

interface Props {
  /** The size of the exported image. */
  pixelSize: Size;
  isLoading: boolean;
  captureRef: Ref<View>;
  children: ReactNode;
}

/**
 * Lays `children` out at the size of the exported image. An ancestor scales the
 * captured view to fit the screen, which does not affect its capture.
 */
export function ExportPreview({
  pixelSize,
  isLoading,
  captureRef,
  children,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const layoutSize = scaleSize(pixelSize, 1 / PixelRatio.get());
  const scale = getFitScale(layoutSize, {
    width: width - 2 * spacing.screen,
    height: height * MAX_HEIGHT_FRACTION,
  });
  return (
    <View
      accessible
      role="img"
      aria-label={t('shareImage.preview')}
      aria-busy={isLoading}
      style={[styles.preview, scaleSize(layoutSize, scale)]}>
      <View style={[styles.scaler, layoutSize, { transform: [{ scale }] }]}>
        <View ref={captureRef} collapsable={false} style={styles.canvas}>
          {children}
        </View>
      </View>
      {isLoading && <ActivityIndicator size="large" color={colors.accent} />}
    </View>
  );
}
