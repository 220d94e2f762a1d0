import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner';
import { useCartActions } from '../../hooks/useCart';
import { useLanguage } from '../../i18n/useLanguage';
import type { CartItem } from '../../types/cart';
import type { CartConflict } from '../../utils/cart';
import { formatPrice } from '../../utils/money';

interface Props {
  item: CartItem;
  conflict: CartConflict;
}

/** Explains the conflict of a cart line, with the action that resolves it. */
export function ConflictBanner({ item, conflict }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { acceptPrice, removeLine, setQuantity } = useCartActions();
  const formatItemPrice = ({ price, currency }: CartItem) =>
    formatPrice(price, currency, language);

  switch (conflict.kind) {
    case 'soldOut':
    case 'unavailable':
      return (
        <Banner
          tone="danger"
          message={t(`shop.conflicts.${conflict.kind}`)}
          action={{
            label: t('shop.conflicts.remove'),
            onPress: () => removeLine(item.id),
          }}
        />
      );
    case 'insufficientStock': {
      const { stock } = conflict.currentItem;
      return (
        <Banner
          tone="pending"
          message={t('shop.conflicts.insufficientStock', { count: stock })}
          action={{
            label: t('shop.conflicts.keepStock', { stock }),
            onPress: () => setQuantity(item.id, stock),
          }}
        />
      );
    }
    case 'priceChanged':
      return (
        <Banner
          icon={Tag}
          tone="pending"
          message={t('shop.conflicts.priceChanged', {
            oldPrice: formatItemPrice(item),
            newPrice: formatItemPrice(conflict.currentItem),
          })}
          action={{
            label: t('shop.conflicts.accept'),
            onPress: () => acceptPrice(conflict.currentItem),
          }}
        />
      );
  }
}
