import { createStyles, size, spacing } from '../../../styles';

const CELL_PADDING = 5;
const GRID_MARGIN = spacing.screen - CELL_PADDING;

export const useStyles = createStyles(colors => ({
  browser: { backgroundColor: colors.background, flex: 1 },
  grid: { paddingBottom: spacing.md, paddingHorizontal: GRID_MARGIN },
  listHeader: { marginHorizontal: -GRID_MARGIN },
  cell: { padding: CELL_PADDING },
  skeletonRow: { flexDirection: 'row' },
  skeletonCell: { flex: 1 },
  pinnedBar: {
    alignItems: 'center',
    backgroundColor: colors.background,
    flexDirection: 'row',
    gap: spacing.xs,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    position: 'absolute',
    width: '100%',
  },
  summary: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  summaryText: { flex: 1 },
  clearButton: { justifyContent: 'center', minHeight: size.touchTarget },
}));
