import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button/Button';
import { EmptyState } from './EmptyState';

export function OfflineState({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={WifiOff}
      tone="neutral"
      title={t('common.offlineTitle')}
      message={t('common.offlineMessage')}>
      <Button label={t('common.retry')} variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
