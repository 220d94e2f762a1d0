import { hasErrorCode } from '../../services/api/errors';
import { fetchPieceChanges } from '../../services/api/pieces';
import type { PiecePage } from '../../types/api';
import type { Checkpoint } from '../../types/sync';
import { commitChange } from '../persistence/commitChange';
import { selectQueueEntries, selectServerPiece } from '../selectors';
import type { AppThunk } from '../types';
import { rejectEntries } from './rejectEntries';
import { requeueLostEdits } from './requeueLostEdits';

function fetchPage(
  cursor: string | undefined,
): AppThunk<PiecePage & { checkpoint: Checkpoint }> {
  return async (_dispatch, _getState, { api }) => {
    const page = await fetchPieceChanges(api, cursor);
    const clockOffsetMs = Date.parse(page.serverTime) - Date.now();
    return {
      ...page,
      checkpoint: {
        cursor: page.cursor,
        clockOffsetMs,
        syncedAt: page.serverTime,
      },
    };
  };
}

function applyPage(page: PiecePage, checkpoint?: Checkpoint): AppThunk {
  return async (dispatch, getState) => {
    for (const pieceId of page.deletedIds) {
      const entries = selectQueueEntries(getState(), pieceId);
      if (entries.length > 0) {
        await dispatch(rejectEntries(entries, 'piece_deleted'));
      }
    }
    const removedPieces = page.deletedIds.flatMap(
      pieceId => selectServerPiece(getState(), pieceId) ?? [],
    );
    await dispatch(
      commitChange({ upsertedPieces: page.pieces, removedPieces, checkpoint }),
    );
  };
}

function pullFromCheckpoint(): AppThunk {
  return async (dispatch, getState) => {
    let page;
    do {
      page = await dispatch(
        fetchPage(getState().collection.checkpoint?.cursor),
      );
      await dispatch(applyPage(page, page.checkpoint));
    } while (page.hasMore);
  };
}

/**
 * Pulls everything from a server that may be older than this device, and queues
 * what it lacks. The checkpoint is stored last, so an interrupted run repeats.
 */
function reconcileFromStart(): AppThunk {
  return async (dispatch, getState) => {
    const unmatchedPieces = new Map(
      getState().collection.serverPieces.sortedById.map(piece => [
        piece.id,
        piece,
      ]),
    );
    let checkpoint: Checkpoint | undefined;
    let page;
    do {
      page = await dispatch(fetchPage(checkpoint?.cursor));
      checkpoint = page.checkpoint;
      for (const serverPiece of page.pieces) {
        const localPiece = unmatchedPieces.get(serverPiece.id);
        if (localPiece) {
          await dispatch(requeueLostEdits(localPiece, serverPiece));
          unmatchedPieces.delete(serverPiece.id);
        }
      }
      page.deletedIds.forEach(pieceId => unmatchedPieces.delete(pieceId));
      await dispatch(applyPage(page));
    } while (page.hasMore);

    for (const localPiece of unmatchedPieces.values()) {
      await dispatch(requeueLostEdits(localPiece, undefined));
    }
    await dispatch(commitChange({ checkpoint }));
  };
}

export function pullChanges(): AppThunk {
  return async (dispatch, getState) => {
    const { checkpoint, serverPieces } = getState().collection;
    if (!checkpoint && serverPieces.sortedById.length > 0) {
      return dispatch(reconcileFromStart());
    }
    try {
      await dispatch(pullFromCheckpoint());
    } catch (error) {
      if (!hasErrorCode(error, 'cursor_expired')) {
        throw error;
      }
      await dispatch(commitChange({ checkpoint: null }));
      await dispatch(reconcileFromStart());
    }
  };
}
