import {
  type InfiniteData,
  skipToken,
  useInfiniteQuery,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { hasErrorCode } from '../services/api/errors';
import { getNextCursor } from '../services/api/cursor';
import { fetchSharedPieces } from '../services/api/sharing';
import type { SharedPiece, SharedPiecePage } from '../types/api';
import { useServices } from './useServices';
import { useSharedCollection } from './useSharedCollections';

/** Followed by the owner's id. */
export const SHARED_PIECES_QUERY_KEY = ['sharedPieces'];

const NO_PIECES: SharedPiece[] = [];

function flattenPages({ pages }: InfiniteData<SharedPiecePage>) {
  return pages.flatMap(page => page.pieces);
}

/**
 * The collection of `ownerId` and its pieces, newest first. `pieces` grows page
 * by page in the background until `isComplete`.
 */
export function useSharedPieces(ownerId: string) {
  const { api } = useServices();
  const {
    data: collection,
    error: collectionError,
    refetch: refetchCollection,
  } = useSharedCollection(ownerId);
  const { data, error, hasNextPage, isFetching, fetchNextPage, refetch } =
    useInfiniteQuery({
      // Prices that the owner hides go at once, not after the last page.
      queryKey: [
        ...SHARED_PIECES_QUERY_KEY,
        ownerId,
        collection?.showSellingPrice,
      ],
      queryFn: collection
        ? ({ pageParam, signal }) =>
            fetchSharedPieces(api, ownerId, pageParam, signal)
        : skipToken,
      initialPageParam: null as string | null,
      getNextPageParam: (page: SharedPiecePage) => getNextCursor(page),
      select: flattenPages,
      // Live events invalidate the pages; see useSharedAccess.
      staleTime: Infinity,
    });

  useEffect(() => {
    if (data && hasNextPage && !isFetching && !error) {
      fetchNextPage({ cancelRefetch: false });
    }
  }, [data, error, fetchNextPage, hasNextPage, isFetching]);

  useEffect(() => {
    // Access has ended and its live event was missed.
    if (hasErrorCode(error, 'not_found')) {
      refetchCollection();
    }
  }, [error, refetchCollection]);

  return {
    collection,
    pieces: data ?? NO_PIECES,
    isComplete: data !== undefined && !hasNextPage,
    error: collection ? error : collectionError,
    refetch: () => Promise.all([refetchCollection(), collection && refetch()]),
  };
}
