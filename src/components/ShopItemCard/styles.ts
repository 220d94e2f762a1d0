import { createStyles, radius, spacing } from '../../styles';

export const useStyles = createStyles(colors => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    boxShadow: `0 1px 4px ${colors.shadow}`,
    padding: 6,
  },
  imageArea: {
    alignItems: 'center',
    backgroundColor: colors.surfaceMuted,
    borderRadius: radius.button,
    paddingVertical: spacing.xs,
  },
  soldOutImage: { opacity: 0.45 },
  texts: { padding: spacing.xxs, paddingTop: spacing.xs },
  priceRow: { alignItems: 'center', flexDirection: 'row', gap: spacing.xxs },
  price: { flex: 1 },
  badge: { left: 10, position: 'absolute', top: 10 },
}));
