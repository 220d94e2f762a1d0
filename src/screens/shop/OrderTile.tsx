import { useNavigation } from '@react-navigation/native';
import { OrderCard } from '../../components/OrderCard/OrderCard';
import type { Order } from '../../types/api';
import type { OrderParty } from '../../utils/orders';
import { ShopItemThumbnail } from './ShopItemPhoto';

export const ORDER_TILE_HEIGHT = 156;

interface Props {
  order: Order;
  party: OrderParty;
}

/** An OrderCard that shows the order's first photo and opens its detail. */
export function OrderTile({ order, party }: Props) {
  const navigation = useNavigation();
  const photo = order.lines.find(line => line.photo)?.photo;
  return (
    <OrderCard
      order={order}
      party={party}
      image={<ShopItemThumbnail photo={photo} />}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    />
  );
}
