import { useNavigation } from '@react-navigation/native';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen/Screen';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import { BrowseShopButton } from './BrowseShopButton';

export function EmptyCartScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('shop.cart.title')} onBack={navigation.goBack}>
      <ScrollContent>
        <EmptyState
          icon={ShoppingBag}
          title={t('shop.cart.emptyTitle')}
          message={t('shop.cart.emptyMessage')}>
          <BrowseShopButton />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
