import { createStyles, radius, spacing } from '../../styles';

export const useStyles = createStyles(colors => ({
  fill: { flex: 1 },
  list: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
  },
  listRow: { paddingBottom: spacing.sm },
  listFooter: { paddingVertical: spacing.sm },
  pinnedBar: {
    backgroundColor: colors.background,
    paddingTop: spacing.xxs,
    position: 'absolute',
    width: '100%',
  },
  searchRow: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
  },
  photo: { alignItems: 'center', justifyContent: 'center' },
  thumbnail: {
    backgroundColor: colors.surfaceMuted,
    borderRadius: radius.button,
    padding: spacing.xxs,
  },
  line: { gap: spacing.xs, paddingVertical: spacing.sm },
  lineSummary: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  // The margin aligns the remove button's icon with the amount below it.
  cartLineHeader: {
    alignItems: 'center',
    flexDirection: 'row',
    marginRight: -spacing.sm,
  },
  amounts: { alignItems: 'flex-end' },
  form: { gap: spacing.md },
}));
