import { z } from 'zod';
import { zShopItem } from './api';

export const MAX_CART_LINE_COUNT = 50;

export const cartItemSchema = zShopItem.pick({
  id: true,
  sellerId: true,
  sellerName: true,
  category: true,
  title: true,
  denomination: true,
  price: true,
  currency: true,
  stock: true,
  photos: true,
});

/** A snapshot of a shop item, with the price that the buyer has accepted. */
export type CartItem = z.infer<typeof cartItemSchema>;

const cartLineSchema = z.object({
  item: cartItemSchema,
  quantity: z.int().min(1),
});

export type CartLine = z.infer<typeof cartLineSchema>;

const orderContactSchema = z.object({
  contactName: z.string(),
  contactEmail: z.string(),
  contactPhone: z.string().nullable(),
  message: z.string().nullable(),
});

export type OrderContact = z.infer<typeof orderContactSchema>;

export const cartSchema = z.object({
  lines: z.array(cartLineSchema),
  /** The last submitted order form, which prefills the next one. */
  contact: orderContactSchema.nullable(),
  /** A checkout got no response, so its orders may or may not exist. */
  hasUnconfirmedCheckout: z.boolean(),
  /**
   * The idempotency key of that checkout. Any change to `lines` resets it to
   * null, so that a changed cart cannot be answered with the earlier orders.
   */
  checkoutId: z.string().nullable(),
});

export type Cart = z.infer<typeof cartSchema>;
