import { MAX_PHOTO_COUNT } from '../../src/types/piece';
import { buildPhoto } from '../factories';
import { buildOrder, buildShopItem } from '../shopFactories';
import { HttpError } from './HttpError';

function findRow(rows, id) {
  const row = rows.find(candidate => candidate.id === id);
  if (!row) {
    throw new HttpError(404, 'not_found');
  }
  return row;
}

/** One page of `rows` under the key `name`, the newest first. */
function buildPage(name, rows, { cursor = 0, status }, pageSize) {
  const matches = rows
    .filter(row => !status || row.status === status)
    .reverse();
  const endIndex = Number(cursor) + pageSize;
  return {
    [name]: matches.slice(Number(cursor), endIndex),
    cursor: String(endIndex),
    hasMore: endIndex < matches.length,
  };
}

function createItemRoutes({ items, pageSize }) {
  return {
    'GET /shop/items': ({ query }) =>
      buildPage(
        'items',
        items.filter(
          ({ category, title }) =>
            category === query.category && title.includes(query.search ?? ''),
        ),
        { ...query, status: 'active' },
        pageSize,
      ),
    'GET /seller/items': ({ query }) =>
      buildPage('items', items, query, pageSize),
    'POST /shop/items/lookup': ({ body }) => ({
      items: items.filter(
        item => body.ids.includes(item.id) && item.status === 'active',
      ),
    }),
    'GET /shop/items/:id': ({ user, params }) =>
      findRow(
        items.filter(
          item => item.status === 'active' || item.sellerId === user.id,
        ),
        params.id,
      ),
    'POST /shop/items': ({ user, body }) => {
      if (!items.some(item => item.id === body.id)) {
        items.push(buildShopItem({ ...body, sellerId: user.id }));
      }
      return findRow(items, body.id);
    },
    'PATCH /shop/items/:id': ({
      params,
      body: { photoIds = [], expectedStock, ...fields },
    }) => {
      const item = findRow(items, params.id);
      if (expectedStock !== undefined && expectedStock !== item.stock) {
        throw new HttpError(409, 'stock_changed');
      }
      Object.assign(item, fields);
      item.photos.sort(
        (left, right) => photoIds.indexOf(left.id) - photoIds.indexOf(right.id),
      );
      return item;
    },
    'POST /photos': ({ body }) => {
      const { photos } = findRow(items, body.shopItemId);
      if (photos.length === MAX_PHOTO_COUNT) {
        throw new HttpError(409, 'photo_limit_reached');
      }
      photos.push(buildPhoto({ id: body.id }));
      return photos.at(-1);
    },
    'DELETE /photos/:id': ({ params }) => {
      for (const item of items) {
        item.photos = item.photos.filter(photo => photo.id !== params.id);
      }
    },
  };
}

function createOrderRoutes({ items, orders, pageSize }) {
  const listOrders = (userField, user) =>
    orders.filter(order => order[userField] === user.id);

  function rejectLines(lines, code, isInvalid) {
    const itemIds = lines
      .filter(line => isInvalid(line, findRow(items, line.itemId)))
      .map(line => line.itemId);
    if (itemIds.length > 0) {
      throw new HttpError(409, code, { itemIds });
    }
  }

  function insertOrder(user, { lines, message, ...fields }) {
    rejectLines(lines, 'out_of_stock', (line, item) => item.stock < line.qty);
    rejectLines(
      lines,
      'price_changed',
      (line, item) => item.price !== line.price,
    );
    lines.forEach(line => (findRow(items, line.itemId).stock -= line.qty));
    orders.push(
      buildOrder({
        ...fields,
        number: 1001 + orders.length,
        buyerId: user.id,
        message: message ?? '',
        lines: lines.map(line => ({
          ...line,
          title: findRow(items, line.itemId).title,
          photo: null,
        })),
      }),
    );
  }

  return {
    'POST /orders': ({ user, body }) => {
      const isOfCheckout = order => order.checkoutId === body.checkoutId;
      if (!orders.some(isOfCheckout)) {
        insertOrder(user, body);
      }
      return { orders: orders.filter(isOfCheckout) };
    },
    'GET /orders': ({ user, query }) =>
      buildPage('orders', listOrders('buyerId', user), query, pageSize),
    'GET /seller/orders': ({ user, query }) =>
      buildPage('orders', listOrders('sellerId', user), query, pageSize),
    'GET /seller/summary': ({ user }) => ({
      newOrderCount: listOrders('sellerId', user).filter(
        order => order.status === 'submitted',
      ).length,
    }),
    'GET /orders/:id': ({ params }) => findRow(orders, params.id),
    'PATCH /orders/:id': ({ params, body }) =>
      Object.assign(findRow(orders, params.id), body),
  };
}

/**
 * Routes over the arrays `shop.items` and `shop.orders`. A checkout becomes one
 * order, and the photo routes replace those of pieces.
 */
export function createShopRoutes(shop) {
  return { ...createItemRoutes(shop), ...createOrderRoutes(shop) };
}
