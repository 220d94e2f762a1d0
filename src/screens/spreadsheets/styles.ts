import { createStyles, radius, size, spacing } from '../../styles';

export const useStyles = createStyles(colors => ({
  fill: { flex: 1 },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  hero: { gap: spacing.sm },
  heroTile: {
    backgroundColor: colors.ink,
    borderRadius: radius.card,
    padding: spacing.sm,
  },
  heroChip: {
    backgroundColor: colors.gradientControl,
    borderRadius: radius.card,
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
  },
  iconTile: { borderRadius: radius.button, padding: spacing.sm },
  choice: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.card,
    borderWidth: 2,
    padding: spacing.sm,
  },
  selectedChoice: {
    backgroundColor: colors.accentSubtle,
    borderColor: colors.accent,
  },
  columnRow: { minHeight: size.row, paddingVertical: spacing.sm },
  columnTexts: { flex: 1, gap: spacing.xxs },
  columnHeader: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xxs,
  },
  shrinkingText: { flexShrink: 1 },
  reportEntry: { gap: spacing.xxs, paddingVertical: spacing.sm },
}));
