import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text/Text';
import { scaleSize, type Size } from '../../utils/geometry';
import { getWatermarkLayout } from '../../utils/imageExport';
import { useStyles } from './styles';
import type { ExportPhoto } from './useExportPhoto';

interface Props {
  exportPhoto: ExportPhoto;
  /** The size of the exported image. */
  pixelSize: Size;
  text: string;
}

/** White on black, blended as one layer, is legible on a photo of any tone. */
export function WatermarkedPhoto({ exportPhoto, pixelSize, text }: Props) {
  const styles = useStyles();
  const { uri } = exportPhoto;
  const { margin, padding, fontSize, lineHeight } = getWatermarkLayout(
    text,
    scaleSize(pixelSize, 1 / PixelRatio.get()),
  );
  return (
    <>
      {uri !== null && (
        <Image
          key={uri}
          source={{ uri }}
          accessibilityIgnoresInvertColors
          fadeDuration={0}
          // Any other method lets Android decode fewer pixels than are exported.
          resizeMethod="none"
          resizeMode="cover"
          onLoad={exportPhoto.reportLoad}
          onError={exportPhoto.reportDecodeError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {text !== '' && (
        <View
          needsOffscreenAlphaCompositing
          style={[
            styles.watermark,
            { borderRadius: padding, margin, paddingHorizontal: padding },
          ]}>
          <Text
            allowFontScaling={false}
            weight="semiBold"
            color="onStage"
            align="right"
            style={{ fontSize, lineHeight }}>
            {text}
          </Text>
        </View>
      )}
    </>
  );
}
