import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { NoResultsState } from '../../components/EmptyState/NoResultsState';
import { SearchField } from '../../components/SearchField/SearchField';
import { UnderlineTabs } from '../../components/UnderlineTabs/UnderlineTabs';
import { useLiveShopQueries } from '../../hooks/useLiveShopQueries';
import { useServerSearch } from '../../hooks/useServerSearch';
import {
  type ShopCategory,
  type ShopSort,
  zShopCategory,
} from '../../types/api';
import { CatalogGrid } from './CatalogGrid';
import { SortButton } from './SortButton';
import { useStyles } from './styles';

export function ShopScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [category, setCategory] = useState<ShopCategory>('coin');
  const [sort, setSort] = useState<ShopSort>('newest');
  const { searchText, setSearchText, search } = useServerSearch();
  useLiveShopQueries();

  return (
    <CatalogGrid
      filter={{ category, sort, search }}
      filterBar={
        <>
          <UnderlineTabs
            tabs={zShopCategory.options.map(value => ({
              value,
              label: t(`shop.tabs.${value}`),
            }))}
            selectedValue={category}
            onSelect={setCategory}
          />
          <View style={styles.searchRow}>
            <SearchField
              value={searchText}
              placeholder={t(`shop.searchPlaceholders.${category}`)}
              onChangeText={setSearchText}
            />
            <SortButton sort={sort} onChange={setSort} />
          </View>
        </>
      }
      emptyState={
        search === null ? (
          <EmptyState
            icon={Store}
            title={t('shop.emptyTitle')}
            message={t('shop.emptyMessage')}
          />
        ) : (
          <NoResultsState
            searchText={search}
            onClear={() => setSearchText('')}
          />
        )
      }
    />
  );
}
