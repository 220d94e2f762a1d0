import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar/Avatar';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { ListRow } from '../../components/ListRow/ListRow';
import { ListSection } from '../../components/ListSection/ListSection';
import { PieceFacts } from '../../components/PieceFacts/PieceFacts';
import { PiecePlaceholder } from '../../components/PieceImage/PiecePlaceholder';
import { Screen } from '../../components/Screen/Screen';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton/Skeleton';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSharedPieces } from '../../hooks/useSharedPieces';
import { radius } from '../../styles';
import type { SharedCollection, SharedPiece } from '../../types/api';
import type { StackScreenProps } from '../../types/navigation';
import { getPieceName } from '../../utils/pieceLabels';
import { StageScreen } from '../common/PhotoStage/StageScreen';
import { usePhotoIndex } from '../common/PhotoStage/usePhotoIndex';
import { RequestErrorState } from '../common/RequestErrorState';
import { styles } from './styles';

interface DetailProps {
  collection: SharedCollection;
  piece: SharedPiece;
}

function SharedPieceDetail({ collection, piece }: DetailProps) {
  const { t } = useTranslation();
  const { type, denomination, photos } = piece;
  const [photoIndex, setPhotoIndex] = usePhotoIndex(photos.length);
  const name = collection.displayName;
  return (
    <StageScreen
      title={getPieceName(piece, t)}
      photos={photos}
      scope={`shared-${collection.ownerId}`}
      photoIndex={photoIndex}
      onPhotoIndexChange={setPhotoIndex}
      renderFallback={size => (
        <PiecePlaceholder type={type} denomination={denomination} size={size} />
      )}>
      <PieceFacts
        piece={piece}
        notices={
          <ListSection>
            <ListRow
              leading={<Avatar name={name} size={34} />}
              label={t('sharing.piece.sharedBy', { name })}
            />
          </ListSection>
        }
      />
    </StageScreen>
  );
}

export function SharedPieceScreen({
  navigation,
  route,
}: StackScreenProps<'SharedPiece'>) {
  const { t } = useTranslation();
  const { ownerId, pieceId } = route.params;
  const isOnline = useIsOnline();
  const { collection, pieces, isComplete, error, refetch } =
    useSharedPieces(ownerId);
  const piece = pieces.find(({ id }) => id === pieceId);

  if (isOnline && collection && piece) {
    return <SharedPieceDetail collection={collection} piece={piece} />;
  }

  function renderState() {
    if (!isOnline || error) {
      return <RequestErrorState error={error} onRetry={refetch} />;
    }
    return isComplete ? (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('sharing.piece.deletedTitle')}
        message={t('sharing.piece.deletedMessage')}>
        <Button
          label={t('collection.backToCollection')}
          onPress={navigation.goBack}
        />
      </EmptyState>
    ) : (
      <Skeleton style={styles.column}>
        <SkeletonBlock aspectRatio={1.3} borderRadius={radius.card} />
        <SkeletonBlock height={28} width="50%" />
        <SkeletonBlock height={112} borderRadius={radius.card} />
      </Skeleton>
    );
  }

  return (
    <Screen onBack={navigation.goBack}>
      <ScrollContent>{renderState()}</ScrollContent>
    </Screen>
  );
}
