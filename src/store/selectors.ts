import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import type { LocalPiece } from '../types/piece';
import { applyQueueEntry } from '../utils/pieceEdits';
import { findPiece, updateIndex } from '../utils/pieceIndex';
import type { RootState } from './types';

// Memoised, so that a piece keeps its identity while other pieces change.
const applyEntry = weakMapMemoize(applyQueueEntry);
const markRejected = weakMapMemoize((piece: LocalPiece): LocalPiece => ({
  ...piece,
  syncState: 'rejected',
}));

/**
 * The collection that the user sees: the queue replayed over the server's
 * pieces. A pull therefore cannot overwrite an unsent edit.
 */
export const selectCollection = createSelector(
  [
    (state: RootState) => state.collection.serverPieces,
    (state: RootState) => state.collection.queue,
    (state: RootState) => state.collection.rejections,
  ],
  (serverPieces, queue, rejections) => {
    const localVersions = new Map<string, LocalPiece | undefined>();
    const findVersion = (pieceId: string) =>
      localVersions.has(pieceId)
        ? localVersions.get(pieceId)
        : findPiece(serverPieces, pieceId);

    for (const entry of queue) {
      localVersions.set(
        entry.pieceId,
        applyEntry(findVersion(entry.pieceId), entry),
      );
    }
    for (const { piece } of rejections) {
      localVersions.set(piece.id, markRejected(findVersion(piece.id) ?? piece));
    }
    return updateIndex(
      serverPieces,
      [...localVersions.values()].filter(piece => piece !== undefined),
      [...localVersions.keys()].filter(pieceId => !localVersions.get(pieceId)),
    );
  },
  { memoize: lruMemoize },
);

export function selectPiece(state: RootState, pieceId: string) {
  return findPiece(selectCollection(state), pieceId);
}

export function selectServerPiece(state: RootState, pieceId: string) {
  return findPiece(state.collection.serverPieces, pieceId);
}

export function selectQueueEntries(state: RootState, pieceId: string) {
  return state.collection.queue.filter(entry => entry.pieceId === pieceId);
}

/** The number of pieces with work that exists only on this device. */
export function selectUnsentPieceCount({ collection }: RootState) {
  return new Set([
    ...collection.queue.map(entry => entry.pieceId),
    ...collection.rejections.map(rejection => rejection.piece.id),
  ]).size;
}
