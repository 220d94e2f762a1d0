import type { FlashListProps } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Banner } from '../../components/Banner/Banner';
import { ListCell } from '../../components/ListCell/ListCell';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useTheme } from '../../styles';
import { RequestErrorState } from '../common/RequestErrorState';
import { useStyles } from './styles';

interface Placeholders {
  skeleton: ReactElement;
  emptyState: ReactElement;
}

/**
 * Returns the FlashList props that page and refresh `query`, and the loading,
 * error or empty state to show while the list has no rows.
 */
export function usePagedList<Row extends { id: string }>(
  query: UseInfiniteQueryResult<Row[]>,
  { skeleton, emptyState }: Placeholders,
) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const refreshProps = usePullToRefresh(query.refetch);
  const hasFailed = !isOnline || (query.isError && !query.isFetchNextPageError);

  function renderPlaceholder() {
    if (hasFailed) {
      return <RequestErrorState error={query.error} onRetry={query.refetch} />;
    }
    return query.isPending ? skeleton : emptyState;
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

  const listProps = {
    data: hasFailed ? [] : (query.data ?? []),
    keyExtractor: row => row.id,
    CellRendererComponent: ListCell,
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    // A new row appears at the top, instead of above the visible rows.
    maintainVisibleContentPosition: { disabled: true },
    ...refreshProps,
    onEndReached: () => {
      if (query.hasNextPage && !query.isFetchingNextPage && !query.isError) {
        query.fetchNextPage();
      }
    },
    ListFooterComponent: renderFooter(),
  } satisfies Partial<FlashListProps<Row>>;

  return { listProps, placeholder: renderPlaceholder() };
}
