import { Image, View } from 'react-native';
import type { DisplayPhoto, Rendition } from '../../types/piece';
import { getPhotoLayout } from '../../utils/photoLayout';
import { useStyles } from './styles';

export interface PhotoLayer {
  rendition: Rendition;
  uri: string | null;
}

interface Props {
  photo: DisplayPhoto;
  /** Drawn in order, so that a sharper rendition covers a quicker one. */
  layers: PhotoLayer[];
  /** The frame's width over its height. */
  aspectRatio?: number;
  onLoad?: () => void;
  onError?: () => void;
}

/** A photo cut to its piece, a coin as a disc. It fills its parent's width. */
export function PieceImage({
  photo,
  layers,
  aspectRatio = 1,
  onLoad,
  onError,
}: Props) {
  const styles = useStyles();
  const shape = photo.crop?.shape === 'disc' ? styles.disc : styles.rectangle;
  return (
    <View style={[styles.frame, { aspectRatio }]}>
      <View
        style={[
          styles.mask,
          shape,
          getPhotoLayout(photo, 'full', aspectRatio).mask,
        ]}>
        {layers.map(
          ({ rendition, uri }) =>
            uri !== null && (
              <Image
                key={rendition}
                source={{ uri }}
                accessibilityIgnoresInvertColors
                fadeDuration={0}
                resizeMode="stretch"
                onLoad={onLoad}
                onError={onError}
                style={[
                  styles.image,
                  getPhotoLayout(photo, rendition, aspectRatio).image,
                ]}
              />
            ),
        )}
      </View>
    </View>
  );
}
