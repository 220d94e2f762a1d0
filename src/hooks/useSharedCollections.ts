import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { ApiClient } from '../services/api/ApiClient';
import {
  fetchSharedCollections,
  leaveSharedCollection,
  redeemShareCode,
} from '../services/api/sharing';
import type { SharedCollection } from '../types/api';
import { useServices } from './useServices';

export const SHARED_COLLECTIONS_QUERY_KEY = ['sharedCollections'];

function createListOptions(api: ApiClient) {
  return queryOptions({
    queryKey: SHARED_COLLECTIONS_QUERY_KEY,
    queryFn: () => fetchSharedCollections(api),
  });
}

/** Every collection that the user may view. useSharedAccess keeps it live. */
export function useSharedCollections() {
  const { api } = useServices();
  return useQuery(createListOptions(api));
}

export function useSharedCollection(ownerId: string) {
  const { api } = useServices();
  return useQuery({
    ...createListOptions(api),
    select: collections =>
      collections.find(collection => collection.ownerId === ownerId),
  });
}

/** The array keeps its reference for as long as its ids stay the same. */
export function useSharedOwnerIds() {
  const { api } = useServices();
  return useQuery({
    ...createListOptions(api),
    select: collections => collections.map(collection => collection.ownerId),
  }).data;
}

/** Returns the function that edits the cached list and then fetches it again. */
function useUpdateList() {
  const queryClient = useQueryClient();
  const queryKey = SHARED_COLLECTIONS_QUERY_KEY;
  return async function updateList(
    update: (collections: SharedCollection[]) => SharedCollection[],
  ) {
    // A response that predates the change would undo it.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<SharedCollection[]>(
      queryKey,
      collections => collections && update(collections),
    );
    queryClient.invalidateQueries({ queryKey });
  };
}

function omitOwner(collections: SharedCollection[], ownerId: string) {
  return collections.filter(collection => collection.ownerId !== ownerId);
}

export function useRedeemShareCode() {
  const { api } = useServices();
  const updateList = useUpdateList();
  return useMutation({
    mutationFn: (code: string) => redeemShareCode(api, code),
    onSuccess: collection =>
      updateList(collections => [
        collection,
        ...omitOwner(collections, collection.ownerId),
      ]),
  });
}

export function useLeaveSharedCollection(ownerId: string) {
  const { api } = useServices();
  const updateList = useUpdateList();
  return useMutation({
    mutationFn: () => leaveSharedCollection(api, ownerId),
    onSuccess: () => updateList(collections => omitOwner(collections, ownerId)),
  });
}
