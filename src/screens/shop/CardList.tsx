import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { RefreshControl, View } from 'react-native';
import { CardsSkeleton } from '../../components/CardsSkeleton/CardsSkeleton';
import { useBottomPadding } from '../../components/Screen/useBottomPadding';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import { spacing } from '../../styles';
import { useStyles } from './styles';
import { usePagedList } from './usePagedList';

const SKELETON_CARD_COUNT = 3;

interface Props<Row> {
  query: UseInfiniteQueryResult<Row[]>;
  skeletonCardHeight: number;
  emptyState: ReactElement;
  renderCard: (row: Row) => ReactElement;
}

/** A paged column of cards. */
export function CardList<Row extends { id: string }>({
  query,
  skeletonCardHeight,
  emptyState,
  renderCard,
}: Props<Row>) {
  const styles = useStyles();
  const bottomPadding = useBottomPadding(spacing.sm);
  const { listProps, placeholder } = usePagedList(query, {
    skeleton: (
      <CardsSkeleton
        heights={Array(SKELETON_CARD_COUNT).fill(skeletonCardHeight)}
      />
    ),
    emptyState,
  });
  const { data, refreshing, onRefresh } = listProps;

  if (data.length === 0) {
    return (
      <ScrollContent
        refreshControl={
          <RefreshControl refreshing={refreshing} onRefresh={onRefresh} />
        }>
        {placeholder}
      </ScrollContent>
    );
  }
  return (
    <FlashList
      {...listProps}
      contentContainerStyle={[styles.list, bottomPadding]}
      renderItem={({ item }) => (
        <View style={styles.listRow}>{renderCard(item)}</View>
      )}
    />
  );
}
