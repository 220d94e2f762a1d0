import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { ListRow } from '../../components/ListRow/ListRow';
import { ListSection } from '../../components/ListSection/ListSection';
import { Screen } from '../../components/Screen/Screen';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import { useSession } from '../../hooks/useSession';
import { useAppSelector } from '../../store/hooks';
import type { StackScreenProps } from '../../types/navigation';
import { QueuedPieceRow } from './QueuedPieceRow';
import { RejectionCard } from './RejectionCard';
import { SyncDetails } from './SyncDetails';
import { SyncStatusCard } from './SyncStatusCard';

const MAX_LISTED_PIECE_COUNT = 20;

export function SyncScreen({ navigation }: StackScreenProps<'Sync'>) {
  const { t } = useTranslation();
  const { syncNow } = useSession();
  const { queue, rejections, unreadableEditCount } = useAppSelector(
    state => state.collection,
  );
  const isSyncing = useAppSelector(state => state.sync.isSyncing);
  const pieceIds = [...new Set(queue.map(entry => entry.pieceId))];
  const unlistedCount = pieceIds.length - MAX_LISTED_PIECE_COUNT;
  return (
    <Screen
      title={t('sync.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('sync.syncNow')}
          icon={RefreshCw}
          flexGrow={1}
          isLoading={isSyncing}
          onPress={syncNow}
        />
      }>
      <ScrollContent>
        <SyncStatusCard />
        {unreadableEditCount > 0 && (
          <Banner
            tone="danger"
            message={t('sync.unreadableEdits', { count: unreadableEditCount })}
          />
        )}
        {rejections.map(rejection => (
          <RejectionCard key={rejection.id} rejection={rejection} />
        ))}
        <ListSection title={t('sync.waiting')}>
          {pieceIds.slice(0, MAX_LISTED_PIECE_COUNT).map(pieceId => (
            <QueuedPieceRow
              key={pieceId}
              pieceId={pieceId}
              entries={queue.filter(entry => entry.pieceId === pieceId)}
            />
          ))}
          {unlistedCount > 0 && (
            <ListRow label={t('sync.morePieces', { count: unlistedCount })} />
          )}
        </ListSection>
        <SyncDetails />
      </ScrollContent>
    </Screen>
  );
}
