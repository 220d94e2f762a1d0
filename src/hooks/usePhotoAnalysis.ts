import { useMutation } from '@tanstack/react-query';
import { describePhotoFile } from '../services/api/photos';
import { analyzePhotos } from '../services/api/pieces';
import type { DisplayPhoto } from '../types/piece';
import { useServices } from './useServices';
import { useSession } from './useSession';

/** Sends one or two own photos to the reader. */
export function usePhotoAnalysis() {
  const { api } = useServices();
  const { photoStore, user } = useSession();
  return useMutation({
    mutationFn: async (photos: DisplayPhoto[]) => {
      const paths = await Promise.all(
        photos.map(photo => photoStore.fetchPhoto(photo, 'full', 'own')),
      );
      return analyzePhotos(api, paths.map(describePhotoFile), user.language);
    },
  });
}
