import { createStyles, radius, size, spacing, typography } from '../../styles';

export const useStyles = createStyles(colors => ({
  box: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: radius.button,
    boxShadow: `inset 0 0 0 1px ${colors.border}`,
    flex: 1,
    flexDirection: 'row',
    paddingLeft: spacing.sm,
  },
  input: {
    color: colors.text,
    flex: 1,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minHeight: size.touchTarget,
    minWidth: 0,
    padding: spacing.xs,
  },
}));
