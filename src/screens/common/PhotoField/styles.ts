import { createStyles, radius, spacing } from '../../../styles';

const TILE_SIZE = 96;

export const useStyles = createStyles(colors => ({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  stripContent: { flexGrow: 1, gap: 10, paddingHorizontal: spacing.screen },
  tile: {
    alignItems: 'center',
    borderRadius: radius.button,
    justifyContent: 'center',
    minHeight: TILE_SIZE,
    padding: 6,
  },
  photoTile: { backgroundColor: colors.surfaceMuted, width: TILE_SIZE },
  addTile: {
    borderColor: colors.borderStrong,
    borderStyle: 'dashed',
    borderWidth: 1,
    flexBasis: 64,
    flexGrow: 1,
    gap: spacing.xxs,
  },
}));
