import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../components/Toast/ToastProvider';
import type { DisplayPhoto } from '../types/piece';
import { useServices } from './useServices';
import { useSession } from './useSession';

export type PhotoSource = 'camera' | 'gallery';

/** Picks photos and moves them to where they stay until they are uploaded. */
export function usePhotoPicker() {
  const { t } = useTranslation();
  const { imagePicker } = useServices();
  const { photoStore } = useSession();
  const showToast = useShowToast();
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);

  async function pickPhotos(source: PhotoSource, limit: number) {
    const result =
      source === 'camera'
        ? await imagePicker.takePhoto()
        : await imagePicker.pickPhotos(limit);
    const photos: DisplayPhoto[] = [];
    if (result.status === 'picked') {
      try {
        for (const pickedPhoto of result.photos) {
          photos.push(await photoStore.importPhoto(pickedPhoto));
        }
      } catch {
        showToast(t('errors.storage'));
      }
    } else if (result.status === 'denied') {
      setDeniedSource(source);
    } else if (result.status !== 'cancelled') {
      showToast(t(`photos.${result.status}`));
    }
    return photos;
  }

  return {
    pickPhotos,
    deniedSource,
    dismissDenial: () => setDeniedSource(null),
  };
}
