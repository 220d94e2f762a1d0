import type {
  CheckoutRequest,
  CreatePieceRequest,
  CreateShopItemRequest,
  OrderList,
  ShareCode,
} from '../../src/types/api';
import { ANDRES_PIECES } from './data/andresPieces';
import { LUCIA_BANKNOTES_AND_MEDALS } from './data/luciaBanknotesAndMedals';
import { LUCIA_SPANISH_COINS } from './data/luciaSpanishCoins';
import { LUCIA_WORLD_COINS } from './data/luciaWorldCoins';
import { ANDRES_ORDERS, LUCIA_ORDERS } from './data/orders';
import { SHOP_ITEMS } from './data/shopItems';
import type { DemoOrder, DemoPieces } from './data/types';
import {
  type DemoAccount,
  deriveId,
  ignoreErrorCodes,
  loadAccount,
  openAccount,
  uploadPhotos,
} from './demoAccount';
import { ANDRES_LOGIN, LUCIA_LOGIN, SELLER_LOGIN } from './logins';

const LUCIA_PIECES = {
  ...LUCIA_SPANISH_COINS,
  ...LUCIA_WORLD_COINS,
  ...LUCIA_BANKNOTES_AND_MEDALS,
};

async function seedPieces(owner: DemoAccount, pieces: DemoPieces) {
  for (const [name, fields] of Object.entries(pieces)) {
    const createdAt = `${fields.acquiredAt}T12:00:00Z`;
    const request: CreatePieceRequest = {
      currency: 'EUR',
      ...fields,
      id: deriveId(owner, name),
      createdAt,
      updatedAt: createdAt,
    };
    // A piece that the user has deleted stays deleted.
    const response = await ignoreErrorCodes(
      ['piece_deleted'],
      owner.http.post('/pieces', request),
    );
    if (response) {
      await uploadPhotos(owner, name, 'pieceId');
    }
  }
}

async function seedShopItems(seller: DemoAccount) {
  // The shop lists the newest item first.
  for (const [name, fields] of Object.entries(SHOP_ITEMS).reverse()) {
    const request: CreateShopItemRequest = {
      ...fields,
      id: deriveId(seller, name),
      currency: 'EUR',
    };
    await seller.http.post('/shop/items', request);
    await uploadPhotos(seller, name, 'shopItemId');
  }
}

async function shareCollection(
  owner: DemoAccount,
  viewer: DemoAccount,
  settings: Pick<ShareCode, 'showSellingPrice'>,
) {
  const activeCode = await owner.http.get<ShareCode>('/share/code');
  if (!activeCode.data.code) {
    await owner.http.post('/share/code');
  }
  const { data } = await owner.http.patch<ShareCode>('/share/code', settings);
  await viewer.http.post('/share/redeem', { code: data.code });
}

async function seedOrders(
  buyer: DemoAccount,
  seller: DemoAccount,
  orders: DemoOrder[],
) {
  for (const [index, { lines, status, ...fields }] of orders.entries()) {
    const request: CheckoutRequest = {
      ...fields,
      checkoutId: deriveId(buyer, `order-${index}`),
      contactEmail: buyer.user.email,
      lines: lines.map(({ itemName, qty }) => ({
        itemId: deriveId(seller, itemName),
        price: SHOP_ITEMS[itemName].price,
        qty,
      })),
    };
    // The catalog may have been edited since an earlier run.
    const response = await ignoreErrorCodes(
      ['out_of_stock', 'price_changed'],
      buyer.http.post<OrderList>('/orders', request),
    );
    const order = response?.data.orders[0];
    if (order?.status === 'submitted') {
      await seller.http.patch(`/orders/${order.id}`, { status });
    }
  }
}

/** The watermark is written last, so it marks a completed run. */
function isSeeded(account: DemoAccount): boolean {
  return account.user.watermarkText !== '';
}

async function markSeeded(account: DemoAccount) {
  await account.http.patch('/account', {
    watermarkText: `© ${account.user.displayName}`,
  });
}

/**
 * Creates the demo accounts and their data through the API. Every request is
 * idempotent, so a later call completes an interrupted run or restores a
 * deleted demo account.
 */
export async function seedDemoData({
  apiUrl,
  grantSeller,
}: {
  apiUrl: string;
  grantSeller: (email: string) => Promise<void>;
}): Promise<void> {
  const [lucia, andres, seller] = await Promise.all([
    openAccount(apiUrl, LUCIA_LOGIN, 'en'),
    openAccount(apiUrl, ANDRES_LOGIN, 'es'),
    openAccount(apiUrl, SELLER_LOGIN, 'en'),
  ]);
  if (!lucia || !andres || !seller) {
    console.warn('Skipping the demo seed: a demo password has been changed.');
    return;
  }
  const unseededAccounts = [lucia, andres, seller].filter(
    account => !isSeeded(account),
  );
  if (unseededAccounts.length === 0) {
    return;
  }

  await grantSeller(seller.user.email);
  await Promise.all([
    seedPieces(lucia, LUCIA_PIECES),
    seedPieces(andres, ANDRES_PIECES),
    seedShopItems(seller),
  ]);
  await shareCollection(lucia, andres, { showSellingPrice: false });
  await shareCollection(andres, lucia, { showSellingPrice: true });
  await seedOrders(lucia, seller, LUCIA_ORDERS);
  await seedOrders(andres, seller, ANDRES_ORDERS);
  await Promise.all(unseededAccounts.map(markSeeded));
}

/** Adds Lucía's pieces to the account that `accessToken` belongs to. */
export async function seedDemoPieces({
  apiUrl,
  accessToken,
}: {
  apiUrl: string;
  accessToken: string;
}): Promise<void> {
  await seedPieces(await loadAccount(apiUrl, accessToken), LUCIA_PIECES);
}
