import { cartSchema } from '../../types/cart';
import { RecordType } from './RecordType';

export const cartRecord = new RecordType('cart', cartSchema);
