import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card/Card';
import { Icon } from '../../components/Icon/Icon';
import { Text } from '../../components/Text/Text';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useTheme } from '../../styles';
import { useStyles } from './styles';

const STATUS_ICONS = {
  synced: { icon: CloudCheck, background: 'accentTint' },
  syncing: { icon: CloudUpload, background: 'cyanTint' },
  retrying: { icon: RefreshCw, background: 'pendingTint' },
  offline: { icon: WifiOff, background: 'pendingTint' },
  attention: { icon: CircleAlert, background: 'dangerTint' },
} as const;

export function SyncStatusCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const status = useSyncStatus();
  const { icon, background } = STATUS_ICONS[status];
  return (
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
  );
}
