import type {
  CheckoutRequest,
  CreatePieceRequest,
  OrderStatus,
} from '../../../src/types/api';
import type { SHOP_ITEMS } from './shopItems';

/** Keyed by the prefix of the piece's file names in dev/demo/photos/. */
export type DemoPieces = Record<
  string,
  Omit<CreatePieceRequest, 'id' | 'updatedAt' | 'currency'> & {
    acquiredAt: string;
    currency?: 'USD';
  }
>;

export type DemoOrder = Pick<
  CheckoutRequest,
  'contactName' | 'contactPhone' | 'message'
> & {
  lines: { itemName: keyof typeof SHOP_ITEMS; qty: number }[];
  status: OrderStatus;
};
