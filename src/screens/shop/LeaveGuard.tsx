import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../components/Toast/ToastProvider';
import { DiscardGuard } from '../common/DiscardGuard';

interface Props {
  hasChanges: boolean;
  isSubmitting: boolean;
}

/** A DiscardGuard that also keeps a form open until its request has ended. */
export function LeaveGuard({ hasChanges, isSubmitting }: Props) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  usePreventRemove(isSubmitting, () => showToast(t('shop.stillSending')));
  return <DiscardGuard hasChanges={hasChanges && !isSubmitting} />;
}
