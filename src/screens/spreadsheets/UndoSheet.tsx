import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet/ConfirmSheet';
import { useShowToast } from '../../components/Toast/ToastProvider';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useUndoImport } from '../../hooks/useImports';
import type { ImportSummary } from '../../types/api';

interface Props {
  summary: ImportSummary;
  onUndone: () => void;
  onClose: () => void;
}

export function UndoSheet({
  summary: { id, remainingCount, editedCount },
  onUndone,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();
  const undo = useUndoImport(id);

  const sentences: string[] = [
    t('spreadsheets.undo.message', { count: remainingCount }),
  ];
  if (editedCount > 0) {
    sentences.push(
      t('spreadsheets.undo.editedWarning', { count: editedCount }),
    );
  }

  function confirmUndo() {
    undo.mutate(undefined, {
      onSuccess: () => {
        showToast(t('spreadsheets.undo.done'));
        onClose();
        onUndone();
      },
    });
  }

  /** A request that has been sent cannot be cancelled. */
  function closeSheetUnlessPending() {
    if (!undo.isPending) {
      onClose();
    }
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t('spreadsheets.undo.title')}
      message={sentences.join(' ')}
      confirmLabel={t('spreadsheets.undo.confirm', { count: remainingCount })}
      isLoading={undo.isPending}
      errorMessage={undo.error ? getErrorMessage(undo.error) : undefined}
      onConfirm={confirmUndo}
      onClose={closeSheetUnlessPending}
    />
  );
}
