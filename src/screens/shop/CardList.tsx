import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CardsSkeleton } from '../../components/CardsSkeleton/CardsSkeleton';
import { useStyles } from './styles';
import { usePagedListProps } from './usePagedListProps';

const SKELETON_HEIGHTS = [128, 128, 128, 128];

interface Props<Row> {
  query: UseInfiniteQueryResult<Row[]>;
  emptyState: ReactElement;
  renderCard: (row: Row) => ReactElement;
}

/** A paged column of cards. */
export function CardList<Row extends { id: string }>({
  query,
  emptyState,
  renderCard,
}: Props<Row>) {
  const styles = useStyles();
  const listProps = usePagedListProps(query, {
    skeleton: <CardsSkeleton heights={SKELETON_HEIGHTS} />,
    emptyState,
  });
  return (
    <FlashList
      {...listProps}
      contentContainerStyle={styles.list}
      renderItem={({ item }) => (
        <View style={styles.listRow}>{renderCard(item)}</View>
      )}
    />
  );
}
