import { createStyles, radius } from '../../styles';

export const useStyles = createStyles(colors => ({
  stepper: {
    alignItems: 'center',
    backgroundColor: colors.surfaceMuted,
    borderRadius: radius.full,
    flexDirection: 'row',
  },
  quantity: { minWidth: 20 },
}));
