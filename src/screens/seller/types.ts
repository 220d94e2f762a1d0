import type { UseFormReturn } from 'react-hook-form';
import type {
  ShopItemFormOutput,
  ShopItemFormValues,
} from '../../utils/shopItemForm';

export type ShopItemForm = UseFormReturn<
  ShopItemFormValues,
  unknown,
  ShopItemFormOutput
>;
