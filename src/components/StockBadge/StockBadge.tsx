import { useTranslation } from 'react-i18next';
import type { ShopItem } from '../../types/api';
import { Badge } from '../Badge/Badge';

interface Props {
  item: Pick<ShopItem, 'status' | 'stock'>;
  /** Also shows a stock of two or more. */
  isCountShown?: boolean;
}

export function StockBadge({ item: { status, stock }, isCountShown }: Props) {
  const { t } = useTranslation();
  if (status === 'archived') {
    return <Badge tone="neutral" label={t('shop.stock.archived')} />;
  }
  if (stock === 0) {
    return <Badge tone="danger" label={t('shop.stock.soldOut')} />;
  }
  if (stock === 1) {
    return <Badge tone="pending" label={t('shop.stock.lastOne')} />;
  }
  return isCountShown ? (
    <Badge label={t('shop.stock.inStock', { stock })} />
  ) : null;
}
