import { v4 as createUuid } from 'uuid';
import { PhotoStore } from '../../services/PhotoStore';
import { type LocalPiece, pieceFieldsSchema } from '../../types/piece';
import type { PieceEdit } from '../../types/sync';
import { diffFields, subtractPhotos } from '../../utils/pieceEdits';
import { commitChange } from '../persistence/commitChange';
import { requireUserId } from '../slices/sessionSlice';
import type { AppThunk } from '../types';

function listLostFieldEdits(
  localPiece: LocalPiece,
  serverPiece: LocalPiece | undefined,
): PieceEdit[] {
  if (!serverPiece) {
    const fields = pieceFieldsSchema.parse(localPiece);
    // The update applies when another device recreates an older version first.
    return [
      { kind: 'create', fields, createdAt: localPiece.createdAt },
      { kind: 'update', patch: fields },
    ];
  }
  return Date.parse(localPiece.updatedAt) > Date.parse(serverPiece.updatedAt)
    ? [{ kind: 'update', patch: diffFields(serverPiece, localPiece) }]
    : [];
}

/**
 * Queues what a restored server lost of `localPiece`, ahead of the edits that
 * are queued already. `serverPiece` is undefined when it lost the whole piece.
 */
export function requeueLostEdits(
  localPiece: LocalPiece,
  serverPiece: LocalPiece | undefined,
): AppThunk {
  return async (dispatch, getState, services) => {
    const edits = listLostFieldEdits(localPiece, serverPiece);
    const photoStore = new PhotoStore(services, requireUserId(getState()));
    for (const lostPhoto of subtractPhotos(
      localPiece.photos,
      serverPiece?.photos ?? [],
    )) {
      const photo = await photoStore.recoverPhoto(lostPhoto);
      if (photo) {
        edits.push({ kind: 'addPhoto', photo });
      }
    }
    if (edits.length === 0) {
      return;
    }
    const firstSequence =
      (getState().collection.queue[0]?.sequence ?? 0) - edits.length;
    const addedEntries = edits.map((edit, index) => ({
      id: createUuid(),
      pieceId: localPiece.id,
      sequence: firstSequence + index,
      updatedAt: localPiece.updatedAt,
      edit,
    }));
    await dispatch(commitChange({ addedEntries }));
  };
}
