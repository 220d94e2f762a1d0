import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { RootStackParamList, StackScreenProps } from '../types/navigation';
import { useShowError } from './useErrorMessage';
import { useLiveQueryKey } from './useLiveQueryKey';
import { PHOTOS_QUERY_KEY } from './usePhotoUri';
import { useSession } from './useSession';
import {
  SHARED_COLLECTIONS_QUERY_KEY,
  useSharedOwnerIds,
} from './useSharedCollections';
import { SHARED_PIECES_QUERY_KEY } from './useSharedPieces';

/** A refetch reloads every loaded page; further pages load between two. */
const PIECES_COOLDOWN_MS = 2000;

type StackNavigation = StackScreenProps<'Tabs'>['navigation'];

/** A shared piece and its Photo Viewer are always above their collection. */
function findOpenOwnerId(navigation: StackNavigation) {
  const params = navigation
    .getState()
    .routes.find(route => route.name === 'SharedCollection')?.params;
  return (params as RootStackParamList['SharedCollection'] | undefined)
    ?.ownerId;
}

function waitForPhotoDownloads(queryClient: QueryClient) {
  const queries = queryClient
    .getQueryCache()
    .findAll({ queryKey: PHOTOS_QUERY_KEY, fetchStatus: 'fetching' });
  return Promise.allSettled(queries.map(query => query.promise));
}

/** Erases the cached pieces and photos of every owner but `ownerIds`. */
function useCacheErasure(ownerIds: string[] | undefined) {
  const queryClient = useQueryClient();
  const { photoStore } = useSession();
  const showError = useShowError();

  useEffect(() => {
    let isSuperseded = false;

    async function eraseCaches(retainedIds: string[]) {
      queryClient.removeQueries({
        queryKey: SHARED_PIECES_QUERY_KEY,
        predicate: ({ queryKey }) =>
          !retainedIds.some(ownerId => queryKey.includes(ownerId)),
      });
      // A download that was authorised earlier still writes its file.
      const downloads = waitForPhotoDownloads(queryClient);
      await photoStore.retainSharedPhotos(retainedIds);
      const downloadCount = (await downloads).length;
      if (downloadCount > 0 && !isSuperseded) {
        await photoStore.retainSharedPhotos(retainedIds);
      }
    }

    if (ownerIds) {
      eraseCaches(ownerIds).catch(showError);
    }
    return () => {
      isSuperseded = true;
    };
  }, [ownerIds, photoStore, queryClient, showError]);
}

/**
 * Keeps the shared collections live for the whole session. When access to one
 * ends, or has ended since the last launch, it closes that collection's screens
 * and erases its cached copies.
 */
export function useSharedAccess(navigation: StackNavigation) {
  useLiveQueryKey(SHARED_COLLECTIONS_QUERY_KEY, 'shared_collections');
  useLiveQueryKey(
    SHARED_PIECES_QUERY_KEY,
    'shared_collections',
    PIECES_COOLDOWN_MS,
  );
  const ownerIds = useSharedOwnerIds();
  useCacheErasure(ownerIds);

  useEffect(() => {
    const openOwnerId = findOpenOwnerId(navigation);
    if (ownerIds && openOwnerId && !ownerIds.includes(openOwnerId)) {
      navigation.popTo('Tabs', {
        screen: 'Shared',
        params: { hasLostAccess: true },
      });
    }
  }, [navigation, ownerIds]);
}
