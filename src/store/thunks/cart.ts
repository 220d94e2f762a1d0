import type { UnknownAction } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';
import { ApiError, isRejection } from '../../services/api/errors';
import { createOrders } from '../../services/api/orders';
import type { CheckoutLine, Order } from '../../types/api';
import type { CartLine, OrderContact } from '../../types/cart';
import { cartRecord } from '../persistence/records';
import { StorageWriteError } from '../persistence/RecordType';
import {
  cartLoaded,
  checkoutRejected,
  checkoutStarted,
  checkoutSucceeded,
} from '../slices/cartSlice';
import { requireUserId, selectUserId } from '../slices/sessionSlice';
import type { AppThunk } from '../types';

export function loadCart(userId: string): AppThunk {
  return async (dispatch, _getState, { storage }) => {
    const cart = await cartRecord.readRecord(storage, userId);
    if (cart) {
      dispatch(cartLoaded(cart));
    }
  };
}

/**
 * Dispatches an `action` of the cart slice and stores the result. The state
 * changes first, so that a second press does not read a stale cart.
 */
export function updateCart(action: UnknownAction): AppThunk {
  return async (dispatch, getState, { storage }) => {
    const userId = requireUserId(getState());
    dispatch(action);
    await cartRecord.writeRecord(storage, userId, getState().cart);
  };
}

function toCheckoutLine({ item, quantity }: CartLine): CheckoutLine {
  const { id: itemId, price, currency } = item;
  return { itemId, qty: quantity, price, currency };
}

/** Whether `error` proves that no order exists under the checkout's id. */
function isCheckoutRejected(error: unknown, isRetry: boolean) {
  // Of all errors, only a 409 comes after the server has looked the id up.
  return isRetry
    ? error instanceof ApiError && error.status === 409
    : isRejection(error) || error instanceof StorageWriteError;
}

/**
 * Turns the cart into orders. `checkoutId` is stored before the request is
 * sent, so a retry after a lost response or a restart returns the first result.
 */
export function submitCheckout(contact: OrderContact): AppThunk<Order[]> {
  return async (dispatch, getState, { api }) => {
    const userId = requireUserId(getState());
    const { cart } = getState();
    const checkoutId = cart.checkoutId ?? createUuid();
    const lines = cart.lines.map(toCheckoutLine);

    async function recordOutcome(action: UnknownAction) {
      if (selectUserId(getState()) === userId) {
        // After a failed write, the next launch offers an idempotent retry.
        await dispatch(updateCart(action)).catch(() => {});
      }
    }

    try {
      await dispatch(updateCart(checkoutStarted({ checkoutId, contact })));
      const orders = await createOrders(api, { checkoutId, lines, ...contact });
      await recordOutcome(checkoutSucceeded());
      return orders;
    } catch (error) {
      if (isCheckoutRejected(error, cart.checkoutId !== null)) {
        await recordOutcome(checkoutRejected());
      }
      throw error;
    }
  };
}
