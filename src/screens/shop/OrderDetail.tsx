import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet/ConfirmSheet';
import { ListSection } from '../../components/ListSection/ListSection';
import { OrderProgress } from '../../components/OrderProgress/OrderProgress';
import { Screen } from '../../components/Screen/Screen';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import { useShowToast } from '../../components/Toast/ToastProvider';
import { useShowError } from '../../hooks/useErrorMessage';
import { useSetOrderStatus } from '../../hooks/useOrders';
import { useSession } from '../../hooks/useSession';
import type { Order } from '../../types/api';
import {
  getOrderParty,
  listNextStatuses,
  type NextOrderStatus,
} from '../../utils/orders';
import { OrderContactSection } from './OrderContactSection';
import { OrderLineRow } from './OrderLineRow';
import { ShopItemThumbnail } from './ShopItemPhoto';
import { useStyles } from './styles';
import { SubtotalRow } from './SubtotalRow';

/** A status that cannot be changed again, so the user confirms it. */
type FinalStatus = 'completed' | 'cancelled';

function OrderLines({ order, title }: { order: Order; title: string }) {
  const styles = useStyles();
  const { lines, total, currency } = order;
  return (
    <ListSection title={title}>
      {lines.map(line => (
        <OrderLineRow
          key={line.itemId}
          image={<ShopItemThumbnail photo={line.photo} />}
          title={line.title}
          quantity={line.qty}
          price={line.price}
          currency={currency}
        />
      ))}
      <View style={styles.line}>
        <SubtotalRow subtotals={[{ amount: total, currency }]} />
      </View>
    </ListSection>
  );
}

export function OrderDetail({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const showError = useShowError();
  const party = getOrderParty(order, useSession().user.id);
  const statusChange = useSetOrderStatus(order.id);
  const [statusToConfirm, setStatusToConfirm] = useState<FinalStatus | null>(
    null,
  );
  const closeSheet = () => setStatusToConfirm(null);
  const nextStatuses = listNextStatuses(order.status, party);
  const mainStatus = nextStatuses.find(status => status !== 'cancelled');
  const sellerTitle =
    order.sellerName === null
      ? t('shop.orders.deletedSeller')
      : t('shop.soldByName', { name: order.sellerName });

  function setStatus(status: NextOrderStatus) {
    statusChange.mutate(status, {
      onSuccess: () => showToast(t(`shop.orders.statusChanged.${status}`)),
      onError: showError,
      onSettled: closeSheet,
    });
  }

  function requestStatus(status: NextOrderStatus) {
    if (status === 'contacted') {
      setStatus(status);
    } else {
      setStatusToConfirm(status);
    }
  }

  return (
    <Screen
      title={t('shop.orders.number', { number: order.number })}
      onBack={navigation.goBack}
      footer={
        mainStatus && (
          <Button
            label={t(`shop.orders.actions.${mainStatus}`)}
            flexGrow={1}
            isLoading={statusChange.isPending}
            onPress={() => requestStatus(mainStatus)}
          />
        )
      }>
      <ScrollContent>
        <OrderProgress order={order} party={party} />
        {party === 'seller' ? (
          <>
            <OrderContactSection order={order} party={party} />
            <OrderLines order={order} title={t('seller.items.title')} />
          </>
        ) : (
          <>
            <OrderLines order={order} title={sellerTitle} />
            <OrderContactSection order={order} party={party} />
          </>
        )}
        {nextStatuses
          .filter(status => status !== mainStatus)
          .map(status => (
            <Button
              key={status}
              label={t(`shop.orders.actions.${status}`)}
              variant={status === 'cancelled' ? 'danger' : 'secondary'}
              isDisabled={statusChange.isPending}
              onPress={() => requestStatus(status)}
            />
          ))}
      </ScrollContent>
      {statusToConfirm && (
        <ConfirmSheet
          title={t(`shop.orders.confirm.${statusToConfirm}.title`, {
            number: order.number,
          })}
          message={t(`shop.orders.confirm.${statusToConfirm}.message`)}
          confirmLabel={t(`shop.orders.confirm.${statusToConfirm}.action`)}
          cancelLabel={t('common.notNow')}
          isDestructive={statusToConfirm === 'cancelled'}
          isLoading={statusChange.isPending}
          onConfirm={() => setStatus(statusToConfirm)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
