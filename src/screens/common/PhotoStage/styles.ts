import { createStyles, radius, size, spacing } from '../../../styles';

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
  opaqueTopBar: {
    backgroundColor: colors.stage,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
  title: { flex: 1 },
  stage: {
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    overflow: 'hidden',
  },
  page: {
    paddingHorizontal: spacing.screen,
    // Keeps the corners of a banknote clear of the buttons.
    paddingVertical: size.touchTarget + spacing.sm,
  },
  fallback: { alignItems: 'center', justifyContent: 'center' },
  dots: {
    alignSelf: 'center',
    bottom: 26,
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
    bottom: spacing.xs,
    position: 'absolute',
    right: spacing.screen,
  },
}));
