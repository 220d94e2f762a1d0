import type { UseQueryResult } from '@tanstack/react-query';
import FileCheck from 'lucide-react-native/icons/file-check';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner';
import { CardsSkeleton } from '../../components/CardsSkeleton/CardsSkeleton';
import { ListRow } from '../../components/ListRow/ListRow';
import { ListSection } from '../../components/ListSection/ListSection';
import { useLanguage } from '../../i18n/useLanguage';
import { size } from '../../styles';
import type { ImportList } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { joinParts } from '../../utils/text';

interface Props {
  query: UseQueryResult<ImportList>;
  onOpen: (importId: string) => void;
}

export function ImportHistory({ query, onOpen }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();

  if (query.isPending) {
    return <CardsSkeleton heights={[size.row]} />;
  }
  if (!query.data) {
    return (
      <Banner
        tone="danger"
        message={t('spreadsheets.start.historyError')}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }
  return (
    <ListSection title={t('spreadsheets.start.history')}>
      {query.data.imports.map(({ id, fileName, importedCount, createdAt }) => (
        <ListRow
          key={id}
          icon={FileCheck}
          iconBackground="accentTint"
          label={fileName}
          description={joinParts([
            t('common.pieceCount', { count: importedCount }),
            formatDate(createdAt, language),
          ])}
          onPress={() => onOpen(id)}
        />
      ))}
    </ListSection>
  );
}
