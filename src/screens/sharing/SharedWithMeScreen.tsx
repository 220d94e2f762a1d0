import Lock from 'lucide-react-native/icons/lock';
import Share2 from 'lucide-react-native/icons/share-2';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { GradientHeader } from '../../components/GradientHeader/GradientHeader';
import { IconButton } from '../../components/IconButton/IconButton';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton/Skeleton';
import { StatusBarCover } from '../../components/StatusBarCover/StatusBarCover';
import { Text } from '../../components/Text/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useScrollTracking } from '../../hooks/useScrollTracking';
import { useSharedCollections } from '../../hooks/useSharedCollections';
import { radius } from '../../styles';
import type { SharedCollection } from '../../types/api';
import type { TabScreenProps } from '../../types/navigation';
import { RequestErrorState } from '../common/RequestErrorState';
import { RedeemForm } from './RedeemForm';
import { SharedCollectionItem } from './SharedCollectionItem';
import { styles } from './styles';

export function SharedWithMeScreen({
  navigation,
  route,
}: TabScreenProps<'Shared'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { data, error, isPending, refetch } = useSharedCollections();
  const refreshProps = usePullToRefresh(refetch);
  const { scrollOffset, handleScroll } = useScrollTracking();
  const isUnavailable = !isOnline || error !== null;
  const collections = isUnavailable ? [] : (data ?? []);

  const hasLostAccess = route.params?.hasLostAccess;
  const listRef = useRef<FlatList<SharedCollection>>(null);
  useEffect(() => {
    if (hasLostAccess) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [hasLostAccess]);

  const dismissNotice = () => navigation.setParams({ hasLostAccess: false });
  const shareOwnCollection = () => navigation.navigate('ShareCollection');

  function openCollection(ownerId: string) {
    dismissNotice();
    navigation.navigate('SharedCollection', { ownerId });
  }

  function renderEmptyList() {
    if (isUnavailable) {
      return <RequestErrorState error={error} onRetry={refetch} />;
    }
    return isPending ? (
      <Skeleton style={styles.listHeader}>
        <SkeletonBlock height={156} borderRadius={radius.card} />
        <SkeletonBlock height={156} borderRadius={radius.card} />
      </Skeleton>
    ) : (
      <EmptyState
        icon={Users}
        title={t('sharing.list.emptyTitle')}
        message={t('sharing.list.emptyMessage')}>
        <Button
          label={t('sharing.list.shareOwn')}
          variant="secondary"
          onPress={shareOwnCollection}
        />
      </EmptyState>
    );
  }

  const header = (
    <>
      <GradientHeader
        title={t('common.tabs.Shared')}
        actions={
          <IconButton
            icon={Share2}
            label={t('sharing.list.shareOwn')}
            variant="gradient"
            onPress={shareOwnCollection}
          />
        }
      />
      {/* Hidden but mounted, so that a typed code outlasts a lost connection. */}
      <View style={[styles.listHeader, !isOnline && styles.hidden]}>
        {hasLostAccess && (
          <Banner
            icon={Lock}
            tone="info"
            message={t('sharing.list.lostAccess')}
            action={{ label: t('common.close'), onPress: dismissNotice }}
          />
        )}
        <RedeemForm onRedeemed={openCollection} />
        {collections.length > 0 && (
          <Text role="heading" variant="label" weight="semiBold">
            {t('sharing.list.title')}
          </Text>
        )}
      </View>
    </>
  );

  return (
    <View style={styles.fill}>
      <Animated.FlatList
        ref={listRef}
        data={collections}
        keyExtractor={collection => collection.ownerId}
        renderItem={({ item }) => (
          <SharedCollectionItem
            collection={item}
            onOpen={() => openCollection(item.ownerId)}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={renderEmptyList()}
        contentContainerStyle={styles.list}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        progressViewOffset={insets.top}
        {...refreshProps}
        onScroll={handleScroll}
      />
      <StatusBarCover height={insets.top} scrollOffset={scrollOffset} />
    </View>
  );
}
