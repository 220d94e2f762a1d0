import { ignoreNotFound } from '../../services/api/errors';
import { PhotoStore } from '../../services/PhotoStore';
import { listQueuedPhotos } from '../../utils/pieceEdits';
import { requireUserId } from '../slices/sessionSlice';
import type { AppThunk } from '../types';

/** Keeps a thumbnail of each own photo for use offline, and bounds the cache. */
export function syncPhotoFiles(): AppThunk {
  return async (_dispatch, getState, services) => {
    if (!getState().collection.isLoaded) {
      return;
    }
    const photoStore = new PhotoStore(services, requireUserId(getState()));
    const storedIds = new Set(await photoStore.listPhotoIds('thumbnails'));
    const { serverPieces, queue, rejections } = getState().collection;
    const photos = serverPieces.newestFirst.flatMap(piece => piece.photos);
    const retainedPhotos = [
      ...photos,
      ...listQueuedPhotos(queue),
      ...rejections.flatMap(rejection => rejection.piece.photos),
    ];
    const retainedIds = new Set(retainedPhotos.map(photo => photo.id));

    for (const photoId of storedIds) {
      if (!retainedIds.has(photoId)) {
        await photoStore.removeOwnRenditions(photoId);
      }
    }
    await photoStore.trimCache();
    for (const photo of photos.filter(({ id }) => !storedIds.has(id))) {
      await photoStore.fetchPhoto(photo, 'thumb', 'own').catch(ignoreNotFound);
    }
  };
}
