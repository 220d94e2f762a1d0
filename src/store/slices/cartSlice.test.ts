import { buildShopItem } from '../../../test/shopFactories';
import {
  cartSlice,
  checkoutStarted,
  itemAdded,
  lineRemoved,
  priceAccepted,
  quantityChanged,
} from './cartSlice';
import { sessionEnded } from './sessionSlice';

const item = buildShopItem({ stock: 2 });

function reduceUnconfirmedCart(action) {
  return [
    itemAdded(item),
    checkoutStarted({ checkoutId: 'first', contact: { contactName: 'Lucía' } }),
    action,
  ].reduce(cartSlice.reducer, undefined);
}

it.each([
  itemAdded(item),
  lineRemoved(item.id),
  priceAccepted({ ...item, price: '12.00' }),
  quantityChanged({ itemId: item.id, quantity: 2 }),
])('drops the checkout id on $type', action => {
  expect(reduceUnconfirmedCart(action).checkoutId).toBeNull();
});

it('keeps nothing when the session ends', () => {
  expect(reduceUnconfirmedCart(sessionEnded(null))).toEqual(
    cartSlice.getInitialState(),
  );
});
