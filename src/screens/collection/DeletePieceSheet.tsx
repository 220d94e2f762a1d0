import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet/ConfirmSheet';
import { useShowToast } from '../../components/Toast/ToastProvider';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useAppDispatch } from '../../store/hooks';
import { removePiece } from '../../store/thunks/pieces';
import type { LocalPiece } from '../../types/piece';
import { getPieceName } from '../../utils/pieceLabels';

interface Props {
  piece: LocalPiece;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeletePieceSheet({ piece, onDeleted, onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();
  const deletion = useMutation({
    mutationFn: () => dispatch(removePiece(piece.id)),
    onSuccess: () => {
      showToast(t('collection.pieceDeleted'));
      onClose();
      onDeleted();
    },
  });
  const count = piece.photos.length;
  return (
    <ConfirmSheet
      isDestructive
      title={t('collection.deleteTitle', { name: getPieceName(piece, t) })}
      message={
        count > 0
          ? t('collection.deleteWithPhotos', { count })
          : t('collection.deleteMessage')
      }
      confirmLabel={t('common.delete')}
      isLoading={deletion.isPending}
      errorMessage={
        deletion.error ? getErrorMessage(deletion.error) : undefined
      }
      onConfirm={deletion.mutate}
      onClose={onClose}
    />
  );
}
