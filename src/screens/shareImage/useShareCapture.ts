import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useShowToast } from '../../components/Toast/ToastProvider';
import { useServices } from '../../hooks/useServices';
import { useLanguage } from '../../i18n/useLanguage';
import type { DisplayPiece } from '../../types/piece';
import { getExportFileName } from '../../utils/imageExport';
import { formatOrigin, getPieceName } from '../../utils/pieceLabels';

/**
 * Shares the view at `captureRef` as a JPEG named after `piece`. The file is
 * encoded from pixels alone, so none of the photo's metadata can reach it.
 */
export function useShareCapture(piece: DisplayPiece) {
  const { t } = useTranslation();
  const language = useLanguage();
  const showToast = useShowToast();
  const { files, shareSheet, viewCapture } = useServices();
  const captureRef = useRef<View>(null);
  const name = getExportFileName(
    `${getPieceName(piece, t)} ${formatOrigin(piece, language, t)}`,
  );

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      if (!captureRef.current) {
        throw new Error('captureRef is not attached to a view');
      }
      const path = await viewCapture.captureView(captureRef.current);
      try {
        await shareSheet.shareFile({ path, name, mimeType: 'image/jpeg' });
      } finally {
        await files.removePath(path);
      }
    },
    onError: () => showToast(t('shareImage.failed')),
  });

  return { captureRef, shareCapture: mutate, isSharing: isPending };
}
