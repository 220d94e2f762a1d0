import { createStyles, radius, spacing } from '../../styles';

export const useStyles = createStyles(colors => ({
  topRow: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  greeting: { flex: 1 },
  countTile: {
    alignItems: 'center',
    backgroundColor: colors.ink,
    borderRadius: radius.button,
    justifyContent: 'center',
    minHeight: 56,
    minWidth: 56,
    paddingHorizontal: spacing.xs,
  },
  totals: {
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
  },
  total: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
  totalLabel: { alignItems: 'center', flexDirection: 'row', gap: spacing.xxs },
  // Two totals with cents share a row on a 320 point screen.
  mainAmount: { fontSize: 28, letterSpacing: -0.5, lineHeight: 36 },
  amountPlaceholder: {
    backgroundColor: colors.gradientControl,
    borderRadius: radius.input,
    height: 28,
    marginVertical: spacing.xxs,
    width: 110,
  },
}));
