import { createSelector } from '@reduxjs/toolkit';
import { useAppSelector } from '../store/hooks';
import { selectCollection, selectPiece } from '../store/selectors';
import { getReviewStatus } from '../utils/suggestions';

export function useCollection() {
  return useAppSelector(selectCollection);
}

export function usePiece(pieceId: string) {
  return useAppSelector(state => selectPiece(state, pieceId));
}

/** Whether the collection is whole: read from the device, or pulled once. */
export function useCollectionStatus() {
  return useAppSelector(({ collection, sync }) => {
    if (!collection.isLoaded) {
      return 'loading';
    }
    if (
      collection.checkpoint ||
      collection.serverPieces.sortedById.length > 0
    ) {
      return 'ready';
    }
    return sync.hasFailed ? 'unavailable' : 'loading';
  });
}

const selectReviewPieces = createSelector(selectCollection, collection =>
  collection.newestFirst.filter(getReviewStatus),
);

/** The pieces that are being read in the background or wait for a review. */
export function useReviewPieces() {
  return useAppSelector(selectReviewPieces);
}
