import { useState } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import type { DisplayPhoto, PhotoScope } from '../../types/piece';

type Status = 'downloading' | 'ready' | 'offline' | 'failed';

/** The full file of `photo`: its URI when `status` is ready, otherwise null. */
export function useFullPhoto(photo: DisplayPhoto, scope: PhotoScope) {
  const isOnline = useIsOnline();
  const [percentsById, setPercentsById] = useState<Record<string, number>>({});
  const [undecodableUri, setUndecodableUri] = useState<string | null>(null);
  const { uri, error, refetch } = usePhotoUri(photo, 'full', scope, fraction =>
    setPercentsById(percents => ({
      ...percents,
      [photo.id]: Math.round(fraction * 100),
    })),
  );

  function getStatus(): Status {
    if (uri !== null && uri === undecodableUri) {
      return 'failed';
    }
    if (error) {
      return isOnline ? 'failed' : 'offline';
    }
    return uri ? 'ready' : 'downloading';
  }

  function reportDecodeError() {
    setUndecodableUri(uri);
    // The file of an unsent photo gets another URI when its upload completes.
    refetch();
  }

  const status = getStatus();
  return {
    status,
    uri: status === 'ready' ? uri : null,
    downloadPercent: percentsById[photo.id] ?? 0,
    reportDecodeError,
    retryDownload: () => refetch().then(() => setUndecodableUri(null)),
  };
}

export type FullPhoto = ReturnType<typeof useFullPhoto>;
