import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner/Banner';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useReviewPieces } from '../../hooks/usePieces';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../styles';
import { getReviewStatus } from '../../utils/suggestions';

export function CollectionNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const rejectionCount = useAppSelector(
    state => state.collection.rejections.length,
  );
  const suggestionCount = useReviewPieces().filter(
    piece => getReviewStatus(piece) === 'suggested',
  ).length;
  if (isOnline && rejectionCount === 0 && suggestionCount === 0) {
    return null;
  }
  return (
    <View style={styles.notices}>
      {!isOnline && (
        <Banner
          icon={WifiOff}
          tone="pending"
          message={t('collection.offlineNotice')}
        />
      )}
      {rejectionCount > 0 && (
        <Banner
          tone="danger"
          message={t('sync.rejectionCount', { count: rejectionCount })}
          action={{
            label: t('common.review'),
            onPress: () => navigation.navigate('Sync'),
          }}
        />
      )}
      {suggestionCount > 0 && (
        <Banner
          icon={Sparkles}
          tone="positive"
          message={t('batch.suggestionCount', { count: suggestionCount })}
          action={{
            label: t('common.review'),
            onPress: () => navigation.navigate('BatchUpload'),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: {
    gap: spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xs,
  },
});
