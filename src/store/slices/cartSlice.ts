import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  type Cart,
  type CartItem,
  cartItemSchema,
  type OrderContact,
} from '../../types/cart';
import { sessionEnded } from './sessionSlice';

const initialState: Cart = {
  lines: [],
  contact: null,
  hasUnconfirmedCheckout: false,
  checkoutId: null,
};

function findLine(cart: Cart, itemId: string) {
  return cart.lines.find(line => line.item.id === itemId);
}

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    cartLoaded: (_cart, action: PayloadAction<Cart>) => action.payload,
    /** Adds one unit. An existing line keeps its accepted price. */
    itemAdded(cart, { payload: item }: PayloadAction<CartItem>) {
      const line = findLine(cart, item.id);
      if (line) {
        line.quantity += 1;
      } else {
        cart.lines.push({ item: cartItemSchema.parse(item), quantity: 1 });
      }
      cart.checkoutId = null;
    },
    quantityChanged(
      cart,
      { payload }: PayloadAction<{ itemId: string; quantity: number }>,
    ) {
      const line = findLine(cart, payload.itemId);
      if (line) {
        line.quantity = payload.quantity;
        cart.checkoutId = null;
      }
    },
    priceAccepted(cart, { payload: item }: PayloadAction<CartItem>) {
      const line = findLine(cart, item.id);
      if (line) {
        line.item = cartItemSchema.parse(item);
        cart.checkoutId = null;
      }
    },
    lineRemoved(cart, { payload: itemId }: PayloadAction<string>) {
      cart.lines = cart.lines.filter(line => line.item.id !== itemId);
      cart.checkoutId = null;
      if (cart.lines.length === 0) {
        cart.hasUnconfirmedCheckout = false;
      }
    },
    checkoutStarted(
      cart,
      { payload }: PayloadAction<{ checkoutId: string; contact: OrderContact }>,
    ) {
      cart.checkoutId = payload.checkoutId;
      cart.contact = payload.contact;
      cart.hasUnconfirmedCheckout = true;
    },
    /** No order exists under `checkoutId`. */
    checkoutRejected(cart) {
      cart.checkoutId = null;
      cart.hasUnconfirmedCheckout = false;
    },
    checkoutSucceeded: cart => ({
      ...initialState,
      contact: cart.contact && { ...cart.contact, message: null },
    }),
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectUnitCount: cart =>
      cart.lines.reduce((total, line) => total + line.quantity, 0),
    selectQuantity: (cart, itemId: string) =>
      findLine(cart, itemId)?.quantity ?? 0,
  },
});

export const {
  cartLoaded,
  checkoutRejected,
  checkoutStarted,
  checkoutSucceeded,
  itemAdded,
  lineRemoved,
  priceAccepted,
  quantityChanged,
} = cartSlice.actions;

export const { selectQuantity, selectUnitCount } = cartSlice.selectors;
