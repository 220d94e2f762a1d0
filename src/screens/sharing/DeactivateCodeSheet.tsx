import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet/ConfirmSheet';
import { useShowToast } from '../../components/Toast/ToastProvider';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import {
  useIssueShareCode,
  useRevokeShareCode,
} from '../../hooks/useShareCode';

export type DeactivationMode = 'regenerate' | 'revoke';

interface Props {
  mode: DeactivationMode;
  viewerCount: number;
  onClose: () => void;
}

export function DeactivateCodeSheet({ mode, viewerCount, onClose }: Props) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();
  const regeneration = useIssueShareCode();
  const revocation = useRevokeShareCode();
  const { mutate, isPending, error } =
    mode === 'regenerate' ? regeneration : revocation;
  const viewerMessage =
    viewerCount > 0
      ? t('sharing.viewers.losingAccess', { count: viewerCount })
      : t('sharing.viewers.noneLosingAccess');

  function handleSuccess() {
    showToast(t(`sharing.${mode}.done`));
    onClose();
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t(`sharing.${mode}.title`)}
      message={`${viewerMessage} ${t(`sharing.${mode}.message`)}`}
      confirmLabel={t(`sharing.${mode}.action`)}
      isLoading={isPending}
      errorMessage={error ? getErrorMessage(error) : undefined}
      onConfirm={() => mutate(undefined, { onSuccess: handleSuccess })}
      onClose={onClose}
    />
  );
}
