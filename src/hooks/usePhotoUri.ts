import { skipToken, useQuery } from '@tanstack/react-query';
import type { ProgressListener } from '../services/types';
import type { DisplayPhoto, PhotoScope, Rendition } from '../types/piece';
import { useServices } from './useServices';
import { useSession } from './useSession';

export const PHOTOS_QUERY_KEY = ['photo'];

/** The URI of `photo` in the app's file cache, downloaded when it is missing. */
export function usePhotoUri(
  photo: DisplayPhoto | undefined,
  rendition: Rendition,
  scope: PhotoScope,
  onProgress?: ProgressListener,
) {
  const { files } = useServices();
  const { photoStore } = useSession();
  const { data, error, refetch } = useQuery({
    queryKey: [
      ...PHOTOS_QUERY_KEY,
      scope,
      photo?.id,
      rendition,
      photo?.isUnsent,
    ],
    queryFn: photo
      ? async () =>
          files.getUri(
            await photoStore.fetchPhoto(photo, rendition, scope, onProgress),
          )
      : skipToken,
    staleTime: Infinity,
    // A file that nothing shows may be evicted, so its URI is not kept.
    gcTime: 0,
  });
  return { uri: data ?? null, error, refetch };
}
