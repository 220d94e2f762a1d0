import { createStyles, radius, size } from '../../styles';

export const useStyles = createStyles(colors => ({
  track: {
    backgroundColor: colors.surfaceMuted,
    borderRadius: radius.button,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  segment: {
    alignItems: 'center',
    borderColor: colors.surfaceMuted,
    borderRadius: radius.button,
    borderWidth: 2,
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: size.touchTarget,
  },
  selected: { backgroundColor: colors.surfaceSelected },
  suggested: { backgroundColor: colors.accentTint, borderColor: colors.accent },
}));
