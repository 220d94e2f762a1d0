import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet/ConfirmSheet';
import { useShowToast } from '../../components/Toast/ToastProvider';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useLeaveSharedCollection } from '../../hooks/useSharedCollections';
import type { SharedCollection } from '../../types/api';

interface Props {
  collection: SharedCollection;
  onClose: () => void;
}

export function LeaveCollectionSheet({
  collection: { ownerId, displayName: name },
  onClose,
}: Props) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending, error } = useLeaveSharedCollection(ownerId);

  function handleSuccess() {
    showToast(t('sharing.leave.done', { name }));
    onClose();
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t('sharing.leave.title', { name })}
      message={t('sharing.leave.message')}
      confirmLabel={t('sharing.leave.action')}
      isLoading={isPending}
      errorMessage={error ? getErrorMessage(error) : undefined}
      onConfirm={() => mutate(undefined, { onSuccess: handleSuccess })}
      onClose={onClose}
    />
  );
}
