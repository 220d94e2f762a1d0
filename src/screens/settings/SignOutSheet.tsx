import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet/ConfirmSheet';
import { useShowError } from '../../hooks/useErrorMessage';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUnsentPieceCount } from '../../store/selectors';
import { signOut } from '../../store/thunks/session';

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const unsentPieceCount = useAppSelector(selectUnsentPieceCount);
  const hasUnsentWork = unsentPieceCount > 0;
  return (
    <ConfirmSheet
      title={t('settings.signOutTitle')}
      message={
        hasUnsentWork
          ? t('settings.signOutUnsent', { count: unsentPieceCount })
          : t('settings.signOutMessage')
      }
      confirmLabel={t(
        hasUnsentWork ? 'settings.signOutAnyway' : 'settings.signOut',
      )}
      isDestructive={hasUnsentWork}
      onConfirm={() => dispatch(signOut()).catch(showError)}
      onClose={onClose}
    />
  );
}
