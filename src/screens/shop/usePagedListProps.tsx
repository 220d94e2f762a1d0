import type { FlashListProps } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { Banner } from '../../components/Banner/Banner';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTheme } from '../../styles';
import { RequestErrorState } from '../common/RequestErrorState';
import { useStyles } from './styles';

/** FlashList does not stretch its empty component, so it has a minimum height. */
const STATE_HEIGHT_FRACTION = 0.5;

interface Placeholders {
  skeleton: ReactElement;
  emptyState: ReactElement;
}

/** The FlashList props that page and refresh `query` and show its states. */
export function usePagedListProps<Row extends { id: string }>(
  query: UseInfiniteQueryResult<Row[]>,
  { skeleton, emptyState }: Placeholders,
): Omit<FlashListProps<Row>, 'renderItem'> {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { height } = useWindowDimensions();
  const stateStyle = { minHeight: height * STATE_HEIGHT_FRACTION };
  const [isRefreshing, setIsRefreshing] = useState(false);
  const hasFailed = !isOnline || (query.isError && !query.isFetchNextPageError);

  function renderPlaceholder() {
    if (hasFailed) {
      return (
        <View style={stateStyle}>
          <RequestErrorState error={query.error} onRetry={query.refetch} />
        </View>
      );
    }
    return query.isPending ? (
      skeleton
    ) : (
      <View style={stateStyle}>{emptyState}</View>
    );
  }

  function renderFooter() {
    if (hasFailed || !query.hasNextPage) {
      return null;
    }
    return (
      <View style={styles.listFooter}>
        {query.isFetchNextPageError && !query.isFetching ? (
          <Banner
            tone="danger"
            message={t('shop.nextPageFailed')}
            action={{ label: t('common.retry'), onPress: query.fetchNextPage }}
          />
        ) : (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.textSecondary}
          />
        )}
      </View>
    );
  }

  return {
    data: hasFailed ? [] : (query.data ?? []),
    keyExtractor: row => row.id,
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    // A new row appears at the top, instead of above the visible rows.
    maintainVisibleContentPosition: { disabled: true },
    refreshing: isRefreshing,
    onRefresh: async () => {
      setIsRefreshing(true);
      await query.refetch();
      setIsRefreshing(false);
    },
    onEndReached: () => {
      if (query.hasNextPage && !query.isFetchingNextPage && !query.isError) {
        query.fetchNextPage();
      }
    },
    ListEmptyComponent: renderPlaceholder(),
    ListFooterComponent: renderFooter(),
  };
}
