import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { FooterRow } from '../../components/FooterRow/FooterRow';
import { ListSection } from '../../components/ListSection/ListSection';
import { Screen } from '../../components/Screen/Screen';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import { useCart } from '../../hooks/useCart';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { StackScreenProps } from '../../types/navigation';
import {
  calculateSubtotals,
  groupLinesBySeller,
  isLineInStock,
} from '../../utils/cart';
import { CartLineRow } from './CartLineRow';
import { EmptyCartScreen } from './EmptyCartScreen';
import { SubtotalRow } from './SubtotalRow';

export function CartScreen({ navigation }: StackScreenProps<'Cart'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { lines, hasConflicts, hasUnconfirmedCheckout, isRetry } = useCart();
  const subtotals = calculateSubtotals(lines.filter(isLineInStock));

  if (lines.length === 0) {
    return <EmptyCartScreen />;
  }
  return (
    <Screen
      title={t('shop.cart.title')}
      onBack={navigation.goBack}
      footer={
        <>
          {subtotals.length > 0 && (
            <FooterRow>
              <SubtotalRow subtotals={subtotals} />
            </FooterRow>
          )}
          <Button
            label={t(
              hasConflicts ? 'shop.conflicts.review' : 'shop.cart.submit',
            )}
            flexGrow={1}
            isDisabled={hasConflicts}
            onPress={() => navigation.navigate('Checkout')}
          />
        </>
      }>
      <ScrollContent>
        {!isOnline && (
          <Banner
            icon={WifiOff}
            tone="pending"
            message={t('shop.cart.offline')}
          />
        )}
        {hasUnconfirmedCheckout && (
          <Banner
            tone="pending"
            message={t(
              isRetry
                ? 'shop.checkout.unconfirmed'
                : 'shop.cart.changedAfterCheckout',
            )}
            action={{
              label: t('shop.orders.title'),
              onPress: () => navigation.navigate('Orders'),
            }}
          />
        )}
        {groupLinesBySeller(lines).map(group => (
          <ListSection
            key={group.sellerId}
            title={t('shop.soldByName', { name: group.sellerName })}>
            {group.lines.map(line => (
              <CartLineRow key={line.item.id} line={line} />
            ))}
          </ListSection>
        ))}
      </ScrollContent>
    </Screen>
  );
}
