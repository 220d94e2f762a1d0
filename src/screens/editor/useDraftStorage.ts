import { useCallback, useEffect, useRef } from 'react';
import { useShowError } from '../../hooks/useErrorMessage';
import { useAppDispatch } from '../../store/hooks';
import { storeDraft } from '../../store/thunks/pieces';
import type { PieceDraft } from '../../types/draft';
import type { PieceForm } from './types';

/**
 * Stores every change of `form`, because the system may kill the app at any
 * time, above all while the camera is open. The stored draft is removed when
 * the editor unmounts or the returned function is called.
 */
export function useDraftStorage(form: PieceForm, draft: PieceDraft) {
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const isClosedRef = useRef(false);
  const { subscribe } = form;

  const closeDraft = useCallback(() => {
    isClosedRef.current = true;
    // A draft that cannot be removed only reopens at the next launch.
    return dispatch(storeDraft(null)).catch(() => {});
  }, [dispatch]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          if (!isClosedRef.current) {
            dispatch(storeDraft({ ...draft, values })).catch(showError);
          }
        },
      }),
    [dispatch, draft, showError, subscribe],
  );

  useEffect(() => {
    isClosedRef.current = false;
    return () => {
      closeDraft();
    };
  }, [closeDraft]);

  return closeDraft;
}
