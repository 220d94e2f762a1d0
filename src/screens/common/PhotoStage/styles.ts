import { createStyles, radius, spacing } from '../../../styles';

export const useStyles = createStyles(colors => ({
  screen: { backgroundColor: colors.background, flex: 1 },
  topBar: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'space-between',
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.screen,
    pointerEvents: 'box-none',
    position: 'absolute',
    width: '100%',
    zIndex: 1,
  },
  opaqueTopBar: { backgroundColor: colors.stage },
  title: { flex: 1 },
  stage: {
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    overflow: 'hidden',
  },
  page: {
    paddingBottom: 52,
    paddingHorizontal: spacing.screen,
    paddingTop: 40,
  },
  fallback: { alignItems: 'center', justifyContent: 'center' },
  dots: {
    alignSelf: 'center',
    bottom: spacing.xl,
    flexDirection: 'row',
    gap: 6,
    position: 'absolute',
  },
  dot: {
    backgroundColor: colors.onStageSecondary,
    borderRadius: radius.full,
    height: 7,
    opacity: 0.5,
    width: 7,
  },
  activeDot: { backgroundColor: colors.accent, opacity: 1, width: 20 },
  zoomButton: {
    bottom: spacing.sm,
    position: 'absolute',
    right: spacing.screen,
  },
}));
