import { createStyles, radius, size, spacing, typography } from '../../styles';

export const useStyles = createStyles(colors => ({
  field: { gap: spacing.xxs },
  header: {
    columnGap: spacing.xxs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  inline: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: spacing.xxs,
  },
  headerText: { flexShrink: 1 },
  box: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.input,
    borderWidth: 1,
    flexDirection: 'row',
    minHeight: size.input,
  },
  suggestedBox: {
    backgroundColor: colors.accentSubtle,
    borderColor: colors.accent,
  },
  focusedBox: {
    borderColor: colors.toggle,
    boxShadow: `0 0 0 2px ${colors.accentTint}`,
  },
  invalidBox: { borderColor: colors.danger, boxShadow: 'none' },
  input: {
    alignSelf: 'stretch',
    color: colors.text,
    flex: 1,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minWidth: 0,
    padding: spacing.sm,
  },
  multilineInput: { minHeight: 96, textAlignVertical: 'top' },
  selectBox: { gap: spacing.xxs, paddingHorizontal: spacing.sm },
  selectValue: { flex: 1 },
  suffix: {
    alignItems: 'center',
    alignSelf: 'stretch',
    flexDirection: 'row',
    gap: 2,
    justifyContent: 'flex-end',
    minWidth: size.touchTarget,
    paddingRight: spacing.xs,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.md,
  },
  rowItem: { flexGrow: 1, flexShrink: 1 },
}));
