import { ignoreNotFound, isRejection } from '../../services/api/errors';
import { deletePhoto, uploadPhoto } from '../../services/api/photos';
import {
  createPiece,
  deletePiece,
  updatePiece,
} from '../../services/api/pieces';
import { PhotoStore } from '../../services/PhotoStore';
import type { DisplayPhoto } from '../../types/piece';
import type { QueueEntry } from '../../types/sync';
import { subtractPhotos } from '../../utils/pieceEdits';
import { commitChange } from '../persistence/commitChange';
import { selectQueueEntries, selectServerPiece } from '../selectors';
import { requireUserId } from '../slices/sessionSlice';
import { uploadChanged } from '../slices/syncSlice';
import type { AppThunk } from '../types';
import { rejectEntries } from './rejectEntries';

function acknowledgePhotoEntry(
  entry: QueueEntry,
  updatePhotos: (photos: DisplayPhoto[]) => DisplayPhoto[],
): AppThunk {
  return (dispatch, getState) => {
    const piece = selectServerPiece(getState(), entry.pieceId);
    const upsertedPieces = piece && [
      { ...piece, photos: updatePhotos(piece.photos) },
    ];
    return dispatch(commitChange({ upsertedPieces, removedEntries: [entry] }));
  };
}

function sendPhoto(entry: QueueEntry, photoId: string): AppThunk {
  return async (dispatch, getState, services) => {
    const { pieceId } = entry;
    const photoStore = new PhotoStore(services, requireUserId(getState()));
    const path = photoStore.getUnsentPath(photoId);
    // Android reports a missing file as a network error, which would never end.
    if (!(await services.files.exists(path))) {
      return dispatch(rejectEntries([entry], 'photo_file_missing'));
    }
    const photo = await uploadPhoto(
      services.api,
      { id: photoId, pieceId },
      path,
      fraction => dispatch(uploadChanged({ pieceId, fraction })),
    ).finally(() => dispatch(uploadChanged(null)));
    // The tile needs the thumbnail from the moment the photo counts as sent.
    await photoStore.fetchPhoto(photo, 'thumb', 'own').catch(ignoreNotFound);
    await dispatch(
      acknowledgePhotoEntry(entry, photos => [
        ...photos,
        ...subtractPhotos([photo], photos),
      ]),
    );
    await photoStore.moveUploadToCache(photoId, 'own');
  };
}

function sendEdit(entry: QueueEntry): AppThunk {
  return async (dispatch, getState, { api }) => {
    const { pieceId, updatedAt, edit } = entry;
    const removedEntries = [entry];
    switch (edit.kind) {
      case 'create': {
        const createdAt = edit.createdAt ?? updatedAt;
        const piece = await createPiece(api, {
          ...edit.fields,
          id: pieceId,
          createdAt,
          updatedAt,
        });
        return dispatch(
          commitChange({ upsertedPieces: [piece], removedEntries }),
        );
      }
      case 'update': {
        const piece = await updatePiece(api, pieceId, {
          ...edit.patch,
          updatedAt,
        });
        return dispatch(
          commitChange({ upsertedPieces: [piece], removedEntries }),
        );
      }
      case 'delete': {
        await deletePiece(api, pieceId).catch(ignoreNotFound);
        const piece = selectServerPiece(getState(), pieceId);
        return dispatch(
          commitChange({ removedPieces: piece && [piece], removedEntries }),
        );
      }
      case 'addPhoto':
        return dispatch(sendPhoto(entry, edit.photo.id));
      case 'removePhoto':
        await deletePhoto(api, edit.photoId).catch(ignoreNotFound);
        return dispatch(
          acknowledgePhotoEntry(entry, photos =>
            photos.filter(photo => photo.id !== edit.photoId),
          ),
        );
    }
  };
}

/** Sends or rejects `entry`. Throws, leaving it queued, if a retry may work. */
export function sendEntry(entry: QueueEntry): AppThunk {
  return async (dispatch, getState) => {
    try {
      await dispatch(sendEdit(entry));
    } catch (error) {
      if (!isRejection(error)) {
        throw error;
      }
      const isPieceMissing =
        entry.edit.kind === 'create' || error.status === 404;
      const rejectedEntries = selectQueueEntries(
        getState(),
        entry.pieceId,
      ).filter(({ id }) => isPieceMissing || id === entry.id);
      await dispatch(rejectEntries(rejectedEntries, error.code));
    }
  };
}
