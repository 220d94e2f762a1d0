import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner';
import type { LocalPiece } from '../../types/piece';
import { getReviewStatus } from '../../utils/suggestions';
import { ReviewCard } from '../batch/ReviewCard';

export function PieceNotices({ piece }: { piece: LocalPiece }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reviewStatus = getReviewStatus(piece);
  return (
    <>
      {piece.syncState === 'pending' && (
        <Banner
          icon={CloudUpload}
          tone="pending"
          message={t('piece.syncStates.pending')}
        />
      )}
      {piece.syncState === 'rejected' && (
        <Banner
          tone="danger"
          message={t('piece.syncStates.rejected')}
          action={{
            label: t('common.review'),
            onPress: () => navigation.navigate('Sync'),
          }}
        />
      )}
      {reviewStatus === 'reading' && (
        <Banner isLoading tone="positive" message={t('editor.reading')} />
      )}
      {(reviewStatus === 'suggested' || reviewStatus === 'unread') && (
        <ReviewCard piece={piece} />
      )}
    </>
  );
}
