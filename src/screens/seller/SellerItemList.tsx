import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { ChipGroup } from '../../components/ChipGroup/ChipGroup';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { NoResultsState } from '../../components/EmptyState/NoResultsState';
import { SearchField } from '../../components/SearchField/SearchField';
import { useServerSearch } from '../../hooks/useServerSearch';
import { useSellerItems } from '../../hooks/useShopItems';
import {
  type ShopItem,
  type ShopItemStatus,
  zShopItemStatus,
} from '../../types/api';
import { CardList } from '../shop/CardList';
import { ITEM_CARD_HEIGHT, SellerItemCard } from './SellerItemCard';
import { SellerItemMenu } from './SellerItemMenu';
import { styles } from './styles';

export function SellerItemList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [status, setStatus] = useState<ShopItemStatus>('active');
  const [menuItem, setMenuItem] = useState<ShopItem | null>(null);
  const { searchText, setSearchText, search } = useServerSearch();
  const query = useSellerItems({ status, search });
  const openEditor = (itemId?: string) =>
    navigation.navigate('ShopItemEditor', { itemId });

  function renderEmptyState() {
    if (search !== null) {
      return (
        <NoResultsState searchText={search} onClear={() => setSearchText('')} />
      );
    }
    return status === 'active' ? (
      <EmptyState
        icon={Tag}
        title={t('seller.items.emptyTitle')}
        message={t('seller.items.emptyMessage')}>
        <Button label={t('seller.items.add')} onPress={openEditor} />
      </EmptyState>
    ) : (
      <EmptyState
        icon={Archive}
        tone="neutral"
        title={t('seller.items.emptyArchiveTitle')}
        message={t('seller.items.emptyArchiveMessage')}
      />
    );
  }

  return (
    <>
      <View style={styles.filters}>
        <View style={styles.search}>
          <SearchField
            value={searchText}
            placeholder={t('seller.items.searchPlaceholder')}
            onChangeText={setSearchText}
          />
        </View>
        <ChipGroup
          label={t('seller.status')}
          chips={zShopItemStatus.options.map(value => ({
            value,
            label: t(`seller.items.filters.${value}`),
          }))}
          selectedValue={status}
          onSelect={setStatus}
        />
      </View>
      <CardList
        key={`${status}/${search}`}
        query={query}
        skeletonCardHeight={ITEM_CARD_HEIGHT}
        renderCard={item => (
          <SellerItemCard
            item={item}
            onPress={() => openEditor(item.id)}
            onMenuPress={() => setMenuItem(item)}
          />
        )}
        emptyState={renderEmptyState()}
      />
      {menuItem && (
        <SellerItemMenu item={menuItem} onClose={() => setMenuItem(null)} />
      )}
    </>
  );
}
