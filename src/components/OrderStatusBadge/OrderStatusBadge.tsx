import { useTranslation } from 'react-i18next';
import type { Tone } from '../../styles';
import type { OrderStatus } from '../../types/api';
import { formatOrderStatus, type OrderParty } from '../../utils/orders';
import { Badge } from '../Badge/Badge';

const TONES: Record<OrderStatus, Tone> = {
  submitted: 'pending',
  contacted: 'info',
  completed: 'positive',
  cancelled: 'neutral',
};

interface Props {
  status: OrderStatus;
  party: OrderParty;
}

export function OrderStatusBadge({ status, party }: Props) {
  const { t } = useTranslation();
  return (
    <Badge tone={TONES[status]} label={formatOrderStatus(status, party, t)} />
  );
}
