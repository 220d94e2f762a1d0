import {
  type CreateShopItemRequest,
  type ShopCategory,
  type ShopItemStatus,
  type ShopSort,
  type UpdateShopItemRequest,
  zShopItem,
  zShopItemList,
  zShopItemPage,
} from '../../types/api';
import type { ApiClient } from './ApiClient';

export interface CatalogFilter {
  category: ShopCategory;
  sort: ShopSort;
  search: string | null;
}

export interface SellerItemFilter {
  status: ShopItemStatus;
  search: string | null;
}

export function fetchCatalog(
  api: ApiClient,
  filter: CatalogFilter,
  cursor?: string,
) {
  return api.sendRequest({
    url: '/shop/items',
    params: { ...filter, cursor },
    schema: zShopItemPage,
  });
}

export function fetchSellerItems(
  api: ApiClient,
  filter: SellerItemFilter,
  cursor?: string,
) {
  return api.sendRequest({
    url: '/seller/items',
    params: { ...filter, cursor },
    schema: zShopItemPage,
  });
}

export function fetchShopItem(api: ApiClient, itemId: string) {
  return api.sendRequest({ url: `/shop/items/${itemId}`, schema: zShopItem });
}

/** Archived and deleted items are absent from the result. */
export async function lookUpShopItems(api: ApiClient, ids: string[]) {
  const { items } = await api.sendRequest({
    method: 'POST',
    url: '/shop/items/lookup',
    data: { ids },
    schema: zShopItemList,
  });
  return items;
}

export function createShopItem(api: ApiClient, data: CreateShopItemRequest) {
  return api.sendRequest({
    method: 'POST',
    url: '/shop/items',
    data,
    schema: zShopItem,
  });
}

export function updateShopItem(
  api: ApiClient,
  itemId: string,
  data: UpdateShopItemRequest,
) {
  return api.sendRequest({
    method: 'PATCH',
    url: `/shop/items/${itemId}`,
    data,
    schema: zShopItem,
  });
}
