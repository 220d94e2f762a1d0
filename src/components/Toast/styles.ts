import { createStyles, radius, spacing } from '../../styles';

export const useStyles = createStyles(colors => ({
  toast: {
    backgroundColor: colors.toast,
    borderRadius: radius.input,
    left: spacing.screen,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    pointerEvents: 'none',
    position: 'absolute',
    right: spacing.screen,
  },
}));
