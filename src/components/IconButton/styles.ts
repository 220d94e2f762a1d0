import { createStyles, radius, size, spacing } from '../../styles';

export const useStyles = createStyles(colors => ({
  button: {
    alignItems: 'center',
    borderRadius: radius.full,
    height: size.touchTarget,
    justifyContent: 'center',
    width: size.touchTarget,
  },
  surface: { backgroundColor: colors.surface },
  muted: { backgroundColor: colors.surfaceMuted },
  outlined: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  plain: {},
  gradient: { backgroundColor: colors.gradientControl },
  stage: { backgroundColor: colors.stageControl },
  badge: {
    alignItems: 'center',
    backgroundColor: colors.ink,
    borderRadius: radius.full,
    height: 20,
    justifyContent: 'center',
    minWidth: 20,
    paddingHorizontal: spacing.xxs,
    position: 'absolute',
    right: -4,
    top: -4,
  },
  stageBadge: { backgroundColor: colors.accent },
}));
