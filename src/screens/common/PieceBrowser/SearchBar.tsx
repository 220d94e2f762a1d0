import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton/IconButton';
import { SearchField } from '../../../components/SearchField/SearchField';
import { FilterSheet, type FilterSheetProps } from './FilterSheet';

export function SearchBar(props: Omit<FilterSheetProps, 'onClose'>) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { query, onQueryChange } = props;
  return (
    <>
      <SearchField
        value={query.searchText}
        placeholder={t('collection.searchPlaceholder')}
        onChangeText={searchText => onQueryChange({ ...query, searchText })}
      />
      <IconButton
        icon={SlidersHorizontal}
        label={t('collection.sortAndFilter')}
        variant="outlined"
        badgeCount={[query.countryKey, query.condition].filter(Boolean).length}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <FilterSheet {...props} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
