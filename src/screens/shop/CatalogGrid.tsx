import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ShopItemCard } from '../../components/ShopItemCard/ShopItemCard';
import { StatusBarCover } from '../../components/StatusBarCover/StatusBarCover';
import { useCatalog } from '../../hooks/useShopItems';
import type { CatalogFilter } from '../../services/api/shop';
import { spacing } from '../../styles';
import type { ShopItem } from '../../types/api';
import { GridSkeleton } from '../common/PieceBrowser/GridSkeleton';
import { useStyles as useGridStyles } from '../common/PieceBrowser/styles';
import { usePinnedBar } from '../common/PieceBrowser/usePinnedBar';
import { ShopHeader } from './ShopHeader';
import { ShopItemPhoto } from './ShopItemPhoto';
import { useStyles } from './styles';
import { usePagedList } from './usePagedList';

const AnimatedGrid = Animated.createAnimatedComponent(FlashList<ShopItem>);

const MIN_CARD_WIDTH = 130;
const PHOTO_WIDTH_FRACTION = 0.76;
/** FlashList does not stretch its empty component. */
const PLACEHOLDER_HEIGHT_FRACTION = 0.5;

function useCardLayout() {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = width - 2 * spacing.screen;
  const minCardWidth = MIN_CARD_WIDTH * Math.max(1, fontScale);
  const columnCount = Math.max(1, Math.floor(gridWidth / minCardWidth));
  const cardWidth = gridWidth / columnCount;
  return {
    columnCount,
    photoSize: Math.round(cardWidth * PHOTO_WIDTH_FRACTION),
  };
}

interface Props {
  filter: CatalogFilter;
  /** Stays under the status bar when the header has scrolled away. */
  filterBar: ReactNode;
  emptyState: ReactElement;
}

export function CatalogGrid({ filter, filterBar, emptyState }: Props) {
  const styles = useStyles();
  const gridStyles = useGridStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const pinnedBar = usePinnedBar(insets.top);
  const { columnCount, photoSize } = useCardLayout();
  const gridRef = useRef<FlashListRef<ShopItem>>(null);
  const { height } = useWindowDimensions();
  const { listProps, placeholder } = usePagedList(useCatalog(filter), {
    skeleton: <GridSkeleton columnCount={columnCount} />,
    emptyState,
  });

  useEffect(() => {
    gridRef.current?.scrollToTop();
  }, [filter.category, filter.search, filter.sort]);

  function renderCard({ item }: { item: ShopItem }) {
    return (
      <View style={gridStyles.cell}>
        <ShopItemCard
          item={item}
          image={
            <ShopItemPhoto
              photo={item.photos[0]}
              item={item}
              size={photoSize}
            />
          }
          onPress={() => navigation.navigate('ShopItem', { itemId: item.id })}
        />
      </View>
    );
  }

  return (
    <View style={gridStyles.browser}>
      <AnimatedGrid
        {...listProps}
        ref={gridRef}
        renderItem={renderCard}
        numColumns={columnCount}
        contentContainerStyle={gridStyles.grid}
        progressViewOffset={insets.top}
        onScroll={pinnedBar.handleScroll}
        scrollEventThrottle={16}
        ListEmptyComponent={
          <View style={{ minHeight: height * PLACEHOLDER_HEIGHT_FRACTION }}>
            {placeholder}
          </View>
        }
        ListHeaderComponent={
          <View
            style={[
              gridStyles.listHeader,
              { paddingBottom: pinnedBar.barHeight },
            ]}>
            <View onLayout={pinnedBar.measureHeader}>
              <ShopHeader />
            </View>
          </View>
        }
      />
      <Animated.View
        onLayout={pinnedBar.measureBar}
        style={[styles.pinnedBar, pinnedBar.barStyle]}>
        {filterBar}
      </Animated.View>
      <StatusBarCover
        height={insets.top}
        scrollOffset={pinnedBar.scrollOffset}
      />
    </View>
  );
}
