import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import type { Order } from '../../types/api';
import { formatDate } from '../../utils/dates';
import type { OrderParty } from '../../utils/orders';
import { joinParts } from '../../utils/text';
import { Card } from '../Card/Card';
import { OrderStatusBadge } from '../OrderStatusBadge/OrderStatusBadge';
import { Price } from '../Price/Price';
import { SplitRow } from '../SplitRow/SplitRow';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './styles';

interface Props {
  order: Order;
  party: OrderParty;
  image: ReactNode;
  onPress: () => void;
}

export function OrderCard({ order, party, image, onPress }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const unitCount = order.lines.reduce((total, line) => total + line.qty, 0);
  const sellerName = order.sellerName ?? t('shop.orders.deletedSeller');
  return (
    <Touchable onPress={onPress}>
      <Card style={styles.card}>
        <SplitRow>
          <Text weight="bold">
            {t('shop.orders.number', { number: order.number })}
          </Text>
          <OrderStatusBadge status={order.status} party={party} />
        </SplitRow>
        <View style={styles.contents}>
          {image}
          <View style={styles.texts}>
            <Text variant="label" weight="semiBold" numberOfLines={1}>
              {party === 'seller' ? order.contactName : sellerName}
            </Text>
            <Text variant="label" color="textSecondary" numberOfLines={2}>
              {joinParts(order.lines.map(line => line.title))}
            </Text>
          </View>
        </View>
        <SplitRow>
          <Text variant="label" color="textSecondary">
            {joinParts([
              formatDate(order.createdAt, language),
              t('shop.itemCount', { count: unitCount }),
            ])}
          </Text>
          <Price amount={order.total} currency={order.currency} />
        </SplitRow>
      </Card>
    </Touchable>
  );
}
