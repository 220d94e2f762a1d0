import Inbox from 'lucide-react-native/icons/inbox';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipGroup } from '../../components/ChipGroup/ChipGroup';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { NoResultsState } from '../../components/EmptyState/NoResultsState';
import { useSellerOrders } from '../../hooks/useOrders';
import { type OrderStatus, zOrderStatus } from '../../types/api';
import { CardList } from '../shop/CardList';
import { ORDER_TILE_HEIGHT, OrderTile } from '../shop/OrderTile';
import { styles } from './styles';

export function OrderInbox() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<OrderStatus | null>(null);
  const query = useSellerOrders(status);
  return (
    <>
      <View style={styles.filters}>
        <ChipGroup
          label={t('seller.status')}
          chips={[null, ...zOrderStatus.options].map(value => ({
            value,
            label: t(`seller.orders.filters.${value ?? 'all'}`),
          }))}
          selectedValue={status}
          onSelect={setStatus}
        />
      </View>
      <CardList
        key={status}
        query={query}
        skeletonCardHeight={ORDER_TILE_HEIGHT}
        renderCard={order => <OrderTile order={order} party="seller" />}
        emptyState={
          status === null ? (
            <EmptyState
              icon={Inbox}
              title={t('seller.orders.emptyTitle')}
              message={t('seller.orders.emptyMessage')}
            />
          ) : (
            <NoResultsState searchText="" onClear={() => setStatus(null)} />
          )
        }
      />
    </>
  );
}
