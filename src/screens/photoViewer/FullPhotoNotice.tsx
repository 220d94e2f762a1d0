import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Banner } from '../../components/Banner/Banner';
import { useStyles } from './styles';
import type { FullPhoto } from './useFullPhoto';

/** A cached file is ready within the delay, so its notice never flashes. */
const DELAYED_FADE_IN = FadeIn.delay(250);

/** Says why the full file is not on screen. */
export function FullPhotoNotice({ fullPhoto }: { fullPhoto: FullPhoto }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status, downloadPercent, retryDownload } = fullPhoto;
  const retryAction = { label: t('common.retry'), onPress: retryDownload };
  if (status === 'ready') {
    return null;
  }
  return (
    <Animated.View entering={DELAYED_FADE_IN} style={styles.notice}>
      {status === 'downloading' && (
        <Banner
          isLoading
          message={t('viewer.downloading', { percent: downloadPercent })}
        />
      )}
      {status === 'offline' && (
        <Banner
          icon={WifiOff}
          message={t('viewer.offline')}
          action={retryAction}
        />
      )}
      {status === 'failed' && (
        <Banner
          tone="danger"
          message={t('viewer.failed')}
          action={retryAction}
        />
      )}
    </Animated.View>
  );
}
