import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/useLanguage';
import { searchCurrencies } from '../../utils/currencies';
import { NoResultsState } from '../EmptyState/NoResultsState';
import { OptionSheet } from '../OptionSheet/OptionSheet';
import { SearchField } from '../SearchField/SearchField';

interface Props {
  selectedCode: string;
  onSelect: (code: string) => void;
  onClose: () => void;
}

export function CurrencySheet({ selectedCode, onSelect, onClose }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [searchText, setSearchText] = useState('');
  return (
    <OptionSheet
      title={t('piece.fields.currency')}
      options={searchCurrencies(searchText, language).map(({ code, name }) => ({
        value: code,
        label: name,
        detail: code,
      }))}
      selectedValue={selectedCode}
      searchField={
        <SearchField
          value={searchText}
          placeholder={t('piece.searchCurrency')}
          onChangeText={setSearchText}
        />
      }
      emptyState={
        <NoResultsState
          searchText={searchText}
          onClear={() => setSearchText('')}
        />
      }
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
