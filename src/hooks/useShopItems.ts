import {
  type InfiniteData,
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useState } from 'react';
import {
  type CatalogFilter,
  fetchCatalog,
  fetchSellerItems,
  fetchShopItem,
  lookUpShopItems,
  type SellerItemFilter,
  updateShopItem,
} from '../services/api/shop';
import { ShopItemWriter } from '../services/ShopItemWriter';
import type { ShopItem, ShopItemPage, ShopItemStatus } from '../types/api';
import type { ShopItemFormOutput } from '../utils/shopItemForm';
import { useCursorQuery } from './useCursorQuery';
import { useServices } from './useServices';
import { useSession } from './useSession';

export const SHOP_ITEMS_KEY = ['shopItems'];
const LISTS_KEY = [...SHOP_ITEMS_KEY, 'list'];

const getItemKey = (itemId: string) => [...SHOP_ITEMS_KEY, 'item', itemId];

export function useCatalog(filter: CatalogFilter) {
  const { api } = useServices();
  return useCursorQuery(
    [...LISTS_KEY, 'catalog', filter],
    cursor => fetchCatalog(api, filter, cursor),
    page => page.items,
  );
}

export function useSellerItems(filter: SellerItemFilter) {
  const { api } = useServices();
  return useCursorQuery(
    [...LISTS_KEY, 'seller', filter],
    cursor => fetchSellerItems(api, filter, cursor),
    page => page.items,
  );
}

/** While it loads, `data` is the copy from a list that holds the item. */
export function useShopItem(itemId: string) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getItemKey(itemId),
    queryFn: () => fetchShopItem(api, itemId),
    placeholderData: () =>
      queryClient
        .getQueriesData<InfiniteData<ShopItemPage>>({
          queryKey: LISTS_KEY,
          type: 'active',
        })
        .flatMap(([, list]) => list?.pages ?? [])
        .flatMap(page => page.items)
        .find(item => item.id === itemId),
    // A copy from an earlier visit would open the editor with stale values.
    gcTime: 0,
  });
}

/** Maps each of `itemIds` to its item, or to null when it has left the shop. */
export function useShopItemsById(itemIds: string[]) {
  const { api } = useServices();
  return useQuery({
    queryKey: [...SHOP_ITEMS_KEY, 'lookup', itemIds],
    queryFn: async () => {
      const items = await lookUpShopItems(api, itemIds);
      return Object.fromEntries(
        itemIds.map(id => [id, items.find(item => item.id === id) ?? null]),
      );
    },
    enabled: itemIds.length > 0,
    placeholderData: keepPreviousData,
    // The result of an earlier visit would flag conflicts that no longer exist.
    gcTime: 0,
  });
}

function useCacheSavedItem() {
  const queryClient = useQueryClient();
  return (item: ShopItem) => {
    queryClient.setQueryData(getItemKey(item.id), item);
    queryClient.invalidateQueries({ queryKey: SHOP_ITEMS_KEY });
  };
}

export function useSetItemStatus(itemId: string) {
  const { api } = useServices();
  return useMutation({
    mutationFn: (status: ShopItemStatus) =>
      updateShopItem(api, itemId, { status }),
    onSuccess: useCacheSavedItem(),
  });
}

/** `original` is the item when its editor opened; null for a new item. */
export function useSaveShopItem(original: ShopItem | null) {
  const { api } = useServices();
  const { photoStore } = useSession();
  const [writer] = useState(
    () => new ShopItemWriter(api, photoStore, original),
  );
  const [uploadIndex, setUploadIndex] = useState<number | null>(null);
  const { mutateAsync } = useMutation({
    mutationFn: (output: ShopItemFormOutput) =>
      writer.saveItem(output, setUploadIndex),
    onMutate: () => setUploadIndex(null),
    onSuccess: useCacheSavedItem(),
  });
  return {
    saveItem: mutateAsync,
    /** The index of the photo whose upload is running or has failed. */
    uploadIndex,
  };
}
