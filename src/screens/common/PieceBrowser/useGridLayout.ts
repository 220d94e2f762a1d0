import { useWindowDimensions } from 'react-native';
import { spacing } from '../../../styles';

const MIN_TILE_WIDTH = 105;
const IMAGE_WIDTH_FRACTION = 0.72;
const MIN_SCREEN_HEIGHT = 568;

export function useGridLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const gridWidth = width - 2 * spacing.screen;
  const columnCount = Math.max(
    2,
    Math.floor(gridWidth / (MIN_TILE_WIDTH * Math.max(1, fontScale))),
  );
  return {
    columnCount,
    imageSize: Math.round((gridWidth / columnCount) * IMAGE_WIDTH_FRACTION),
    /** Moves an empty state towards the centre on a tall screen. */
    emptyStateOffset: Math.max(0, (height - MIN_SCREEN_HEIGHT) / 6),
  };
}
