import { createStyles, radius, spacing } from '../../styles';

export const useStyles = createStyles(colors => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    boxShadow: `0 1px 4px ${colors.shadow}`,
    flexGrow: 1,
    padding: 6,
  },
  imageArea: {
    alignItems: 'center',
    backgroundColor: colors.surfaceMuted,
    borderRadius: radius.button,
    paddingVertical: spacing.xs,
  },
  soldOutImage: { opacity: 0.45 },
  texts: {
    flexGrow: 1,
    gap: spacing.xxs,
    justifyContent: 'space-between',
    padding: spacing.xxs,
    paddingTop: spacing.xs,
  },
}));
