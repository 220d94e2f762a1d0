import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card/Card';
import { ProgressBar } from '../../components/ProgressBar/ProgressBar';
import { Text } from '../../components/Text/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { LocalPiece } from '../../types/piece';
import { styles } from './styles';

export function BatchProgress({ pieces }: { pieces: LocalPiece[] }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const readCount = pieces.filter(piece => piece.aiStatus !== 'pending').length;
  const title = t('batch.progress', { readCount, count: pieces.length });
  const waitingHint = isOnline ? 'batch.backgroundHint' : 'batch.offlineHint';
  return (
    <Card style={styles.card}>
      <Text weight="semiBold" aria-live="polite">
        {title}
      </Text>
      <ProgressBar label={title} fraction={readCount / pieces.length} />
      <Text variant="label" color="textSecondary">
        {t(readCount < pieces.length ? waitingHint : 'batch.reviewHint')}
      </Text>
    </Card>
  );
}
