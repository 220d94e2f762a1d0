import { createStyles, radius, size, spacing } from '../../styles';

export const useStyles = createStyles(colors => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  group: { columnGap: spacing.xs, flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  scrolling: { paddingHorizontal: spacing.screen },
  target: { justifyContent: 'center', minHeight: size.touchTarget },
  chip: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.full,
    borderWidth: 1,
    minWidth: 48,
    paddingHorizontal: 13,
    paddingVertical: 7,
  },
  selectedChip: { backgroundColor: colors.text, borderColor: colors.text },
}));
