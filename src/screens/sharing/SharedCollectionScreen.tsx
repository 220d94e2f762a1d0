import Coins from 'lucide-react-native/icons/coins';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner/Banner';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen/Screen';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import { SharedCollectionHeader } from '../../components/SharedCollectionHeader/SharedCollectionHeader';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSharedPieces } from '../../hooks/useSharedPieces';
import type { StackScreenProps } from '../../types/navigation';
import type { DisplayPiece } from '../../types/piece';
import { DEFAULT_QUERY } from '../../utils/pieceQuery';
import { PieceBrowser } from '../common/PieceBrowser/PieceBrowser';
import { RequestErrorState } from '../common/RequestErrorState';
import { styles } from './styles';

export function SharedCollectionScreen({
  navigation,
  route,
}: StackScreenProps<'SharedCollection'>) {
  const { t } = useTranslation();
  const { ownerId } = route.params;
  const isOnline = useIsOnline();
  const { collection, pieces, isComplete, error, refetch } =
    useSharedPieces(ownerId);
  const [query, setQuery] = useState(DEFAULT_QUERY);
  const name = collection?.displayName;
  const isLoading = !isComplete && !error;

  const openPiece = useCallback(
    (piece: DisplayPiece) =>
      navigation.navigate('SharedPiece', { ownerId, pieceId: piece.id }),
    [navigation, ownerId],
  );

  return (
    <Screen
      title={name && t('sharing.collection.title', { name })}
      onBack={navigation.goBack}>
      {!isOnline || (error && pieces.length === 0) ? (
        <ScrollContent>
          <RequestErrorState error={error} onRetry={refetch} />
        </ScrollContent>
      ) : (
        <PieceBrowser
          pieces={pieces}
          scope={`shared-${ownerId}`}
          query={query}
          isLoading={isLoading}
          header={
            collection && (
              <SharedCollectionHeader
                collection={collection}
                loadedCount={pieces.length}
                isLoading={isLoading}
              />
            )
          }
          notices={
            error && (
              <View style={styles.notice}>
                <Banner
                  tone="danger"
                  message={t('sharing.collection.incomplete')}
                  action={{ label: t('common.retry'), onPress: refetch }}
                />
              </View>
            )
          }
          emptyState={
            <EmptyState
              icon={Coins}
              title={t('collection.emptyTitle')}
              message={t('sharing.collection.emptyMessage', { name })}
            />
          }
          onQueryChange={setQuery}
          onPiecePress={openPiece}
          onRefresh={refetch}
        />
      )}
    </Screen>
  );
}
