import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet/ConfirmSheet';
import { useShowError } from '../../hooks/useErrorMessage';
import type { PhotoSource } from '../../hooks/usePhotoPicker';
import { useServices } from '../../hooks/useServices';

interface Props {
  source: PhotoSource;
  onClose: () => void;
}

export function PermissionSheet({ source, onClose }: Props) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const showError = useShowError();
  return (
    <ConfirmSheet
      title={t(`photos.denied.${source}.title`)}
      message={t(`photos.denied.${source}.message`)}
      confirmLabel={t('photos.openSettings')}
      cancelLabel={t('common.notNow')}
      onConfirm={() => {
        onClose();
        permissions.openSettings().catch(showError);
      }}
      onClose={onClose}
    />
  );
}
