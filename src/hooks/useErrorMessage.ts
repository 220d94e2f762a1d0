import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../components/Toast/ToastProvider';
import { ApiError, ConnectionError } from '../services/api/errors';
import { StorageWriteError } from '../store/persistence/RecordType';

/** Returns the function that puts any thrown error in the user's words. */
export function useErrorMessage() {
  const { t } = useTranslation();
  return useCallback(
    (error: unknown): string => {
      if (error instanceof ApiError) {
        return t(`errors.${error.code}`);
      }
      if (error instanceof ConnectionError) {
        return t('errors.connection');
      }
      return t(
        error instanceof StorageWriteError
          ? 'errors.storage'
          : 'errors.unexpected',
      );
    },
    [t],
  );
}

export function useShowError() {
  const getErrorMessage = useErrorMessage();
  const showToast = useShowToast();
  return useCallback(
    (error: unknown) => showToast(getErrorMessage(error)),
    [getErrorMessage, showToast],
  );
}
