import { createStyles, radius, spacing } from '../../styles';

export const useStyles = createStyles(colors => ({
  backdrop: {
    backgroundColor: colors.backdrop,
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  panel: {
    alignSelf: 'center',
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    flexShrink: 1,
    maxWidth: 640,
    width: '100%',
  },
  fullHeight: { flex: 1 },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    paddingBottom: spacing.xxs,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
  },
  title: { flex: 1 },
}));
