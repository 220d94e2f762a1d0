import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen/Screen';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import { useOrder } from '../../hooks/useOrders';
import type { StackScreenProps } from '../../types/navigation';
import { BrowseShopButton } from './BrowseShopButton';
import { OrderTile } from './OrderTile';

/** The checkout has cached the order, so there is no loading state. */
function ConfirmedOrder({ orderId }: { orderId: string }) {
  const { data: order } = useOrder(orderId);
  return order ? <OrderTile order={order} party="buyer" /> : null;
}

export function OrderConfirmationScreen({
  navigation,
  route,
}: StackScreenProps<'OrderConfirmation'>) {
  const { t } = useTranslation();
  const { orderIds, hasEarlierContact } = route.params;
  const count = orderIds.length;
  return (
    <Screen
      onBack={navigation.goBack}
      footer={
        <>
          <Button
            label={t('shop.orders.title')}
            variant="secondary"
            flexGrow={1}
            onPress={() => navigation.replace('Orders')}
          />
          <BrowseShopButton flexGrow={1} />
        </>
      }>
      <ScrollContent>
        <EmptyState
          icon={Check}
          title={t('shop.confirmation.title', { count })}
          message={t('shop.confirmation.message', { count })}
        />
        {hasEarlierContact && (
          <Banner
            tone="pending"
            message={t('shop.confirmation.earlierContact')}
          />
        )}
        {orderIds.map(orderId => (
          <ConfirmedOrder key={orderId} orderId={orderId} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
