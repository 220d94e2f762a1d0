import type { ReactNode } from 'react';
import { ListSection } from '../../components/ListSection/ListSection';
import type { CheckedCartLine } from '../../utils/cart';
import { ConflictBanner } from './ConflictBanner';
import { OrderLineRow } from './OrderLineRow';
import { ShopItemThumbnail } from './ShopItemPhoto';

interface Props {
  title: string;
  lines: CheckedCartLine[];
  lastRow?: ReactNode;
}

/** Cart lines in the order form, so that a conflict is resolved in place. */
export function CheckoutLines({ title, lines, lastRow }: Props) {
  if (lines.length === 0) {
    return null;
  }
  return (
    <ListSection title={title}>
      {lines.map(({ item, quantity, conflict }) => (
        <OrderLineRow
          key={item.id}
          image={<ShopItemThumbnail photo={item.photos[0]} item={item} />}
          title={item.title}
          quantity={quantity}
          price={item.price}
          currency={item.currency}>
          {conflict && <ConflictBanner item={item} conflict={conflict} />}
        </OrderLineRow>
      ))}
      {lastRow}
    </ListSection>
  );
}
