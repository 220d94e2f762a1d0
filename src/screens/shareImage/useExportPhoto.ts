import { useEffect, useState } from 'react';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import type { DisplayPhoto } from '../../types/piece';

/**
 * The sharpest copy of an own photo that can be downloaded and decoded.
 * `rendition` is null when there is no photo, or no such copy.
 */
export function useExportPhoto(photo: DisplayPhoto | undefined) {
  const [loadedUri, setLoadedUri] = useState<string | null>(null);
  const [undecodableUris, setUndecodableUris] = useState<string[]>([]);
  const copies = [
    { rendition: 'full', ...usePhotoUri(photo, 'full', 'own') },
    { rendition: 'medium', ...usePhotoUri(photo, 'medium', 'own') },
    { rendition: 'thumb', ...usePhotoUri(photo, 'thumb', 'own') },
  ] as const;
  const bestCopy =
    photo &&
    copies.find(copy =>
      copy.uri === null ? !copy.error : !undecodableUris.includes(copy.uri),
    );
  const uri = bestCopy?.uri ?? null;

  // A URI that is shown a second time is decoded a second time.
  useEffect(() => () => setLoadedUri(null), [uri]);

  function reportDecodeError() {
    if (uri !== null) {
      setUndecodableUris([...undecodableUris, uri]);
    }
  }

  async function retryDownload() {
    await Promise.all(copies.map(copy => copy.refetch()));
    setUndecodableUris([]);
  }

  return {
    rendition: bestCopy?.rendition ?? null,
    uri,
    /** A capture does not wait for images, so it would lack the photo. */
    isLoading: bestCopy !== undefined && (uri === null || uri !== loadedUri),
    downloadError: copies[0].error,
    reportLoad: () => setLoadedUri(uri),
    reportDecodeError,
    retryDownload,
  };
}

export type ExportPhoto = ReturnType<typeof useExportPhoto>;
