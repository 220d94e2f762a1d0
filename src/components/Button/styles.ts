import { createStyles, radius, size, spacing } from '../../styles';

export const useStyles = createStyles(colors => {
  const outlined = {
    backgroundColor: colors.surface,
    borderColor: colors.controlBorder,
    borderWidth: 1,
  };
  return {
    button: {
      alignItems: 'center',
      borderRadius: radius.button,
      flexDirection: 'row',
      gap: spacing.xs,
      justifyContent: 'center',
      minHeight: size.button,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xxs,
    },
    // A loading button ignores presses, but is not dimmed like a disabled one.
    loading: { opacity: 1 },
    rowItem: { flexShrink: 1 },
    label: { flexShrink: 1 },
    primary: { backgroundColor: colors.text },
    secondary: outlined,
    danger: outlined,
    destructive: { backgroundColor: colors.danger },
    plain: { minHeight: size.touchTarget },
    accent: { backgroundColor: colors.accent },
    ink: { backgroundColor: colors.ink },
    white: { backgroundColor: colors.onStage },
  };
});
