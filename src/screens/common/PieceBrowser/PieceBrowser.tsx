import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
} from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { NoResultsState } from '../../../components/EmptyState/NoResultsState';
import { ListCell } from '../../../components/ListCell/ListCell';
import { useBottomPadding } from '../../../components/Screen/useBottomPadding';
import { StatusBarCover } from '../../../components/StatusBarCover/StatusBarCover';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { useSession } from '../../../hooks/useSession';
import { useLanguage } from '../../../i18n/useLanguage';
import type { DisplayPiece, PhotoScope } from '../../../types/piece';
import {
  DEFAULT_QUERY,
  filterPieces,
  type PieceQuery,
  sortPieces,
} from '../../../utils/pieceQuery';
import { FilterSummary } from './FilterSummary';
import { GridSkeleton } from './GridSkeleton';
import { PieceTile } from './PieceTile';
import { SearchBar } from './SearchBar';
import { useStyles } from './styles';
import { useGridLayout } from './useGridLayout';
import { usePinnedBar } from './usePinnedBar';

const AnimatedGrid = Animated.createAnimatedComponent(FlashList<DisplayPiece>);

/** A new piece appears at the top, instead of above the visible rows. */
const MAINTAIN_POSITION_DISABLED = { disabled: true };

const getPieceId = (piece: DisplayPiece) => piece.id;

interface Props {
  /** Newest first. */
  pieces: DisplayPiece[];
  scope: PhotoScope;
  query: PieceQuery;
  /** More pieces may load, so no match shows the skeleton. */
  isLoading: boolean;
  /** Scrolls away; the search bar under it stays. */
  header?: ReactNode;
  /** The status bar's height, when the grid scrolls under it. */
  topInset?: number;
  /** Shown between the search bar and the grid. */
  notices?: ReactNode;
  emptyState: ReactElement;
  onQueryChange: (query: PieceQuery) => void;
  /** Must be a stable reference, or every tile renders again. */
  onPiecePress: (piece: DisplayPiece) => void;
  onRefresh: () => Promise<unknown>;
}

/** The searchable grid of an own or a shared collection. */
export function PieceBrowser({
  pieces,
  scope,
  query,
  isLoading,
  header,
  topInset = 0,
  notices,
  emptyState,
  onQueryChange,
  onPiecePress,
  onRefresh,
}: Props) {
  const styles = useStyles();
  const bottomPadding = useBottomPadding(styles.grid.paddingBottom);
  const language = useLanguage();
  const { defaultCurrency } = useSession().user;
  const { columnCount, imageSize, emptyStateOffset } = useGridLayout();
  const pinnedBar = usePinnedBar(topInset);
  const refreshProps = usePullToRefresh(onRefresh);
  const gridRef = useRef<FlashListRef<DisplayPiece>>(null);
  useScrollToTop(gridRef);

  // Not deferred: FlashList changes its layouts during a render, so a
  // concurrent render would invalidate the cells that are still on screen.
  const { sortOrder } = query;
  const sortedPieces = useMemo(
    () => sortPieces(pieces, sortOrder, language, defaultCurrency),
    [pieces, sortOrder, language, defaultCurrency],
  );
  const matches = useMemo(
    () => filterPieces(sortedPieces, query),
    [sortedPieces, query],
  );
  const isEmpty = pieces.length === 0 && !isLoading;

  const scrollToFirstMatch = useEffectEvent(() => {
    const { scrollOffset, pinOffset } = pinnedBar;
    if (scrollOffset.get() > pinOffset) {
      gridRef.current?.scrollToOffset({ offset: pinOffset, animated: false });
    }
  });
  useEffect(() => scrollToFirstMatch(), [query]);

  const renderTile = useCallback(
    ({ item }: { item: DisplayPiece }) => (
      <PieceTile
        piece={item}
        scope={scope}
        imageSize={imageSize}
        onPress={onPiecePress}
      />
    ),
    [imageSize, onPiecePress, scope],
  );

  function clearFilters() {
    onQueryChange({ ...DEFAULT_QUERY, sortOrder });
  }

  function renderEmptyGrid() {
    if (isLoading) {
      return <GridSkeleton columnCount={columnCount} />;
    }
    return isEmpty ? (
      emptyState
    ) : (
      <NoResultsState
        searchText={query.searchText.trim()}
        onClear={clearFilters}
      />
    );
  }

  return (
    <View style={styles.browser}>
      <AnimatedGrid
        ref={gridRef}
        data={matches}
        renderItem={renderTile}
        keyExtractor={getPieceId}
        CellRendererComponent={ListCell}
        numColumns={columnCount}
        contentContainerStyle={[styles.grid, bottomPadding]}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={MAINTAIN_POSITION_DISABLED}
        progressViewOffset={topInset}
        {...refreshProps}
        onScroll={pinnedBar.handleScroll}
        scrollEventThrottle={16}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <View onLayout={pinnedBar.measureHeader}>{header}</View>
            {!isEmpty && (
              <View style={{ paddingTop: pinnedBar.barHeight }}>
                <FilterSummary
                  pieces={pieces}
                  query={query}
                  matchCount={matches.length}
                  onQueryChange={onQueryChange}
                  onClear={clearFilters}
                />
              </View>
            )}
            {notices}
          </View>
        }
        ListEmptyComponent={
          <View style={!isLoading && { paddingTop: emptyStateOffset }}>
            {renderEmptyGrid()}
          </View>
        }
      />
      {!isEmpty && (
        <Animated.View
          onLayout={pinnedBar.measureBar}
          style={[styles.pinnedBar, pinnedBar.barStyle]}>
          <SearchBar
            pieces={pieces}
            query={query}
            matchCount={matches.length}
            onQueryChange={onQueryChange}
          />
        </Animated.View>
      )}
      <StatusBarCover height={topInset} scrollOffset={pinnedBar.scrollOffset} />
    </View>
  );
}
