import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { GradientHeader } from '../../components/GradientHeader/GradientHeader';
import { IconButton } from '../../components/IconButton/IconButton';
import { useNewOrderCount } from '../../hooks/useOrders';
import { useSession } from '../../hooks/useSession';
import { CartButton } from './CartButton';

export function ShopHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  const newOrderCount = useNewOrderCount();
  return (
    <GradientHeader
      title={t('common.tabs.Shop')}
      actions={
        <>
          {user.role === 'seller' && (
            <IconButton
              icon={Tag}
              label={
                newOrderCount > 0
                  ? t('seller.titleWithCount', { count: newOrderCount })
                  : t('seller.title')
              }
              variant="gradient"
              badgeCount={newOrderCount}
              onPress={() => navigation.navigate('SellerConsole')}
            />
          )}
          <IconButton
            icon={ReceiptText}
            label={t('shop.orders.title')}
            variant="gradient"
            onPress={() => navigation.navigate('Orders')}
          />
          <CartButton variant="gradient" />
        </>
      }
    />
  );
}
