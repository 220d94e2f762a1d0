import { useTranslation } from 'react-i18next';
import { DetailList } from '../../components/DetailList/DetailList';
import { useCollection } from '../../hooks/usePieces';
import { useLanguage } from '../../i18n/useLanguage';
import { useAppSelector } from '../../store/hooks';
import { formatDateTime } from '../../utils/dates';

export function SyncDetails() {
  const { t } = useTranslation();
  const language = useLanguage();
  const syncedAt = useAppSelector(
    state => state.collection.checkpoint?.syncedAt,
  );
  const pieceCount = useCollection().newestFirst.length;
  return (
    <DetailList
      details={[
        {
          label: t('sync.lastSync'),
          value: syncedAt
            ? formatDateTime(syncedAt, language)
            : t('sync.never'),
        },
        {
          label: t('sync.onThisPhone'),
          value: t('common.pieceCount', { count: pieceCount }),
        },
      ]}
    />
  );
}
