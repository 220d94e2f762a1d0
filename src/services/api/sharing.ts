import {
  type SharedCollection,
  type SharedCollectionPage,
  type UpdateShareCodeRequest,
  zShareCode,
  zSharedCollection,
  zSharedCollectionPage,
  zSharedPiecePage,
  zViewerPage,
} from '../../types/api';
import type { ApiClient } from './ApiClient';
import { getNextCursor } from './cursor';

const VIEWER_PAGE_SIZE = 20;
const COLLECTION_PAGE_SIZE = 100;
/** Small, so that the time to the first tile is the same for any collection. */
export const FIRST_PIECE_PAGE_SIZE = 100;
const PIECE_PAGE_SIZE = 500;

export function fetchShareCode(api: ApiClient) {
  return api.sendRequest({ url: '/share/code', schema: zShareCode });
}

/** Replaces any active code, whose viewers lose access. */
export function issueShareCode(api: ApiClient) {
  return api.sendRequest({
    method: 'POST',
    url: '/share/code',
    schema: zShareCode,
  });
}

export function updateShareCode(api: ApiClient, data: UpdateShareCodeRequest) {
  return api.sendRequest({
    method: 'PATCH',
    url: '/share/code',
    data,
    schema: zShareCode,
  });
}

export function revokeShareCode(api: ApiClient) {
  return api.sendRequest({ method: 'DELETE', url: '/share/code' });
}

export function fetchViewers(api: ApiClient, cursor?: string) {
  return api.sendRequest({
    url: '/share/viewers',
    params: { cursor, limit: VIEWER_PAGE_SIZE },
    schema: zViewerPage,
  });
}

export function redeemShareCode(api: ApiClient, code: string) {
  return api.sendRequest({
    method: 'POST',
    url: '/share/redeem',
    data: { code },
    schema: zSharedCollection,
  });
}

/** Reads every page, so that a missing collection means that access has ended. */
export async function fetchSharedCollections(api: ApiClient) {
  const collections: SharedCollection[] = [];
  let cursor: string | null = null;
  do {
    const page: SharedCollectionPage = await api.sendRequest({
      url: '/share/collections',
      params: { cursor, limit: COLLECTION_PAGE_SIZE },
      schema: zSharedCollectionPage,
    });
    collections.push(...page.collections);
    cursor = getNextCursor(page);
  } while (cursor !== null);
  return collections;
}

export function leaveSharedCollection(api: ApiClient, ownerId: string) {
  return api.sendRequest({
    method: 'DELETE',
    url: `/share/collections/${ownerId}`,
  });
}

export function fetchSharedPieces(
  api: ApiClient,
  ownerId: string,
  cursor: string | null,
  signal: AbortSignal,
) {
  const limit = cursor === null ? FIRST_PIECE_PAGE_SIZE : PIECE_PAGE_SIZE;
  return api.sendRequest({
    url: `/share/collections/${ownerId}/pieces`,
    params: { cursor, limit },
    schema: zSharedPiecePage,
    signal,
  });
}
