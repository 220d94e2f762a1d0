import { zPhoto } from '../../types/api';
import type { Rendition } from '../../types/piece';
import type { LocalFile, ProgressListener } from '../types';
import type { ApiClient } from './ApiClient';

type PhotoFields =
  { id: string; pieceId: string } | { id: string; shopItemId: string };

/** The server detects the format from the content, not from these labels. */
export function describePhotoFile(path: string): LocalFile {
  return { path, name: 'photo.jpg', mimeType: 'image/jpeg' };
}

export function uploadPhoto(
  api: ApiClient,
  fields: PhotoFields,
  path: string,
  onProgress?: ProgressListener,
) {
  return api.uploadFiles({
    url: '/photos',
    fields,
    files: [describePhotoFile(path)],
    schema: zPhoto,
    onProgress,
  });
}

export function deletePhoto(api: ApiClient, photoId: string) {
  return api.sendRequest({ method: 'DELETE', url: `/photos/${photoId}` });
}

export function downloadPhoto(
  api: ApiClient,
  photoId: string,
  rendition: Rendition,
  path: string,
  onProgress?: ProgressListener,
) {
  const suffix = rendition === 'full' ? '' : `/${rendition}`;
  return api.downloadFile(`/photos/${photoId}${suffix}`, path, onProgress);
}
