import { randomUUID } from 'node:crypto';
import type { Order, ShopItem } from '../../src/types/api';
import { Account } from './Account';

export async function createSeller(options = {}) {
  const seller = await Account.create({
    displayName: 'Numismática Sol',
    ...options,
  });
  await seller.grantSeller();
  return seller;
}

/** The default title is unique, since all tests share one catalog. */
export function addShopItem(seller: Account, fields = {}): Promise<ShopItem> {
  return seller.fetchJson('POST', '/shop/items', {
    category: 'coin',
    title: createUniqueTitle(),
    description: '',
    price: '10.00',
    currency: 'EUR',
    stock: 1,
    ...fields,
  });
}

export function createUniqueTitle() {
  return `Duro lot${randomUUID().slice(0, 8)}`;
}

export function updateShopItem(
  seller: Account,
  { id }: ShopItem,
  fields: object,
) {
  return seller.fetchJson('PATCH', `/shop/items/${id}`, fields);
}

/** Orders one unit of each of `items`, and returns the first order. */
export async function submitOrder(
  buyer: Account,
  items: ShopItem[],
  fields = {},
): Promise<Order> {
  const { orders } = await buyer.fetchJson('POST', '/orders', {
    checkoutId: randomUUID(),
    lines: items.map(({ id, price }) => ({ itemId: id, qty: 1, price })),
    contactName: 'Andrés Molina',
    contactEmail: buyer.email,
    ...fields,
  });
  return orders[0];
}
