import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../components/Toast/ToastProvider';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePhotoAnalysis } from '../../hooks/usePhotoAnalysis';
import { ConnectionError } from '../../services/api/errors';
import type { Suggestion } from '../../types/api';
import type { PieceFormValues } from '../../types/draft';
import type { LocalPiece } from '../../types/piece';
import { getSuggestedValues } from '../../utils/suggestions';
import type { PieceForm } from './types';

/**
 * Reads the form's photos into its empty fields. `aiStatus` stays `pending`
 * until the server responds, so the server reads a piece that is saved sooner.
 */
export function usePieceAnalysis(form: PieceForm, original: LocalPiece | null) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  const request = usePhotoAnalysis();
  const [suggestedValues, setSuggestedValues] = useState<
    Partial<PieceFormValues>
  >({});

  function applySuggestion(suggestion: Suggestion) {
    const values = getSuggestedValues(form.getValues(), suggestion);
    form.setValues(values, { shouldDirty: true, shouldValidate: true });
    setSuggestedValues(previousValues => ({ ...previousValues, ...values }));
    return Object.keys(values).length;
  }

  function hasPhoto(photoId: string | undefined) {
    return form.getValues('photos').some(({ id }) => id === photoId);
  }

  function readPhotos(photoCount: number, { isRetry = false } = {}) {
    const photos = form.getValues('photos').slice(0, photoCount);
    if (photos.length === 0) {
      return;
    }
    form.setValue('aiStatus', 'pending');
    request.mutate(photos, {
      onSuccess: suggestion => {
        if (!hasPhoto(photos[0]?.id)) {
          form.setValue('aiStatus', 'none');
          return;
        }
        form.setValue('aiStatus', 'done');
        const filledFieldCount = applySuggestion(suggestion);
        if (filledFieldCount === 0) {
          showToast(t('editor.nothingNew'));
        }
      },
      onError: error => {
        if (!(error instanceof ConnectionError)) {
          form.setValue('aiStatus', 'failed');
        }
        if (!isRetry) {
          showToast(t('editor.readFailed'));
        }
      },
    });
  }

  const applyStoredSuggestion = useEffectEvent(() => {
    if (original?.analysisSuggestion) {
      applySuggestion(original.analysisSuggestion);
    }
  });
  useEffect(() => {
    applyStoredSuggestion();
  }, []);

  const resumeReading = useEffectEvent(() => {
    const isReadByServer = original?.aiStatus === 'pending';
    if (
      form.getValues('aiStatus') === 'pending' &&
      !request.isPending &&
      !isReadByServer
    ) {
      readPhotos(request.variables?.length ?? 1, { isRetry: true });
    }
  });
  useEffect(() => {
    if (isOnline) {
      resumeReading();
    }
  }, [isOnline]);

  return {
    readPhotos,
    suggestedValues,
    isReading: request.isPending,
    /** The photos of the last reading, or those that the piece already had. */
    knownPhotoCount: request.variables?.length ?? original?.photos.length ?? 0,
  };
}
