import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { useShowToast } from '../../components/Toast/ToastProvider';
import { useCartActions } from '../../hooks/useCart';
import { useSession } from '../../hooks/useSession';
import { useAppSelector } from '../../store/hooks';
import { selectQuantity } from '../../store/slices/cartSlice';
import type { ShopItem } from '../../types/api';
import { MAX_CART_LINE_COUNT } from '../../types/cart';

/** The footer of Item Detail: Edit for the item's seller, else the cart. */
export function ShopItemActions({ item }: { item: ShopItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { user } = useSession();
  const { addItem } = useCartActions();
  const quantity = useAppSelector(state => selectQuantity(state, item.id));
  const lineCount = useAppSelector(state => state.cart.lines.length);

  function addLine() {
    if (lineCount < MAX_CART_LINE_COUNT) {
      addItem(item);
    } else {
      showToast(t('shop.cart.full', { limit: MAX_CART_LINE_COUNT }));
    }
  }

  if (item.sellerId === user.id) {
    return (
      <Button
        label={t('seller.editor.editTitle')}
        icon={Pencil}
        flexGrow={1}
        onPress={() =>
          navigation.navigate('ShopItemEditor', { itemId: item.id })
        }
      />
    );
  }
  if (quantity === 0) {
    return (
      <Button
        label={t(item.stock > 0 ? 'shop.item.addToCart' : 'shop.stock.soldOut')}
        icon={ShoppingBag}
        flexGrow={1}
        isDisabled={item.stock === 0}
        onPress={addLine}
      />
    );
  }
  return (
    <>
      {quantity < item.stock && (
        <Button
          label={t('shop.item.addAnother')}
          variant="secondary"
          flexGrow={1}
          onPress={() => addItem(item)}
        />
      )}
      <Button
        label={t('shop.item.viewCart', { quantity })}
        variant="accent"
        flexGrow={1}
        onPress={() => navigation.navigate('Cart', undefined, { pop: true })}
      />
    </>
  );
}
