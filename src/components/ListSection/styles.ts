import { createStyles, spacing } from '../../styles';

export const useStyles = createStyles(colors => ({
  section: { gap: spacing.xs },
  card: { paddingVertical: 0 },
  divider: { borderTopColor: colors.border, borderTopWidth: 1 },
}));
