import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/useLanguage';
import { zCreatePieceRequest } from '../../types/api';
import type { CountryValue } from '../../types/draft';
import { findIssuer, searchIssuers } from '../../utils/issuers';
import { NoResultsState } from '../EmptyState/NoResultsState';
import { SelectField } from '../Field/SelectField';
import { type Option, OptionSheet } from '../OptionSheet/OptionSheet';
import { SearchField } from '../SearchField/SearchField';

interface Props {
  value: CountryValue;
  suggestionLabel?: string;
  onChange: (value: CountryValue) => void;
}

// Issuer codes are upper case, so these cannot collide with one.
const FREE_TEXT_OPTION = 'free-text';
const NO_COUNTRY_OPTION = 'none';

function CountrySheet({
  value,
  onChange,
  onClose,
}: Props & { onClose: () => void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [searchText, setSearchText] = useState('');
  const typedName = searchText.trim();
  const { issuers, hasExactMatch } = searchIssuers(typedName, language);

  const selectedIssuer = typedName ? undefined : findIssuer(value.code);
  const listedIssuers = selectedIssuer
    ? [selectedIssuer, ...issuers.filter(issuer => issuer !== selectedIssuer)]
    : issuers;
  const options: Option<string>[] = listedIssuers.map(issuer => ({
    value: issuer.code,
    label: issuer.name[language],
    detail: issuer.isFormer ? t('piece.formerIssuer') : undefined,
  }));
  if (
    typedName &&
    !hasExactMatch &&
    zCreatePieceRequest.shape.country.safeParse(typedName).success
  ) {
    options.push({
      value: FREE_TEXT_OPTION,
      label: t('piece.useCountryText', { name: typedName }),
    });
  }
  if (!typedName && value.name) {
    options.unshift({ value: NO_COUNTRY_OPTION, label: t('piece.noCountry') });
  }

  function handleSelect(option: string) {
    const issuer = findIssuer(option);
    onChange(
      issuer
        ? { name: issuer.name[language], code: issuer.code }
        : { name: typedName, code: null },
    );
  }

  return (
    <OptionSheet
      title={t('piece.fields.country')}
      options={options}
      selectedValue={value.code}
      searchField={
        <SearchField
          value={searchText}
          placeholder={t('piece.searchCountry')}
          onChangeText={setSearchText}
        />
      }
      emptyState={
        <NoResultsState
          searchText={typedName}
          onClear={() => setSearchText('')}
        />
      }
      onSelect={handleSelect}
      onClose={onClose}
    />
  );
}

export function CountryField({ value, suggestionLabel, onChange }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('piece.fields.country')}
        value={findIssuer(value.code)?.name[language] ?? value.name}
        placeholder={t('common.choose')}
        suggestionLabel={suggestionLabel}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CountrySheet
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
