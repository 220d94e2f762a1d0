import { createStyles, radius, size, spacing } from '../../styles';

export const useStyles = createStyles(colors => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, paddingHorizontal: spacing.screen },
  track: {
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    flexDirection: 'row',
    flexGrow: 1,
  },
  tab: {
    alignItems: 'center',
    borderBottomColor: colors.transparent,
    borderBottomWidth: 2,
    flexDirection: 'row',
    flexGrow: 1,
    gap: 6,
    justifyContent: 'center',
    marginBottom: -1,
    minHeight: size.touchTarget,
    minWidth: size.touchTarget,
    paddingHorizontal: spacing.xxs,
  },
  selectedTab: { borderBottomColor: colors.text },
  badge: {
    alignItems: 'center',
    backgroundColor: colors.accent,
    borderRadius: radius.full,
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
}));
