import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton/IconButton';
import { Screen } from '../../components/Screen/Screen';
import { UnderlineTabs } from '../../components/UnderlineTabs/UnderlineTabs';
import { useLiveShopQueries } from '../../hooks/useLiveShopQueries';
import { useNewOrderCount } from '../../hooks/useOrders';
import type { StackScreenProps } from '../../types/navigation';
import { OrderInbox } from './OrderInbox';
import { SellerItemList } from './SellerItemList';

export function SellerConsoleScreen({
  navigation,
}: StackScreenProps<'SellerConsole'>) {
  const { t } = useTranslation();
  const newOrderCount = useNewOrderCount();
  const [tab, setTab] = useState<'items' | 'orders'>('items');
  useLiveShopQueries();

  return (
    <Screen
      title={t('seller.title')}
      onBack={navigation.goBack}
      headerActions={
        <IconButton
          icon={Plus}
          label={t('seller.editor.newTitle')}
          onPress={() => navigation.navigate('ShopItemEditor', {})}
        />
      }>
      <UnderlineTabs
        tabs={[
          { value: 'items', label: t('seller.items.title') },
          {
            value: 'orders',
            label: t('seller.orders.title'),
            badgeCount: newOrderCount,
            accessibleLabel:
              newOrderCount > 0
                ? t('seller.orders.titleWithCount', { count: newOrderCount })
                : undefined,
          },
        ]}
        selectedValue={tab}
        onSelect={setTab}
      />
      {tab === 'items' ? <SellerItemList /> : <OrderInbox />}
    </Screen>
  );
}
