import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ArrowUpNarrowWide from 'lucide-react-native/icons/arrow-up-narrow-wide';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton/IconButton';
import { OptionSheet } from '../../components/OptionSheet/OptionSheet';
import { type ShopSort, zShopSort } from '../../types/api';

const ICONS = {
  newest: ArrowUpDown,
  price_ascending: ArrowUpNarrowWide,
  price_descending: ArrowDownWideNarrow,
};

interface Props {
  sort: ShopSort;
  onChange: (sort: ShopSort) => void;
}

export function SortButton({ sort, onChange }: Props) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={ICONS[sort]}
        label={t('shop.sortBy')}
        variant="outlined"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('shop.sortBy')}
          options={zShopSort.options.map(value => ({
            value,
            label: t(`shop.sorts.${value}`),
          }))}
          selectedValue={sort}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
