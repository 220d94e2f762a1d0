import type { QueueEntry } from '../../types/sync';
import type { AppThunk } from '../types';
import { sendEntry } from './sendEntry';

/** Each piece's entries keep their order. Between pieces, uploads go last. */
function findNextEntry(queue: QueueEntry[], failedPieceIds: Set<string>) {
  const blockedPieceIds = new Set(failedPieceIds);
  let firstUpload: QueueEntry | undefined;
  for (const entry of queue) {
    if (!blockedPieceIds.has(entry.pieceId)) {
      if (entry.edit.kind !== 'addPhoto') {
        return entry;
      }
      firstUpload ??= entry;
      blockedPieceIds.add(entry.pieceId);
    }
  }
  return firstUpload;
}

/**
 * Sends the queue, one entry at a time. A piece whose entry fails waits for the
 * next run while the others go on. Resolves with whether every entry was sent.
 */
export function pushQueue(): AppThunk<boolean> {
  return async (dispatch, getState) => {
    const failedPieceIds = new Set<string>();
    while (true) {
      const entry = findNextEntry(getState().collection.queue, failedPieceIds);
      if (!entry) {
        return failedPieceIds.size === 0;
      }
      await dispatch(sendEntry(entry)).catch(() =>
        failedPieceIds.add(entry.pieceId),
      );
    }
  };
}
