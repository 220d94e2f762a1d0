import { createStyles, radius, spacing } from '../../styles';

export const useStyles = createStyles(colors => ({
  fill: { flex: 1 },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  sections: { gap: spacing.md, padding: spacing.screen },
  buttonRow: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.xs,
  },
  footerForm: { flex: 1, gap: spacing.sm },
  statusDisc: { borderRadius: radius.full, padding: spacing.md },
  uploadProgress: { paddingBottom: spacing.sm },
  rejection: {
    borderColor: colors.dangerTint,
    borderWidth: 1,
    gap: spacing.sm,
  },
}));
