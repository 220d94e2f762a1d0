import type { ReactNode } from 'react';
import { PieceImage } from '../../components/PieceImage/PieceImage';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import type { DisplayPhoto, PhotoScope } from '../../types/piece';

interface Props {
  photo: DisplayPhoto | undefined;
  scope: PhotoScope;
  /** Adds the medium rendition over the thumbnail. */
  isLarge?: boolean;
  aspectRatio?: number;
  /** Shown when there is no photo, or no copy of it can be had. */
  fallback: ReactNode;
}

/** A PieceImage that reads its files from the photo cache. */
export function CachedPhoto({
  photo,
  scope,
  isLarge,
  aspectRatio,
  fallback,
}: Props) {
  const thumbnail = usePhotoUri(photo, 'thumb', scope);
  // An unsent photo has one file, which the thumbnail layer already shows.
  const medium = usePhotoUri(
    isLarge && !photo?.isUnsent ? photo : undefined,
    'medium',
    scope,
  );
  if (!photo || (thumbnail.error && !medium.uri)) {
    return fallback;
  }
  return (
    <PieceImage
      photo={photo}
      aspectRatio={aspectRatio}
      layers={[
        { rendition: 'thumb', uri: thumbnail.uri },
        { rendition: 'medium', uri: medium.uri },
      ]}
    />
  );
}
