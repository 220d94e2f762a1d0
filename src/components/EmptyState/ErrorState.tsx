import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button/Button';
import { EmptyState } from './EmptyState';

interface Props {
  message: string;
  onRetry: () => void;
}

export function ErrorState({ message, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={t('common.errorTitle')}
      message={message}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
