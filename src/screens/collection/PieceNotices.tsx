import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner/Banner';
import type { LocalPiece } from '../../types/piece';
import { getReviewStatus } from '../../utils/suggestions';
import { ReviewCard } from '../batch/ReviewCard';

export function PieceNotices({ piece }: { piece: LocalPiece }) {
  const { t } = useTranslation();
  const reviewStatus = getReviewStatus(piece);
  return (
    <>
      {piece.syncState && (
        <Banner
          icon={CloudUpload}
          tone={piece.syncState === 'pending' ? 'pending' : 'danger'}
          message={t(`piece.syncStates.${piece.syncState}`)}
        />
      )}
      {reviewStatus === 'reading' && (
        <Banner isLoading tone="positive" message={t('editor.reading')} />
      )}
      {reviewStatus === 'suggested' && <ReviewCard piece={piece} />}
    </>
  );
}
