import { v4 as createUuid } from 'uuid';
import type { PieceDraft } from '../../types/draft';
import type { DisplayPhoto, LocalPiece, PieceFields } from '../../types/piece';
import type { PieceEdit, PiecePatch } from '../../types/sync';
import { diffFields, diffPhotos } from '../../utils/pieceEdits';
import { commitChange } from '../persistence/commitChange';
import { draftRecord } from '../persistence/records';
import { selectPiece, selectQueueEntries } from '../selectors';
import type { AppThunk, RootState } from '../types';

/** The server's time as best known, and later than the version being edited. */
function getEditTimestamp(state: RootState, pieceId: string) {
  const serverTimeMs =
    Date.now() + (state.collection.checkpoint?.clockOffsetMs ?? 0);
  const piece = selectPiece(state, pieceId);
  const earliestTimeMs = piece ? Date.parse(piece.updatedAt) + 1 : 0;
  return new Date(Math.max(serverTimeMs, earliestTimeMs)).toISOString();
}

function buildQueueEntries(
  state: RootState,
  pieceId: string,
  edits: PieceEdit[],
) {
  const firstSequence = (state.collection.queue.at(-1)?.sequence ?? 0) + 1;
  const updatedAt = getEditTimestamp(state, pieceId);
  return edits.map((edit, index) => ({
    id: createUuid(),
    pieceId,
    sequence: firstSequence + index,
    updatedAt,
    edit,
  }));
}

function enqueueEdits(pieceId: string, edits: PieceEdit[]): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      commitChange({
        addedEntries: buildQueueEntries(getState(), pieceId, edits),
      }),
    );
}

/** Resolves with the new piece's id. */
export function addPiece(
  fields: PieceFields,
  photos: DisplayPhoto[],
): AppThunk<string> {
  return async dispatch => {
    const pieceId = createUuid();
    await dispatch(
      enqueueEdits(pieceId, [
        { kind: 'create', fields },
        ...diffPhotos([], photos),
      ]),
    );
    return pieceId;
  };
}

export function patchPiece(pieceId: string, patch: PiecePatch) {
  return enqueueEdits(pieceId, [{ kind: 'update', patch }]);
}

/**
 * Queues what differs from `original`, so that fields which another device
 * changed meanwhile keep their value. If another device deleted the piece, the
 * edit is saved as a new piece.
 */
export function editPiece(
  original: LocalPiece,
  fields: PieceFields,
  photos: DisplayPhoto[],
): AppThunk {
  return async (dispatch, getState) => {
    if (!selectPiece(getState(), original.id)) {
      await dispatch(
        addPiece(
          fields,
          photos.filter(photo => photo.isUnsent),
        ),
      );
      return;
    }
    const patch = diffFields(original, fields);
    if (original.analysisSuggestion) {
      patch.analysisSuggestion = null; // The editor has offered it.
    }
    const edits = diffPhotos(original.photos, photos);
    if (Object.keys(patch).length > 0) {
      edits.unshift({ kind: 'update', patch });
    }
    await dispatch(enqueueEdits(original.id, edits));
  };
}

export function removePiece(pieceId: string): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    return dispatch(
      commitChange({
        addedEntries: buildQueueEntries(state, pieceId, [{ kind: 'delete' }]),
        // A creation stays queued, because the server may have received it.
        removedEntries: selectQueueEntries(state, pieceId).filter(
          entry => entry.edit.kind !== 'create',
        ),
        removedRejections: state.collection.rejections.filter(
          rejection => rejection.piece.id === pieceId,
        ),
      }),
    );
  };
}

export function discardRejection(rejectionId: string): AppThunk {
  return (dispatch, getState) => {
    const removedRejections = getState().collection.rejections.filter(
      rejection => rejection.id === rejectionId,
    );
    return dispatch(commitChange({ removedRejections }));
  };
}

/** Adds or edits the piece that `draft` stands for. */
export function saveDraft(
  { original, rejectionId }: PieceDraft,
  fields: PieceFields,
  photos: DisplayPhoto[],
): AppThunk {
  return async dispatch => {
    if (original) {
      await dispatch(editPiece(original, fields, photos));
    } else {
      await dispatch(addPiece(fields, photos));
    }
    if (rejectionId) {
      await dispatch(discardRejection(rejectionId));
    }
  };
}

/**
 * Stores the open editor's content, or removes it when `draft` is null. After a
 * forced sign-out it does nothing, so the draft waits for the next sign-in.
 */
export function storeDraft(draft: PieceDraft | null): AppThunk {
  return async (_dispatch, getState, { storage }) => {
    const user = getState().session.serverUser;
    if (user) {
      await draftRecord.writeRecord(storage, user.id, draft);
    }
  };
}
