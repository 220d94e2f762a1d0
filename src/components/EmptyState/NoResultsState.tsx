import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button/Button';
import { EmptyState } from './EmptyState';

interface Props {
  /** Empty when only filters are set. */
  searchText: string;
  onClear: () => void;
}

export function NoResultsState({ searchText, onClear }: Props) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('common.noResultsTitle')}
      message={
        searchText
          ? t('common.noSearchResults', { searchText })
          : t('common.noFilterResults')
      }>
      <Button
        label={t(searchText ? 'common.clearSearch' : 'common.clearFilters')}
        variant="secondary"
        onPress={onClear}
      />
    </EmptyState>
  );
}
