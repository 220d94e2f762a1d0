import Camera from 'lucide-react-native/icons/camera';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button/Button';
import { CollectionHeader } from '../../components/CollectionHeader/CollectionHeader';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { ErrorState } from '../../components/EmptyState/ErrorState';
import { useCollection, useCollectionStatus } from '../../hooks/usePieces';
import { useSession } from '../../hooks/useSession';
import type { TabScreenProps } from '../../types/navigation';
import type { DisplayPiece } from '../../types/piece';
import { DEFAULT_QUERY } from '../../utils/pieceQuery';
import { PieceBrowser } from '../common/PieceBrowser/PieceBrowser';
import { CollectionNotices } from './CollectionNotices';

export function CollectionScreen({
  navigation,
  route,
}: TabScreenProps<'Collection'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { user, syncNow } = useSession();
  const collection = useCollection();
  const status = useCollectionStatus();
  const [query, setQuery] = useState(DEFAULT_QUERY);

  useEffect(() => {
    if (route.params) {
      setQuery({ ...DEFAULT_QUERY, countryKey: route.params.countryKey });
    }
  }, [route.params]);

  const openPiece = useCallback(
    (piece: DisplayPiece) =>
      piece.syncState === 'rejected'
        ? navigation.navigate('Sync')
        : navigation.navigate('PieceDetail', { pieceId: piece.id }),
    [navigation],
  );

  const emptyState =
    status === 'unavailable' ? (
      <ErrorState message={t('collection.unavailable')} onRetry={syncNow} />
    ) : (
      <EmptyState
        icon={Camera}
        title={t('collection.emptyTitle')}
        message={t('collection.emptyMessage')}>
        <Button
          label={t('collection.addPiece')}
          onPress={() => navigation.navigate('PieceEditor', { mode: 'create' })}
        />
        <Button
          label={t('collection.importSpreadsheet')}
          variant="plain"
          onPress={() => navigation.navigate('Import')}
        />
      </EmptyState>
    );

  return (
    <PieceBrowser
      pieces={collection.newestFirst}
      scope="own"
      query={query}
      isLoading={status === 'loading'}
      topInset={insets.top}
      header={
        <CollectionHeader
          user={user}
          collection={status === 'ready' ? collection : null}
          onInsightsPress={() => navigation.navigate('Insights')}
          onSharePress={() => navigation.navigate('ShareCollection')}
        />
      }
      notices={<CollectionNotices />}
      emptyState={emptyState}
      onQueryChange={setQuery}
      onPiecePress={openPiece}
      onRefresh={syncNow}
    />
  );
}
