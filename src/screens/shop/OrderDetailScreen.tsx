import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { CardsSkeleton } from '../../components/CardsSkeleton/CardsSkeleton';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { useOrder } from '../../hooks/useOrders';
import type { StackScreenProps } from '../../types/navigation';
import { DetailLoader } from './DetailLoader';
import { OrderDetail } from './OrderDetail';

export function OrderDetailScreen({
  navigation,
  route,
}: StackScreenProps<'OrderDetail'>) {
  const { t } = useTranslation();
  const query = useOrder(route.params.orderId);
  return (
    <DetailLoader
      query={query}
      skeleton={<CardsSkeleton heights={[180, 200, 160]} />}
      notFoundState={
        <EmptyState
          icon={ReceiptText}
          tone="neutral"
          title={t('shop.orders.removedTitle')}
          message={t('shop.orders.removedMessage')}>
          <Button
            label={t('shop.orders.backToList')}
            onPress={navigation.goBack}
          />
        </EmptyState>
      }
      renderScreen={order => <OrderDetail order={order} />}
    />
  );
}
