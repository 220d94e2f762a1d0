import { createStyles, spacing } from '../../styles';

export const useStyles = createStyles(colors => ({
  screen: { backgroundColor: colors.background, flex: 1 },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
  body: { flex: 1 },
}));
