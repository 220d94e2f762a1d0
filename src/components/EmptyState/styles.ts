import { createStyles, radius, spacing } from '../../styles';

const MAX_CONTENT_WIDTH = 300;

export const useStyles = createStyles(colors => ({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.xxs,
    justifyContent: 'center',
    padding: spacing.lg,
  },
  ring: {
    borderRadius: radius.full,
    borderStyle: 'dashed',
    borderWidth: 2,
    marginBottom: spacing.md,
    padding: spacing.xs,
  },
  disc: { borderRadius: radius.full, padding: 40 },
  compactDisc: { padding: spacing.md },
  positiveRing: { borderColor: colors.accent },
  positiveDisc: { backgroundColor: colors.accentTint },
  neutralRing: { borderColor: colors.violetBorder },
  neutralDisc: { backgroundColor: colors.violetTint },
  dangerRing: { borderColor: colors.danger },
  dangerDisc: { backgroundColor: colors.dangerTint },
  message: { maxWidth: MAX_CONTENT_WIDTH },
  actions: {
    gap: spacing.xs,
    marginTop: spacing.md,
    maxWidth: MAX_CONTENT_WIDTH,
    width: '100%',
  },
}));
