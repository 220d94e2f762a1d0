import { PhotoStore } from '../../services/PhotoStore';
import { listQueuedPhotos } from '../../utils/pieceEdits';
import {
  collectionChanged,
  collectionLoaded,
  restoredDraftChanged,
  unreadableEditsFound,
} from '../slices/collectionSlice';
import { requireUserId } from '../slices/sessionSlice';
import type { AppThunk } from '../types';
import { commitChange } from './commitChange';
import {
  checkpointRecord,
  draftRecord,
  pieceRecord,
  queueEntryRecord,
  rejectionRecord,
} from './records';

const INITIAL_PIECE_COUNT = 100;
/** Small enough that touches are handled between two batches. */
const BATCH_SIZE = 500;

/** Loads what the first screen needs: unsent work and the newest pieces. */
export function loadInitialCollection(userId: string): AppThunk {
  return async (dispatch, _getState, { storage }) => {
    const keys = await storage.getAllKeys();
    const newestPieceKeys = pieceRecord
      .filterKeys(keys, userId)
      .sort()
      .slice(-INITIAL_PIECE_COUNT);
    const [pieces, entries, rejections, checkpoint, draft] = await Promise.all([
      pieceRecord.readRecords(storage, newestPieceKeys),
      queueEntryRecord.readRecords(
        storage,
        queueEntryRecord.filterKeys(keys, userId),
      ),
      rejectionRecord.readRecords(
        storage,
        rejectionRecord.filterKeys(keys, userId),
      ),
      checkpointRecord.readRecord(storage, userId),
      draftRecord.readRecord(storage, userId),
    ]);
    dispatch(
      collectionChanged({
        upsertedPieces: pieces.values,
        addedEntries: entries.values,
        addedRejections: rejections.values,
        checkpoint,
      }),
    );
    dispatch(restoredDraftChanged(draft));
    dispatch(
      unreadableEditsFound(
        entries.unreadableKeys.length + rejections.unreadableKeys.length,
      ),
    );
    await dispatch(removeUnreferencedPhotos(userId));
  };
}

/** Removes the photo files of cancelled editors and discarded rejections. */
function removeUnreferencedPhotos(userId: string): AppThunk {
  return async (_dispatch, getState, services) => {
    const { queue, rejections, restoredDraft, unreadableEditCount } =
      getState().collection;
    if (unreadableEditCount > 0) {
      return; // An unreadable edit may refer to any of the files.
    }
    const referencedPhotos = [
      ...listQueuedPhotos(queue),
      ...rejections.flatMap(rejection => rejection.unsentPhotos),
      ...(restoredDraft?.values.photos ?? []),
    ];
    const referencedIds = new Set(referencedPhotos.map(photo => photo.id));
    const photoStore = new PhotoStore(services, userId);
    for (const photoId of await photoStore.listPhotoIds('unsent')) {
      if (!referencedIds.has(photoId)) {
        await photoStore.removeUnsentPhoto(photoId);
      }
    }
  };
}

/** Loads the stored pieces that loadInitialCollection left, newest first. */
export function loadRemainingPieces(): AppThunk {
  return async (dispatch, getState, { storage }) => {
    const userId = requireUserId(getState());
    const { isLoaded, serverPieces } = getState().collection;
    if (isLoaded) {
      return;
    }
    const loadedKeys = new Set(
      serverPieces.sortedById.map(piece => pieceRecord.getKey(userId, piece)),
    );
    const keys = pieceRecord
      .filterKeys(await storage.getAllKeys(), userId)
      .filter(key => !loadedKeys.has(key))
      .sort();
    while (keys.length > 0) {
      const { values, unreadableKeys } = await pieceRecord.readRecords(
        storage,
        keys.splice(-BATCH_SIZE),
      );
      dispatch(collectionChanged({ upsertedPieces: values }));
      if (unreadableKeys.length > 0) {
        // Without a checkpoint, the next pull fetches those pieces again.
        await dispatch(commitChange({ checkpoint: null }));
        await storage.removeMany(unreadableKeys);
      }
    }
    dispatch(collectionLoaded());
  };
}
