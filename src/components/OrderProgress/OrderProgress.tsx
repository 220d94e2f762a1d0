import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import type { Order, OrderStatus } from '../../types/api';
import { formatDateTime } from '../../utils/dates';
import { formatOrderStatus, type OrderParty } from '../../utils/orders';
import { Card } from '../Card/Card';
import { Icon } from '../Icon/Icon';
import { OrderStatusBadge } from '../OrderStatusBadge/OrderStatusBadge';
import { SplitRow } from '../SplitRow/SplitRow';
import { Text } from '../Text/Text';
import { useStyles } from './styles';

const STEPS: OrderStatus[] = ['submitted', 'contacted', 'completed'];

interface Props {
  order: Order;
  party: OrderParty;
}

/** The status of an order, its steps so far and what happens next. */
export function OrderProgress({ order, party }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();

  function renderStep(step: OrderStatus, index: number) {
    const isReached = index <= STEPS.indexOf(order.status);
    return (
      <View key={step} style={styles.step}>
        {index > 0 && (
          <View style={[styles.connector, isReached && styles.reached]} />
        )}
        <View style={[styles.marker, isReached && styles.reached]}>
          {isReached && <Icon icon={Check} size={16} color="ink" />}
        </View>
        <Text
          variant="caption"
          weight={isReached ? 'semiBold' : 'regular'}
          color={isReached ? 'text' : 'textSecondary'}
          maxFontSizeMultiplier={1.2}>
          {formatOrderStatus(step, party, t)}
        </Text>
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <SplitRow>
        <Text variant="label" color="textSecondary">
          {formatDateTime(order.createdAt, language)}
        </Text>
        <OrderStatusBadge status={order.status} party={party} />
      </SplitRow>
      {order.status !== 'cancelled' && (
        <View aria-hidden style={styles.steps}>
          {STEPS.map(renderStep)}
        </View>
      )}
      <Text aria-live="polite">
        {t(`shop.orders.explanations.${party}.${order.status}`)}
      </Text>
    </Card>
  );
}
