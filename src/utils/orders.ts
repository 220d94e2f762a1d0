import type { TFunction } from 'i18next';
import type { Order, OrderStatus } from '../types/api';

/** The side of an order that the signed-in user is on. */
export type OrderParty = 'buyer' | 'seller';

export type NextOrderStatus = Exclude<OrderStatus, 'submitted'>;

const NEXT_STATUSES: Record<
  OrderParty,
  Partial<Record<OrderStatus, NextOrderStatus[]>>
> = {
  buyer: { submitted: ['cancelled'] },
  seller: {
    submitted: ['contacted', 'completed', 'cancelled'],
    contacted: ['completed', 'cancelled'],
  },
};

export function getOrderParty(order: Order, userId: string): OrderParty {
  return order.sellerId === userId ? 'seller' : 'buyer';
}

export function listNextStatuses(status: OrderStatus, party: OrderParty) {
  return NEXT_STATUSES[party][status] ?? [];
}

/** The seller sees a submitted order as "New". */
export function formatOrderStatus(
  status: OrderStatus,
  party: OrderParty,
  t: TFunction,
) {
  return party === 'seller' && status === 'submitted'
    ? t('seller.orders.newStatus')
    : t(`shop.orders.statuses.${status}`);
}

/** Escapes `email`, so that an address cannot add a header to the URL. */
export function buildMailUrl(email: string, subject: string) {
  const address = email.split('@').map(encodeURIComponent).join('@');
  return `mailto:${address}?subject=${encodeURIComponent(subject)}`;
}

export function buildPhoneUrl(phoneNumber: string) {
  return `tel:${phoneNumber.replace(/[^\d+]/g, '')}`;
}
