import type { UnknownAction } from '@reduxjs/toolkit';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  itemAdded,
  lineRemoved,
  priceAccepted,
  quantityChanged,
} from '../store/slices/cartSlice';
import { updateCart } from '../store/thunks/cart';
import type { ShopItem } from '../types/api';
import { checkCartLine } from '../utils/cart';
import { useShowError } from './useErrorMessage';
import { useShopItemsById } from './useShopItems';

/** The cart, with each line checked against the shop's stock and prices. */
export function useCart() {
  const cart = useAppSelector(state => state.cart);
  const { data: itemsById } = useShopItemsById(
    cart.lines.map(line => line.item.id),
  );
  // An unconfirmed checkout of these lines may itself have reserved their
  // stock, so only the response to its retry can tell that they are sold out.
  const isRetry = cart.checkoutId !== null;
  const lines = cart.lines.map(line =>
    checkCartLine(line, isRetry ? undefined : itemsById?.[line.item.id]),
  );
  return {
    lines,
    hasConflicts: lines.some(line => line.conflict !== null),
    isRetry,
    hasUnconfirmedCheckout: cart.hasUnconfirmedCheckout,
    lastContact: cart.contact,
  };
}

export function useCartActions() {
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const applyAction = (action: UnknownAction) =>
    dispatch(updateCart(action)).catch(showError);
  return {
    addItem: (item: ShopItem) => applyAction(itemAdded(item)),
    setQuantity: (itemId: string, quantity: number) =>
      applyAction(quantityChanged({ itemId, quantity })),
    acceptPrice: (item: ShopItem) => applyAction(priceAccepted(item)),
    removeLine: (itemId: string) => applyAction(lineRemoved(itemId)),
  };
}
