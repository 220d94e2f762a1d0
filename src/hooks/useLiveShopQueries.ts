import { useLiveQueryKey } from './useLiveQueryKey';
import { ORDERS_KEY } from './useOrders';
import { SHOP_ITEMS_KEY } from './useShopItems';

/**
 * Refetches items and orders on live events. The Shop tab and the Seller
 * Console call it; one of them is mounted under every other shop screen.
 */
export function useLiveShopQueries() {
  useLiveQueryKey(SHOP_ITEMS_KEY, 'shop_items');
  useLiveQueryKey(ORDERS_KEY, 'orders');
}
