import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { DetailList } from '../../components/DetailList/DetailList';
import { Icon } from '../../components/Icon/Icon';
import { Text } from '../../components/Text/Text';
import { useCollection } from '../../hooks/usePieces';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useLanguage } from '../../i18n/useLanguage';
import { useAppSelector } from '../../store/hooks';
import { useTheme } from '../../styles';
import { formatDateTime } from '../../utils/dates';
import { useStyles } from './styles';

const APPEARANCES = {
  synced: { icon: CloudCheck, background: 'accentTint' },
  syncing: { icon: CloudUpload, background: 'cyanTint' },
  retrying: { icon: RefreshCw, background: 'pendingTint' },
  offline: { icon: WifiOff, background: 'pendingTint' },
  attention: { icon: CircleAlert, background: 'dangerTint' },
} as const;

export function SyncStatusCard() {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const { colors } = useTheme();
  const status = useSyncStatus();
  const syncedAt = useAppSelector(
    state => state.collection.checkpoint?.syncedAt,
  );
  const count = useCollection().newestFirst.length;
  const { icon, background } = APPEARANCES[status];
  return (
    <>
      <Card accessible style={styles.row}>
        <View
          style={[styles.statusDisc, { backgroundColor: colors[background] }]}>
          <Icon icon={icon} size={26} />
        </View>
        <View style={styles.fill}>
          <Text variant="heading">{t(`sync.statuses.${status}`)}</Text>
          <Text variant="label" color="textSecondary">
            {t(`sync.explanations.${status}`)}
          </Text>
        </View>
      </Card>
      <DetailList
        details={[
          {
            label: t('sync.lastSync'),
            value: syncedAt
              ? formatDateTime(syncedAt, language)
              : t('sync.never'),
          },
          {
            label: t('sync.onThisPhone'),
            value: t('common.pieceCount', { count }),
          },
        ]}
      />
    </>
  );
}
