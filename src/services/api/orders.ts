import {
  type CheckoutRequest,
  type OrderStatus,
  zOrder,
  zOrderList,
  zOrderPage,
  zSellerSummary,
} from '../../types/api';
import type { ApiClient } from './ApiClient';

export async function createOrders(api: ApiClient, data: CheckoutRequest) {
  const { orders } = await api.sendRequest({
    method: 'POST',
    url: '/orders',
    data,
    schema: zOrderList,
  });
  return orders;
}

export function fetchBuyerOrders(api: ApiClient, cursor?: string) {
  return api.sendRequest({
    url: '/orders',
    params: { cursor },
    schema: zOrderPage,
  });
}

export function fetchSellerOrders(
  api: ApiClient,
  status: OrderStatus | null,
  cursor?: string,
) {
  return api.sendRequest({
    url: '/seller/orders',
    params: { status, cursor },
    schema: zOrderPage,
  });
}

export function fetchSellerSummary(api: ApiClient) {
  return api.sendRequest({ url: '/seller/summary', schema: zSellerSummary });
}

export function fetchOrder(api: ApiClient, orderId: string) {
  return api.sendRequest({ url: `/orders/${orderId}`, schema: zOrder });
}

export function updateOrderStatus(
  api: ApiClient,
  orderId: string,
  status: OrderStatus,
) {
  return api.sendRequest({
    method: 'PATCH',
    url: `/orders/${orderId}`,
    data: { status },
    schema: zOrder,
  });
}
