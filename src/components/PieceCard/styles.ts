import { createStyles, radius, spacing, typography } from '../../styles';

export const useStyles = createStyles(colors => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    boxShadow: `0 1px 4px ${colors.shadow}`,
    padding: 5,
  },
  imageArea: {
    alignItems: 'center',
    aspectRatio: 1.04,
    backgroundColor: colors.surfaceMuted,
    borderRadius: radius.button,
    justifyContent: 'center',
  },
  texts: { padding: spacing.xxs, paddingTop: 6 },
  origin: { flexDirection: 'row', minHeight: typography.caption.lineHeight },
  country: { flexShrink: 1 },
  year: { flexShrink: 0, maxWidth: '75%' },
  badge: {
    borderRadius: radius.full,
    padding: 5,
    position: 'absolute',
    right: spacing.xs,
    top: spacing.xs,
  },
  pending: { backgroundColor: colors.pending },
  rejected: { backgroundColor: colors.danger },
}));
