import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen/Screen';
import { useBuyerOrders } from '../../hooks/useOrders';
import type { StackScreenProps } from '../../types/navigation';
import { BrowseShopButton } from './BrowseShopButton';
import { CardList } from './CardList';
import { ORDER_TILE_HEIGHT, OrderTile } from './OrderTile';

export function OrdersScreen({ navigation }: StackScreenProps<'Orders'>) {
  const { t } = useTranslation();
  const query = useBuyerOrders();
  return (
    <Screen title={t('shop.orders.title')} onBack={navigation.goBack}>
      <CardList
        query={query}
        skeletonCardHeight={ORDER_TILE_HEIGHT}
        renderCard={order => <OrderTile order={order} party="buyer" />}
        emptyState={
          <EmptyState
            icon={ReceiptText}
            title={t('shop.orders.emptyTitle')}
            message={t('shop.orders.emptyMessage')}>
            <BrowseShopButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}
