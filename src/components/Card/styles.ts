import { createStyles, radius, spacing } from '../../styles';

export const useStyles = createStyles(colors => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    boxShadow: `0 1px 4px ${colors.shadow}`,
    padding: spacing.md,
  },
}));
