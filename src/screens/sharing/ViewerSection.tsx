import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar/Avatar';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { ListRow } from '../../components/ListRow/ListRow';
import { ListSection } from '../../components/ListSection/ListSection';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton/Skeleton';
import { useViewers } from '../../hooks/useShareCode';
import { useLanguage } from '../../i18n/useLanguage';
import { formatDate } from '../../utils/dates';
import { styles } from './styles';

/** Who has redeemed `code`. */
export function ViewerSection({ code }: { code: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const viewers = useViewers(code);
  return (
    <ListSection title={t('sharing.viewers.title')}>
      {viewers.isPending && (
        <Skeleton style={styles.paddedRow}>
          <SkeletonBlock height={34} />
        </Skeleton>
      )}
      {viewers.data?.length === 0 && (
        <ListRow
          label={t('sharing.viewers.emptyTitle')}
          description={t('sharing.viewers.emptyMessage')}
        />
      )}
      {viewers.data?.map(({ viewerId, displayName, redeemedAt }) => (
        <ListRow
          key={viewerId}
          leading={<Avatar name={displayName} size={34} />}
          label={displayName}
          description={t('sharing.viewers.since', {
            date: formatDate(redeemedAt, language),
          })}
        />
      ))}
      {viewers.isError && (
        <View style={styles.paddedRow}>
          <Banner
            tone="danger"
            message={t('sharing.viewers.failed')}
            action={{ label: t('common.retry'), onPress: viewers.refetch }}
          />
        </View>
      )}
      {viewers.hasNextPage && !viewers.isError && (
        <Button
          label={t('sharing.viewers.showMore')}
          variant="plain"
          isLoading={viewers.isFetchingNextPage}
          onPress={viewers.fetchNextPage}
        />
      )}
    </ListSection>
  );
}
