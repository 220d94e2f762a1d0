import { createStyles, radius, size, spacing } from '../../styles';

export const useStyles = createStyles(colors => ({
  card: { gap: spacing.sm, padding: spacing.sm },
  owner: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: size.touchTarget,
    paddingRight: size.touchTarget,
  },
  texts: { flex: 1 },
  slots: { flexDirection: 'row', gap: spacing.xs },
  slot: {
    alignItems: 'center',
    aspectRatio: 1,
    borderRadius: radius.button,
    flex: 1,
    justifyContent: 'center',
    padding: spacing.xxs,
  },
  filledSlot: { backgroundColor: colors.surfaceMuted },
  menuButton: { position: 'absolute', right: spacing.xs, top: spacing.sm },
}));
