import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { isRejection } from '../services/api/errors';
import {
  fetchBuyerOrders,
  fetchOrder,
  fetchSellerOrders,
  fetchSellerSummary,
  updateOrderStatus,
} from '../services/api/orders';
import { useAppDispatch } from '../store/hooks';
import { submitCheckout } from '../store/thunks/cart';
import type { Order, OrderStatus } from '../types/api';
import type { OrderContact } from '../types/cart';
import { useCursorQuery } from './useCursorQuery';
import { useServices } from './useServices';
import { useSession } from './useSession';
import { SHOP_ITEMS_KEY } from './useShopItems';

export const ORDERS_KEY = ['orders'];

const getOrderKey = (orderId: string) => [...ORDERS_KEY, 'order', orderId];

export function useBuyerOrders() {
  const { api } = useServices();
  return useCursorQuery(
    [...ORDERS_KEY, 'buyer'],
    cursor => fetchBuyerOrders(api, cursor),
    page => page.orders,
  );
}

export function useSellerOrders(status: OrderStatus | null) {
  const { api } = useServices();
  return useCursorQuery(
    [...ORDERS_KEY, 'seller', status],
    cursor => fetchSellerOrders(api, status, cursor),
    page => page.orders,
  );
}

export function useOrder(orderId: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: getOrderKey(orderId),
    queryFn: () => fetchOrder(api, orderId),
  });
}

/** The number of received orders with status `submitted`; 0 for a collector. */
export function useNewOrderCount() {
  const { api } = useServices();
  const { user } = useSession();
  const { data } = useQuery({
    queryKey: [...ORDERS_KEY, 'summary'],
    queryFn: () => fetchSellerSummary(api),
    enabled: user.role === 'seller',
  });
  return data?.newOrderCount ?? 0;
}

/** A write to orders, which also reserves or releases stock. */
function useOrderMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<Order[]>,
) {
  const queryClient = useQueryClient();
  const refetchQueries = () =>
    Promise.all([
      queryClient.invalidateQueries({ queryKey: ORDERS_KEY }),
      queryClient.invalidateQueries({ queryKey: SHOP_ITEMS_KEY }),
    ]);
  return useMutation({
    mutationFn,
    onSuccess: orders => {
      for (const order of orders) {
        queryClient.setQueryData(getOrderKey(order.id), order);
      }
      refetchQueries();
    },
    // Awaited, so that a rejection is shown with the state that caused it.
    onError: error => isRejection(error) && refetchQueries(),
  });
}

export function useSubmitCheckout() {
  const dispatch = useAppDispatch();
  return useOrderMutation((contact: OrderContact) =>
    dispatch(submitCheckout(contact)),
  );
}

export function useSetOrderStatus(orderId: string) {
  const { api } = useServices();
  return useOrderMutation(async (status: OrderStatus) => [
    await updateOrderStatus(api, orderId, status),
  ]);
}
