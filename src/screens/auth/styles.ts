import { createStyles, radius, spacing } from '../../styles';

export const useStyles = createStyles(colors => ({
  launch: {
    alignItems: 'center',
    backgroundColor: colors.background,
    flex: 1,
    justifyContent: 'center',
  },
  welcome: { backgroundColor: colors.surface },
  welcomeContent: { flexGrow: 1, overflow: 'hidden' },
  hero: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
  },
  ring: {
    aspectRatio: 1,
    backgroundColor: colors.surface,
    borderRadius: radius.full,
    overflow: 'hidden',
    position: 'absolute',
  },
  outerRing: { opacity: 0.18 },
  welcomeBody: {
    gap: spacing.sm,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xxl,
  },
  tagline: {
    alignSelf: 'center',
    marginBottom: spacing.md,
    marginTop: -spacing.xxs,
    maxWidth: 230,
  },
  form: { backgroundColor: colors.background, flex: 1 },
  formTitleRow: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  formTitle: { flex: 1 },
  formBody: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  formCard: { gap: spacing.md },
}));
